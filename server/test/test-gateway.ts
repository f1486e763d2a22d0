import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import {
  GATEWAY_PATH,
  PAIRING_WINDOW_MS,
  PROTOCOL_VERSION,
  type ServerMessage,
  type ServerMessageOf,
  serverMessageSchema,
  type StorageDeclaration,
  type UnitDeclaration,
} from '../src/modules/gateways/protocol.js';
import { addGateway, type GatewayCredentials } from '../src/modules/gateways/provisioning.js';
import type { Station } from '../src/modules/stations/schemas.js';
import type { SignedInClient, TestServer } from './test-server.js';

export const TEST_UNITS: UnitDeclaration[] = [
  { key: 'u1', name: 'Unit 1', ratedKw: 500 },
  { key: 'u2', name: 'Unit 2', ratedKw: 500 },
];

export interface TestGatewayOptions {
  /** By default a new gateway is provisioned. */
  credentials?: GatewayCredentials;
  streamId?: string;
  units?: UnitDeclaration[];
  storage?: StorageDeclaration;
  /** By default the pairing window is open. */
  pairingExpiresAt?: number | null;
}

type TestGateway = Awaited<ReturnType<typeof connectTestGateway>>;

export function createUnitFrame(key: string, values: Record<string, unknown> = {}) {
  return { key, state: 'stopped', controlMode: 'remote', kw: 0, flowM3s: 0, tempC: 20, ...values };
}

/** Opens an authenticated socket and sends nothing. Rejects when the server refuses the upgrade. */
export async function openGatewaySocket(
  server: { url: string },
  { serial, secret }: GatewayCredentials,
) {
  const webSocket = new WebSocket(server.url.replace('http', 'ws') + GATEWAY_PATH, {
    auth: `${serial}:${secret}`,
  });
  onTestFinished(() => webSocket.terminate());
  const unreadMessages: ServerMessage[] = [];
  webSocket.on('message', (data: Buffer) => {
    unreadMessages.push(serverMessageSchema.parse(JSON.parse(data.toString())));
  });
  const closeCode = new Promise<number>(resolve => webSocket.once('close', resolve));
  await once(webSocket, 'open');
  // A reset by the server is reported through `closeCode`.
  webSocket.on('error', () => {});

  /** Resolves once the server has handled everything sent so far, and its direct replies have arrived. */
  async function flush(): Promise<void> {
    const pong = new Promise(resolve => webSocket.once('pong', resolve));
    webSocket.ping();
    await Promise.race([pong, closeCode]);
  }

  const isOfType =
    <Type extends ServerMessage['type']>(type: Type) =>
    (message: ServerMessage): message is ServerMessageOf<Type> =>
      message.type === type;

  return {
    webSocket,
    closeCode,
    flush,
    async close(): Promise<void> {
      webSocket.close();
      await closeCode;
    },
    /** Resolves once the server has handled the message. A string is sent as it is. */
    async send(message: object | string): Promise<void> {
      webSocket.send(typeof message === 'string' ? message : JSON.stringify(message));
      await flush();
    },
    getUnreadMessages: <Type extends ServerMessage['type']>(type: Type) =>
      unreadMessages.filter(isOfType(type)),
    /** Waits for the oldest unread message of a type. */
    async readMessage<Type extends ServerMessage['type']>(type: Type) {
      for (;;) {
        const message = unreadMessages.find(isOfType(type));
        if (message) {
          unreadMessages.splice(unreadMessages.indexOf(message), 1);
          return message;
        }
        await new Promise(resolve => webSocket.once('message', resolve));
      }
    },
  };
}

/** A raw protocol client that has been accepted. It answers nothing by itself. */
export async function connectTestGateway(server: TestServer, options: TestGatewayOptions = {}) {
  const {
    credentials = addGateway(server.context),
    streamId = randomUUID(),
    units = TEST_UNITS,
    storage,
    pairingExpiresAt = server.clock.now() + PAIRING_WINDOW_MS,
  } = options;
  const socket = await openGatewaySocket(server, credentials);
  await socket.send({
    type: 'connection.start',
    protocolVersion: PROTOCOL_VERSION,
    streamId,
    pairingExpiresAt,
    units,
    storage,
  });
  const accepted = await socket.readMessage('connection.accepted');
  let sequence = accepted.lastSequence;

  /** The next frame of the stream: dated now, with every unit stopped, unless `values` differ. */
  const createFrame = (values: Record<string, unknown> = {}) => ({
    sequence: ++sequence,
    ts: server.clock.now(),
    units: units.map(({ key }) => createUnitFrame(key)),
    levelM: 102,
    ...values,
  });

  return {
    ...socket,
    ...credentials,
    accepted,
    /** Pass them to `connectTestGateway` to reconnect with the same stream. */
    options: { credentials, streamId, units, storage, pairingExpiresAt },
    createFrame,
    sendFrame: (values?: Record<string, unknown>) =>
      socket.send({ type: 'telemetry', ...createFrame(values) }),
    /** Resolves with the ack. */
    async sendBackfill(frames: object[]) {
      await socket.send({ type: 'telemetry.backfill', frames });
      return socket.readMessage('telemetry.ack');
    },
    /** Resolves once the server has noticed, which can be after this side has closed. */
    async close(): Promise<void> {
      await socket.close();
      const { gatewayConnections } = server.context;
      await expect.poll(() => gatewayConnections.get(credentials.serial)).toBeUndefined();
    },
  };
}

interface TestStationOptions extends TestGatewayOptions {
  settings?: Record<string, unknown>;
  /** By default a new operator. */
  operator?: SignedInClient;
}

export function createStationInput(gatewaySerial: string, settings: Record<string, unknown> = {}) {
  return {
    name: 'Test Station',
    gatewaySerial,
    lat: 28.1,
    lon: 119.9,
    timeZone: 'Asia/Shanghai',
    ratedKw: 1000,
    levelMin: 100,
    levelMax: 105,
    ...settings,
  };
}

/** An operator with a claimed gateway that has sent no frame yet. `settings` override the station's. */
export async function createTestStation(
  server: TestServer,
  { settings, operator, ...gatewayOptions }: TestStationOptions = {},
) {
  return claimTestGateway(
    server,
    await connectTestGateway(server, gatewayOptions),
    settings,
    operator,
  );
}

export async function claimTestGateway(
  server: TestServer,
  gateway: TestGateway,
  settings: Record<string, unknown> = {},
  operator = server.signInOperator(),
) {
  const response = await operator.post<Station>(
    '/stations',
    createStationInput(gateway.serial, settings),
  );
  expect(response.body).toHaveProperty('id');
  const station = response.body;
  const fetchStation = async () => (await operator.get<Station>(`/stations/${station.id}`)).body;
  return { operator, gateway, station, fetchStation };
}
