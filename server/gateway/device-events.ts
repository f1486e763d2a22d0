import { randomUUID } from 'node:crypto';
import type { GatewayMessageOf } from '../src/modules/gateways/protocol.js';
import { isLevelCondition } from './control/level-protection.js';
import type { GatewayContext } from './gateway-context.js';
import type { ServerLink } from './link/server-link.js';
import type { PlantCondition, PlantSample } from './plant-driver.js';

type DeviceEvent = GatewayMessageOf<'device.event'>;

/** Returns a function that reports each condition that started or ended since its last report. */
export function createConditionReporter(
  { logger, store, serverTime }: GatewayContext,
  link: Pick<ServerLink, 'isConnected' | 'send'>,
) {
  let reportedConditions = store.state.get('activeConditions');

  function createEvent(condition: PlantCondition, active: boolean): DeviceEvent {
    return { type: 'device.event', id: randomUUID(), ts: serverTime.now(), ...condition, active };
  }

  /** Returns false when the events could be neither stored nor sent. */
  function deliverEvents(events: DeviceEvent[], conditions: PlantCondition[]): boolean {
    try {
      store.runTransaction(() => {
        for (const event of events) store.outbox.add(event);
        store.state.set('activeConditions', conditions);
      });
      return true;
    } catch (error) {
      // A full disk must not hide a controller's alarm.
      logger.error({ err: error }, 'Saving device events failed');
      if (!link.isConnected()) return false;
      for (const event of events) link.send(event);
      return true;
    }
  }

  return function reportConditions(sample: PlantSample, stopCondition: PlantCondition | null) {
    const unknownConditions = subtractConditions(reportedConditions, sample.conditions).filter(
      condition => !isLevelCondition(condition) && sample.isConditionUnknown?.(condition),
    );
    const conditions = sample.conditions.concat(unknownConditions, stopCondition ?? []);
    const events = [
      ...subtractConditions(reportedConditions, conditions).map(ended => createEvent(ended, false)),
      ...subtractConditions(conditions, reportedConditions).map(begun => createEvent(begun, true)),
    ];
    if (events.length > 0 && deliverEvents(events, conditions)) reportedConditions = conditions;
  };
}

function subtractConditions(conditions: PlantCondition[], removed: PlantCondition[]) {
  return conditions.filter(
    ({ code, unitKey }) => !removed.some(other => other.code === code && other.unitKey === unitKey),
  );
}
