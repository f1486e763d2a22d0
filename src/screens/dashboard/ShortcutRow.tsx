import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import type { en } from '../../i18n/en';
import type { StackScreenProps } from '../../navigation/routes';
import { useIsOwner } from '../../store/useIsOwner';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

const SHORTCUT_WIDTH = 58;

type Navigation = StackScreenProps<'Dashboard'>['navigation'];

interface Shortcut {
  name: keyof typeof en.shortcuts;
  icon: IconName;
  isOwnerOnly?: boolean;
  openScreen: (navigation: Navigation, stationId: string) => void;
}

const SHORTCUTS: Shortcut[] = [
  {
    name: 'mode',
    icon: 'sliders',
    isOwnerOnly: true,
    openScreen: (navigation, stationId) => navigation.navigate('Mode', { stationId }),
  },
  {
    name: 'schedules',
    icon: 'clock',
    openScreen: (navigation, stationId) => navigation.navigate('Schedules', { stationId }),
  },
  {
    name: 'history',
    icon: 'chart-column',
    openScreen: (navigation, stationId) => navigation.navigate('History', { stationId }),
  },
  {
    name: 'alarms',
    icon: 'bell',
    openScreen: (navigation, stationId) => navigation.navigate('StationAlarms', { stationId }),
  },
  {
    name: 'repair',
    icon: 'wrench',
    isOwnerOnly: true,
    openScreen: (navigation, stationId) =>
      navigation.navigate('RepairRequestForm', { stationId, kind: 'repair' }),
  },
];

interface ShortcutRowProps {
  stationId: string;
  ownerId: string;
}

/** Takes ids instead of the station, so that its live values do not re-render the row. */
export const ShortcutRow = memo(function ShortcutRow({ stationId, ownerId }: ShortcutRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const isOwner = useIsOwner(ownerId);
  return (
    <View style={styles.row}>
      {SHORTCUTS.filter(({ isOwnerOnly }) => isOwner || !isOwnerOnly).map(shortcut => (
        <PressableScale
          key={shortcut.name}
          aria-label={t(`shortcuts.${shortcut.name}`)}
          onPress={() => shortcut.openScreen(navigation, stationId)}
          style={styles.shortcut}
        >
          <View style={styles.circle}>
            <Icon name={shortcut.icon} color="success" />
          </View>
          <Text variant="caption" color="secondary" align="center" numberOfLines={1}>
            {t(`shortcuts.${shortcut.name}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.xs },
  shortcut: {
    minWidth: SHORTCUT_WIDTH,
    paddingHorizontal: 3,
    alignItems: 'center',
    gap: spacing.xs,
  },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.muted,
  },
}));
