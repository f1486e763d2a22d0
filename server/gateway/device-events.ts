import { randomUUID } from 'node:crypto';
import type { GatewayContext } from './gateway-context.js';
import type { PlantCondition } from './plant-driver.js';

/** Adds a `device.event` to the outbox for each condition that started or ended since the last call. */
export function recordConditionChanges(
  { store, serverTime }: GatewayContext,
  conditions: PlantCondition[],
): void {
  const previousConditions = store.state.get('activeConditions');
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
