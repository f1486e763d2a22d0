import type { Logger } from 'pino';
import type { EventRow } from './modules/events/tables.js';

/** What a module announces to the modules that depend on it. Emit after the transaction commits. */
export interface DomainEventPayloads {
  /** The user may have gained or lost access to stations or orders. */
  'access.changed': { userId: string };
  'token.revoked': { tokenHash: string };
  'event.created': EventRow;
  /** The event was cleared or acknowledged. */
  'event.changed': EventRow;
  /** The station was created, or its settings, gateway, units or storage changed. */
  'station.changed': { stationId: string };
  'station.deleted': { stationId: string };
}

type EventName = keyof DomainEventPayloads;
type Listener<Name extends EventName> = (payload: DomainEventPayloads[Name]) => void;

export interface DomainEvents {
  on<Name extends EventName>(name: Name, listener: Listener<Name>): void;
  /** Calls the listeners synchronously. One that throws is logged and stops neither the others nor the caller. */
  emit<Name extends EventName>(name: Name, payload: DomainEventPayloads[Name]): void;
}

export function createDomainEvents(logger: Logger): DomainEvents {
  const listenersByName: { [Name in EventName]?: Listener<Name>[] } = {};
  return {
    on(name, listener) {
      (listenersByName[name] ??= []).push(listener as never);
    },
    emit(name, payload) {
      for (const listener of listenersByName[name] ?? []) {
        try {
          listener(payload);
        } catch (error) {
          logger.error({ err: error, eventName: name }, 'Domain event listener failed');
        }
      }
    },
  };
}
