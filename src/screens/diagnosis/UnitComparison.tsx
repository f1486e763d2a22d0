import { useTranslation } from 'react-i18next';
import type { Diagnosis } from '../../api/diagnosis';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { joinLabels } from '../../format/joinLabels';
import { formatQuantity } from '../../format/quantities';
import { formatDifference } from './evidenceText';

const NOTABLE_EXCESS_C = 4;

export function UnitComparison({ diagnosis: { units, event } }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation();
  if (units.every(({ loadPct, tempC }) => loadPct === null && tempC === null)) return null;
  const sortedUnits = [...units].sort(
    (left, right) => Number(right.id === event.unitId) - Number(left.id === event.unitId),
  );
  return (
    <>
      <SectionLabel>{t('diagnosis.comparison.title')}</SectionLabel>
      <ListGroup>
        {sortedUnits.map(unit => (
          <UnitRow key={unit.id} unit={unit} isAlarmUnit={unit.id === event.unitId} />
        ))}
      </ListGroup>
    </>
  );
}

function UnitRow({ unit, isAlarmUnit }: { unit: Schemas['UnitComparison']; isAlarmUnit: boolean }) {
  const { t } = useTranslation();
  const { loadPct, tempC, normalTempC, waterUseChangePct } = unit;
  const excessC =
    tempC === null || normalTempC === null ? null : Math.round(tempC) - Math.round(normalTempC);
  const load = t('diagnosis.comparison.load', { load: formatQuantity('percent', loadPct) });
  const usual = t('diagnosis.comparison.usual', {
    usual: formatQuantity('temperature', normalTempC),
  });
  const lines = [
    joinLabels(load, formatQuantity('temperature', tempC), excessC === null ? null : usual),
  ];
  if (waterUseChangePct !== null && Math.round(waterUseChangePct) !== 0) {
    lines.push(
      t('diagnosis.comparison.waterUse', { change: formatDifference(waterUseChangePct, '%') }),
    );
  }
  return (
    <ListRow
      title={unit.name}
      titleColor={isAlarmUnit ? 'temperature' : undefined}
      subtitle={lines.join('\n')}
      trailing={
        excessC === null ? (
          <Badge
            label={t(loadPct === 0 ? 'common.unitStates.stopped' : 'diagnosis.comparison.noNormal')}
          />
        ) : (
          <Badge
            label={formatDifference(excessC, '°C')}
            tone={excessC >= NOTABLE_EXCESS_C ? 'warning' : 'success'}
          />
        )
      }
    />
  );
}
