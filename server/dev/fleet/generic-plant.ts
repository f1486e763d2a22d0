import type { z } from 'zod';
import type { ServerContext } from '../../src/context.js';
import type { createPlantInputSchema } from '../control/schemas.js';
import { getDesignFlowM3s } from '../plant/physics.js';
import type { PlantDesign } from '../plant/plant-model.js';
import { type PlantRecord, provisionPlant } from './plant-record.js';

/** A plant without history, on a steady river that supplies 60 % of its design flow. */
export function provisionGenericPlant(
  context: ServerContext,
  { units, storage, organizationId }: z.infer<typeof createPlantInputSchema>,
  serial?: string,
): PlantRecord {
  const design: PlantDesign = {
    units: units.map(({ name, ratedKw, minKw }, index) => ({
      key: `u${index + 1}`,
      name: name ?? `Unit ${index + 1}`,
      ratedKw,
      minKw,
    })),
    storage: storage ? { capacityKwh: 800, maxChargeKw: 250, maxDischargeKw: 250 } : null,
    netHeadM: 28,
    reservoirAreaM2: 45_000,
    levelMin: 100,
    levelMax: 104,
  };
  const startTime = context.clock.now();
  const days = [{ flowM3s: 0.6 * getDesignFlowM3s(design), precipMm: 0, tempC: 18 }];
  const river = { kind: 'recorded' as const, startTime, days };
  const record = provisionPlant(context, { design, river, startTime, serial, organizationId });
  record.state.units = record.state.units.map((unit, index) => {
    const { ratedKw } = unit.declaration;
    if (!units[index]?.running) return unit;
    return { ...unit, state: 'running', setpointKw: ratedKw, kw: ratedKw, tempC: 58 };
  });
  return record;
}
