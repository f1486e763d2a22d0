import type { Logger } from 'pino';
import type { Session } from './modules/auth/tokens.js';
import type { Command } from './modules/commands/schemas.js';
import type { EventRow } from './modules/events/tables.js';
import type { Frame } from './modules/gateways/protocol.js';
import type { LiveStation } from './modules/live/live-station.js';
import type { OrderChangeEvent } from './modules/work-orders/order-records.js';

/** What a module announces to the modules that depend on it. Emit after the transaction commits. */
export interface DomainEventPayloads {
  /** The user may have gained or lost access to stations or orders. */
  'access.changed': { userId: string };
  /** Frames and photos are stored again. */
  'disk-space.recovered': undefined;
  'token.revoked': { tokenHash: string };
  'push-client.connected': { session: Session; pushClientId: string };
  'notification.confirmed': { session: Session; id: string; displayed: boolean };
  'event.created': EventRow;
  /** The event was cleared or acknowledged. */
  'event.changed': EventRow;
  /** The station was created, or its settings, gateway, units or storage changed. */
  'station.changed': { stationId: string };
  'alarm-rules.changed': { stationId: string };
  'station.deleted': { stationId: string };
  /** The station, or one of its units, went offline; or the station came back online. */
  'station.connectivity': LiveStation;
  /** After every live frame. Listeners run on the hot path, so they must not read the database. */
  'telemetry.live': LiveStation;
  /** Newly stored frames from the past, oldest first. */
  'telemetry.backfill': { stationId: string; frames: Frame[] };
  /** The gateway has declared its equipment. `stationId` is null while it is unclaimed. */
  'gateway.connected': { serial: string; stationId: string | null };
  /** The command was created or changed its status. */
  'command.changed': Command;
  /** The news item was published, edited or withdrawn. */
  'news.changed': { newsId: string };
  /** Not emitted for what an order does to its request; `work-order.changed` covers that. */
  'repair-request.changed': {
    requestId: string;
    change: 'created' | 'amended' | 'diagnosed' | 'closed' | 'transferred';
    actorId?: string;
  };
  'work-order.changed': OrderChangeEvent;
  /** The owner set the generation mode or its settings. It follows `station.changed`. */
  'mode.changed': { stationId: string };
  /** A fresh forecast was stored for the station. */
  'weather.updated': { stationId: string };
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
