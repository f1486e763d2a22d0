import type { Logger } from 'pino';

/** What a module announces to the modules that depend on it. Emit after the transaction commits. */
export interface DomainEventPayloads {
  /** The user may have gained or lost access to stations or orders. */
  'access.changed': { userId: string };
  'token.revoked': { tokenHash: string };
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
