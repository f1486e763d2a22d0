import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatQuantity } from '../../format/quantities';
import { sumRatedKw } from './discoveredUnits';

export function DiscoveryCard({
  discovery: { units, storage },
}: {
  discovery: Schemas['Discovery'];
}) {
  const { t } = useTranslation();
  const power = formatQuantity('power', sumRatedKw(units));
  return (
    <ListGroup>
      <ListRow
        icon="check"
        tone="success"
        title={t('stationForm.gateway.found')}
        titleColor="success"
        subtitle={t('stationForm.gateway.unitCount', { count: units.length, power })}
      />
      {units.map(unit => (
        <ListRow
          key={unit.key}
          icon="fan"
          tone="water"
          title={unit.name}
          value={formatQuantity('power', unit.ratedKw)}
        />
      ))}
      {storage && (
        <ListRow
          icon="battery-half"
          tone="storage"
          title={t('stationForm.gateway.storage')}
          value={formatQuantity('energy', storage.capacityKwh)}
        />
      )}
    </ListGroup>
  );
}
