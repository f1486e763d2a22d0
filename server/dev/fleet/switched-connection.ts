import { type OpenConnection, openWebSocketConnection } from '../../gateway/link/connection.js';
import type { ServerMessage } from '../../src/modules/gateways/protocol.js';
import type { PlantRecord } from './plant-record.js';

/** The real WebSocket connection, subject to the plant's `linkUp` and `silent` switches. */
export function createSwitchedConnection(serverUrl: string, record: PlantRecord): OpenConnection {
  return listener => {
    if (!record.switches.linkUp) {
      queueMicrotask(() => listener.onClose('The linkUp switch is off'));
      return { send() {}, ping() {}, close() {} };
    }
    return openWebSocketConnection(
      { serverUrl, serial: record.serial, secret: record.secret },
      {
        ...listener,
        onMessage(text) {
          const isCommand = (JSON.parse(text) as ServerMessage).type === 'command';
          if (!isCommand || record.switches.commandResponse !== 'silent') listener.onMessage(text);
        },
      },
    );
  };
}
