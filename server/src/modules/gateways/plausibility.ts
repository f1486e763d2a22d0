import { MAX_OVERLOAD_FACTOR } from '../telemetry/limits.js';
import type { GatewayConnection } from './gateway-connections.js';
import type { PlantValues } from './protocol.js';

/** Sets power beyond the declared ratings to null, in place. The schemas check the fixed ranges. */
export function nullifyImplausiblePower(
  values: PlantValues,
  equipment: Pick<GatewayConnection, 'units' | 'storage'>,
): void {
  for (const unit of values.units) {
    const declaration = equipment.units.find(({ key }) => key === unit.key);
    if (exceedsRating(unit.kw, declaration?.ratedKw ?? 0)) unit.kw = null;
  }
  if (!equipment.storage) values.storage = null;
  else if (values.storage) {
    const { maxChargeKw, maxDischargeKw } = equipment.storage;
    if (exceedsRating(values.storage.powerKw, Math.max(maxChargeKw, maxDischargeKw))) {
      values.storage.powerKw = null;
    }
  }
}

function exceedsRating(powerKw: number | null, ratedKw: number): boolean {
  return powerKw !== null && Math.abs(powerKw) > ratedKw * MAX_OVERLOAD_FACTOR;
}
