import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { useLayoutWidth } from '../useLayoutWidth';
import { usePhotoUri } from './usePhotoUri';

const ZOOM_FACTOR = 3;

interface PhotoViewerProps {
  photoKeys: readonly string[];
  photoKey: string;
  /** Null closes the viewer. */
  onChange: (photoKey: string | null) => void;
  onRemove?: (photoKey: string) => void;
}

export function PhotoViewer({ photoKeys, photoKey, onChange, onRemove }: PhotoViewerProps) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const index = photoKeys.indexOf(photoKey);
  const title = t('photos.position', { position: index + 1, total: photoKeys.length });
  const closeViewer = () => onChange(null);

  const renderStepButton = (direction: 'previous' | 'next', targetKey: string | undefined) => (
    <IconButton
      icon={direction === 'next' ? 'arrow-right' : 'arrow-left'}
      label={t(`photos.${direction}`)}
      disabled={targetKey === undefined}
      onPress={() => onChange(targetKey ?? photoKey)}
    />
  );

  return (
    <Modal statusBarTranslucent animationType="fade" onRequestClose={closeViewer}>
      <Screen
        scroll={false}
        title={title}
        onBack={closeViewer}
        action={
          <IconButton
            icon={isZoomed ? 'magnifying-glass-minus' : 'magnifying-glass-plus'}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        }
        footer={
          <View style={styles.controls}>
            {renderStepButton('previous', photoKeys[index - 1])}
            {onRemove && (
              <Button
                size="small"
                variant="destructive"
                icon="trash"
                label={t('photos.remove')}
                onPress={() => onRemove(photoKey)}
              />
            )}
            {renderStepButton('next', photoKeys[index + 1])}
          </View>
        }
      >
        <FullPhoto photoKey={photoKey} label={title} isZoomed={isZoomed} />
      </Screen>
    </Modal>
  );
}

function FullPhoto(props: { photoKey: string; label: string; isZoomed: boolean }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(props.photoKey, 'full');
  const { width, onLayout } = useLayoutWidth();
  const [aspectRatio, setAspectRatio] = useState(1);
  if (uri === undefined) {
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;
  }
  if (uri === null) {
    return <EmptyState icon="cloud-arrow-down" tone="neutral" title={t('photos.unavailable')} />;
  }
  const imageWidth = width * (props.isZoomed ? ZOOM_FACTOR : 1);
  return (
    <ScrollView onLayout={onLayout} contentContainerStyle={styles.centered}>
      <View>
        <ScrollView horizontal>
          <Image
            aria-label={props.label}
            source={{ uri }}
            onLoad={() => Image.getSize(uri, (x, y) => setAspectRatio(x / y))}
            resizeMode="contain"
            style={{ width: imageWidth, height: imageWidth / aspectRatio }}
          />
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
