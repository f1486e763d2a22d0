import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoUri } from './usePhotoUri';

/** Four tiles fit in a card on a 360-point screen. */
export const PHOTO_TILE_SIZE = 67;

interface PhotoGridProps {
  photoKeys: readonly string[];
  /** Adds Remove to the viewer. */
  onRemove?: (photoKey: string) => void;
  /** A last tile, after the photos. */
  children?: ReactNode;
}

/** Thumbnails of photos on the phone or on the server. A tap opens the viewer. */
export function PhotoGrid({ photoKeys, onRemove, children }: PhotoGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  if (photoKeys.length === 0 && !children) return null;
  return (
    <View style={styles.grid}>
      {photoKeys.map((photoKey, index) => (
        <PressableScale
          key={photoKey}
          aria-label={t('photos.position', { position: index + 1, total: photoKeys.length })}
          onPress={() => setViewedKey(photoKey)}
          style={styles.tile}
        >
          <Thumbnail photoKey={photoKey} />
        </PressableScale>
      ))}
      {children}
      {viewedKey !== null && photoKeys.includes(viewedKey) && (
        <PhotoViewer
          photoKeys={photoKeys}
          photoKey={viewedKey}
          onChange={setViewedKey}
          onRemove={onRemove}
        />
      )}
    </View>
  );
}

function Thumbnail({ photoKey }: { photoKey: string }) {
  const uri = usePhotoUri(photoKey, 'thumbnail');
  return (
    <>
      <Icon name={uri === null ? 'cloud-arrow-down' : 'image'} color="tertiary" />
      {/* On Android, `resize` keeps a full-size file from being decoded at full size. */}
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.icon,
    backgroundColor: tints.neutral,
  },
}));
