import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPhotos } from '../../offline/photoFiles';
import type { PhotoSource } from '../../platform/photos';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { PressableScale } from '../PressableScale';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { PHOTO_TILE_SIZE, PhotoGrid } from './PhotoGrid';

interface PhotoPickerProps {
  photoKeys: readonly string[];
  maxCount: number;
  /** The photos are in app storage by now, and the keys can be queued. */
  onAdd: (photoKeys: string[]) => void;
  onRemove: (photoKey: string) => void;
}

/** A grid of photos with an Add photo tile, which offers the camera and the library. */
export function PhotoPicker({ photoKeys, maxCount, onAdd, onRemove }: PhotoPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<'cameraUnavailable' | 'failed' | null>(null);

  // The sheet stays open behind the picker, so that it can offer the library after a failure.
  async function addPhotos(source: PhotoSource) {
    setActiveSource(source);
    setFailure(null);
    try {
      const result = await pickPhotos(source, maxCount - photoKeys.length);
      if (result.status === 'cameraUnavailable') setFailure(result.status);
      if (result.status !== 'picked') return;
      onAdd(result.keys);
      setIsChoosing(false);
    } catch {
      setFailure('failed');
    } finally {
      setActiveSource(null);
    }
  }

  const renderSourceButton = (source: PhotoSource) => (
    <Button
      label={t(`photos.${source}`)}
      icon={source === 'camera' ? 'camera' : 'images'}
      variant={(source === 'camera') === (failure === null) ? 'primary' : 'secondary'}
      loading={activeSource === source}
      onPress={() => void addPhotos(source)}
    />
  );

  return (
    <>
      <PhotoGrid photoKeys={photoKeys} onRemove={onRemove}>
        {photoKeys.length < maxCount && (
          <PressableScale
            aria-label={t('photos.add')}
            onPress={() => setIsChoosing(true)}
            style={styles.add}
          >
            <Icon name="camera" color="success" />
            <Text variant="bodyStrong" color="success">
              {t('photos.add')}
            </Text>
          </PressableScale>
        )}
      </PhotoGrid>
      <Sheet visible={isChoosing} onClose={() => setIsChoosing(false)} title={t('photos.add')}>
        {failure && <Notice message={t(`photos.${failure}`)} />}
        {renderSourceButton('camera')}
        {renderSourceButton('library')}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  add: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: PHOTO_TILE_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
}));
