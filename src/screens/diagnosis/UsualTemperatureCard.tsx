import { useTranslation } from 'react-i18next';
import { useTemperatureStatus, type TemperatureStatus } from '../../api/diagnosis';
import type { Unit } from '../../api/types';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { formatExcess } from '../../events/temperatureEvents';
import { formatQuantity } from '../../format/quantities';
import type { Zone } from '../../format/times';
import { i18n } from '../../i18n/i18n';

const TONES = {
  learning: 'info',
  normal: 'success',
  above_normal: 'warning',
  sensor_fault: 'warning',
} as const;

function describeStatus(status: TemperatureStatus, zone: Zone): string {
  const { state, learnedHours: hours, requiredHours: total, warmSince } = status;
  if (state === 'sensor_fault') return i18n.t('temperature.status.sensorFault');
  if (state === 'learning') return i18n.t('temperature.status.learning', { hours, total });
  // The alarm's own banner gives the excess.
  if (state === 'above_normal') return i18n.t('temperature.status.aboveNormal');
  if (warmSince !== null) return formatExcess(status.excessC, warmSince, zone);
  if (status.relearning) return i18n.t('temperature.status.relearning', { hours, total });
  return i18n.t(`temperature.status.${status.normalTempC === null ? 'unknownLoad' : 'normal'}`);
}

/** Absent for a unit without a temperature sensor, and until the status has loaded. */
export function UsualTemperatureCard({ unit, zone }: { unit: Unit; zone: Zone }) {
  const { t } = useTranslation();
  const status = useTemperatureStatus(unit).data;
  if (!status || unit.tempC === null) return null;
  const { state, normalTempC, warmSince } = status;
  const isLearning = state === 'learning';
  return (
    <Card>
      <ListRow
        icon="temperature-half"
        tone={state === 'normal' && warmSince !== null ? 'temperature' : TONES[state]}
        title={
          normalTempC === null
            ? t(isLearning ? 'temperature.status.learningTitle' : 'temperature.status.title')
            : t('temperature.status.usual', {
                temperature: formatQuantity('temperature', normalTempC),
              })
        }
        subtitle={describeStatus(status, zone)}
      />
      {isLearning && (
        <ProgressBar fraction={status.learnedHours / status.requiredHours} color="info" />
      )}
    </Card>
  );
}
