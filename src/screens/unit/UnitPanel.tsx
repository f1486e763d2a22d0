import { useTranslation } from 'react-i18next';
import { isCommandOpen, type useCommandHistory } from '../../api/commands';
import type { Station, Unit } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFreshness } from '../../format/useFreshness';
import { useIsOwner } from '../../store/useIsOwner';
import { UsualTemperatureCard } from '../diagnosis/UsualTemperatureCard';
import { LockoutCard } from '../lockout/LockoutCard';
import { ExclusionCard } from '../mode/ExclusionCard';
import { formatCommandTitle } from './commandDisplay';
import { CommandHistory } from './CommandHistory';
import { CommandSheet } from './CommandSheet';
import { getRestriction, isActionEnabled, isUnitReachable } from './controlRules';
import { RestrictionBanner } from './RestrictionBanner';
import { UnitAlarmBanner } from './UnitAlarmBanner';
import { findTemperatureAlarmLevel, useActiveAlarms } from './unitAlarms';
import { UnitControls } from './UnitControls';
import { UnitReadings } from './UnitReadings';
import { useCommandSheet } from './useCommandSheet';

interface UnitPanelProps {
  station: Station;
  unit: Unit;
  history: ReturnType<typeof useCommandHistory>;
}

export function UnitPanel({ station, unit, history }: UnitPanelProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwner(station.ownerId);
  const restriction = getRestriction(unit, useFreshness(station));
  const sheet = useCommandSheet(unit.name);
  const openCommand = history.data?.find(isCommandOpen);
  const alarms = useActiveAlarms(station);
  const unitAlarms = alarms.filter(alarm => alarm.unitId === unit.id);
  const faultAlarm =
    restriction === 'fault' ? unitAlarms.find(({ code }) => code === 'unit_fault') : undefined;
  const worstAlarm = unitAlarms.find(alarm => alarm !== faultAlarm);
  const controlState = {
    unit,
    mode: station.mode,
    restriction,
    hasOpenCommand: openCommand !== undefined,
  };

  return (
    <>
      {restriction && (
        <RestrictionBanner
          restriction={restriction}
          station={station}
          unit={unit}
          alarmId={faultAlarm?.id}
        />
      )}
      <UnitReadings
        station={station}
        unit={unit}
        isLive={isUnitReachable(restriction)}
        temperatureAlarmLevel={findTemperatureAlarmLevel(alarms, unit.id)}
      />
      {isOwner ? (
        <UnitControls
          isEnabled={action => isActionEnabled(action, controlState)}
          onSelect={sheet.openConfirmation}
        />
      ) : (
        <Notice tone="neutral" icon="eye" message={t('unit.ownerOnly')} />
      )}
      {isOwner && !restriction && !openCommand && unit.state === 'stopped' && (
        <Text variant="caption" color="tertiary" align="center">
          {t('unit.needsRunning')}
        </Text>
      )}
      {openCommand && (
        <Banner
          icon="hourglass-half"
          tone="info"
          title={formatCommandTitle(openCommand, unit.name)}
          message={t('unit.progress.view')}
          onPress={() => sheet.openProgress(openCommand)}
        />
      )}
      {/* Below the controls, so that an alarm never moves them under a finger. */}
      {worstAlarm && <UnitAlarmBanner alarm={worstAlarm} />}
      {unit.exclusion && unit.lockouts.length === 0 && (
        <ExclusionCard
          station={station}
          unit={unit}
          exclusion={unit.exclusion}
          canResume={!restriction}
        />
      )}
      <LockoutCard station={station} unit={unit} />
      <UsualTemperatureCard unit={unit} zone={station} />
      <CommandHistory history={history} zone={station} onSelect={sheet.openProgress} />
      {sheet.target && (
        <CommandSheet
          {...sheet.target}
          visible={sheet.isVisible}
          station={station}
          unit={unit}
          restriction={restriction}
          openCommand={openCommand}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
