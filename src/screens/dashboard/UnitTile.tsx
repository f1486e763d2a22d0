import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { EventLevel } from '../../api/events';
import type { Unit } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Readout } from '../../components/Readout';
import { Text } from '../../components/Text';
import { UnitStateBadge } from '../../components/UnitStateBadge';
import { formatQuantity, formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { spacing, type ColorName } from '../../theme/tokens';
import { getBadgeKey, LockoutBadge } from '../lockout/LockoutBadge';
import { getLockoutStatus } from '../lockout/lockoutStatus';
import { formatExclusionBadge } from '../mode/modeDisplay';

/** The tile shows neither field, and nearly every live update changes both for every unit. */
const IGNORED_FIELDS = { updatedAt: null, todayKwh: null };

interface UnitTileProps {
  unit: Omit<Unit, keyof typeof IGNORED_FIELDS>;
  isStationLive: boolean;
  temperatureAlarmLevel: EventLevel | undefined;
  onOpen: (unitId: string) => void;
}

function arePropsEqual(previous: UnitTileProps, next: UnitTileProps): boolean {
  return (
    shallow({ ...previous, unit: null }, { ...next, unit: null }) &&
    shallow({ ...previous.unit, ...IGNORED_FIELDS }, { ...next.unit, ...IGNORED_FIELDS })
  );
}

export const UnitTile = memo(function UnitTile({
  unit,
  isStationLive,
  temperatureAlarmLevel,
  onOpen,
}: UnitTileProps) {
  const { t } = useTranslation();
  const isLive = isStationLive && unit.state !== 'offline';
  const isLocal = unit.controlMode === 'local';
  const lockoutStatus = getLockoutStatus(unit, isStationLive);
  const lockoutLabel = lockoutStatus && t(getBadgeKey(lockoutStatus));
  const exclusionLabel = !lockoutStatus && unit.exclusion && formatExclusionBadge(unit.exclusion);
  const restriction = isLocal ? t('dashboard.localControl') : exclusionLabel;
  const alarmLevel = isLive ? temperatureAlarmLevel : undefined;
  const alarmLabel = alarmLevel && t('temperature.spokenAlarm');
  const label = t('dashboard.spokenUnit', {
    name: unit.name,
    state: t(`common.unitStates.${unit.state}`),
    power: formatSpokenQuantity('power', unit.kw),
    flow: formatSpokenQuantity('flow', unit.flowM3s),
    temperature: formatSpokenQuantity('temperature', unit.tempC),
  });
  return (
    <Card
      aria-label={[label, alarmLabel, lockoutLabel, restriction].filter(Boolean).join(' ')}
      onPress={() => onOpen(unit.id)}
      style={styles.tile}
    >
      <View style={styles.header}>
        <View style={styles.row}>
          <Text variant="bodyStrong" style={styles.name}>
            {unit.name}
          </Text>
          <UnitStateBadge state={unit.state} isLive={isLive} />
        </View>
        {lockoutStatus && <LockoutBadge status={lockoutStatus} />}
        {restriction && (
          <Badge
            icon={isLocal ? 'hand' : 'circle-pause'}
            tone={isLive ? 'warning' : 'neutral'}
            label={restriction}
          />
        )}
      </View>
      <Readout color={isLive ? 'primary' : 'tertiary'} {...formatQuantityParts('power', unit.kw)} />
      <ProgressBar
        fraction={unit.kw === null ? null : unit.kw / unit.ratedKw}
        color={isLive ? 'brand' : 'tertiary'}
      />
      <View style={[styles.row, styles.readings]}>
        <Reading
          icon="droplet"
          color={isLive ? 'water' : 'tertiary'}
          text={formatQuantity('flow', unit.flowM3s)}
        />
        <Reading
          icon={alarmLevel ? 'temperature-full' : 'temperature-half'}
          color={alarmLevel ?? (isLive ? 'temperature' : 'tertiary')}
          textColor={alarmLevel}
          text={formatQuantity('temperature', unit.tempC)}
        />
      </View>
    </Card>
  );
}, arePropsEqual);

interface ReadingProps {
  icon: IconName;
  color: ColorName;
  text: string;
  textColor?: ColorName;
}

const Reading = memo(function Reading({
  icon,
  color,
  text,
  textColor = 'secondary',
}: ReadingProps) {
  return (
    <View style={styles.reading}>
      <Icon name={icon} size={11} color={color} />
      <Text variant="caption" color={textColor}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // Takes the spare height, so that the readings of neighbouring tiles line up.
  header: { flexGrow: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
  readings: { marginTop: 2 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
