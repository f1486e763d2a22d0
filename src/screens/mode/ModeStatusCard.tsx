import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../api/types';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { useIsOwner } from '../../store/useIsOwner';
import { spacing } from '../../theme/tokens';
import { describeModeStatus, getStatusTone, MODE_ICONS } from './modeDisplay';

/** The dashboard's line on what the mode is doing and why. */
export function ModeStatusCard({ station, isLive }: { station: Station; isLive: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner(station.ownerId);
  const { mode, id: stationId } = station;
  const status = isLive && mode !== 'manual' ? station.modeStatus : null;
  const name = t(`mode.names.${mode}`);
  const fallback = t(mode === 'manual' ? 'mode.status.manual' : 'mode.status.unknown');
  const description = status ? describeModeStatus(status, station) : fallback;
  const tone = getStatusTone(status);
  return (
    <Card
      accessible
      aria-label={`${t('mode.title')}: ${name}. ${description}`}
      onPress={isOwner ? () => navigation.navigate('Mode', { stationId }) : undefined}
      style={styles.card}
    >
      <IconSquare icon={MODE_ICONS[mode]} tone={tone ?? (status ? 'success' : 'neutral')} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color={tone ?? 'secondary'}>
          {description}
        </Text>
      </View>
      {isOwner && <Icon name="chevron-right" size={12} color="tertiary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
