import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WorkOrder } from '../../api/orderCache';
import { useStation } from '../../api/stations';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { LockoutCard } from '../lockout/LockoutCard';

/** The lockout of the order's unit. An order for the whole station offers each of its units. */
export function OrderLockout({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const { data: station, errorUpdateCount, refetch } = useStation(order.stationId);
  const [selectedUnitId, setSelectedUnitId] = useState(order.unitId);
  if (!station) {
    // `error` resets on every refetch, which would move the checklist below.
    if (errorUpdateCount === 0) return <Skeleton height={216} />;
    return (
      <Notice
        icon="lock-open"
        message={t('orders.lockoutUnavailable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  const unit = station.units.find(({ id }) => id === selectedUnitId) ?? station.units[0];
  if (!unit) return null;
  return (
    <>
      {order.unitId === null && station.units.length > 1 && (
        <Field label={t('orders.lockoutUnit')}>
          <ChipGroup
            label={t('orders.lockoutUnit')}
            options={station.units.map(({ id, name }) => ({ value: id, label: name }))}
            value={unit.id}
            onChange={setSelectedUnitId}
          />
        </Field>
      )}
      <LockoutCard key={unit.id} station={station} unit={unit} />
    </>
  );
}
