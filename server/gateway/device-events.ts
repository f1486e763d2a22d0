import { randomUUID } from 'node:crypto';
import { isLevelCondition } from './control/level-protection.js';
import type { GatewayContext } from './gateway-context.js';
import type { PlantCondition, PlantSample } from './plant-driver.js';

/** Adds a `device.event` to the outbox for each condition that started or ended since the last call. */
export function recordConditionChanges(
  { store, serverTime }: GatewayContext,
  sample: PlantSample,
  stopCondition: PlantCondition | null,
): void {
  const previousConditions = store.state.get('activeConditions');
  const unknownConditions = subtractConditions(previousConditions, sample.conditions).filter(
    condition => !isLevelCondition(condition) && sample.isConditionUnknown?.(condition),
  );
  const conditions = sample.conditions.concat(unknownConditions, stopCondition ?? []);
  const changes = [
    ...subtractConditions(previousConditions, conditions).map(ended => ({
      ...ended,
      active: false,
    })),
    ...subtractConditions(conditions, previousConditions).map(begun => ({
      ...begun,
      active: true,
    })),
  ];
  if (changes.length === 0) return;
  store.runTransaction(() => {
    for (const change of changes) {
      store.outbox.add({ type: 'device.event', id: randomUUID(), ts: serverTime.now(), ...change });
    }
    store.state.set('activeConditions', conditions);
  });
}

function subtractConditions(conditions: PlantCondition[], removed: PlantCondition[]) {
  return conditions.filter(
    ({ code, unitKey }) => !removed.some(other => other.code === code && other.unitKey === unitKey),
  );
}
