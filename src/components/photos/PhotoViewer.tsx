import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { usePhotoUri } from './usePhotoUri';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoKeys: readonly string[];
  photoKey: string;
  /** Null closes the viewer. */
  onChange: (photoKey: string | null) => void;
  onRemove?: (photoKey: string) => void;
}

export function PhotoViewer({ photoKeys, photoKey, onChange, onRemove }: PhotoViewerProps) {
  const { t } = useTranslation();
  // A native modal covers every screen, including the one that a tapped notification opens.
  const isScreenFocused = useIsScreenFocused();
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
    <Modal
      visible={isScreenFocused}
      statusBarTranslucent
      animationType="fade"
      onRequestClose={closeViewer}
    >
      <Screen
        scroll={false}
        title={title}
        onBack={closeViewer}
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
        <FullPhoto photoKey={photoKey} label={title} />
      </Screen>
    </Modal>
  );
}

function FullPhoto({ photoKey, label }: { photoKey: string; label: string }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(photoKey, 'full');
  if (uri === undefined) {
    return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;
  }
  if (uri === null) {
    return <EmptyState icon="cloud-arrow-down" tone="neutral" title={t('photos.unavailable')} />;
  }
  return <ZoomablePhoto key={uri} uri={uri} label={label} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
});
