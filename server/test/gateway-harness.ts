import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { createInitialState, type PlantDesign } from '../dev/plant/plant-model.js';
import {
  createSimulatedPlant,
  DEFAULT_SWITCHES,
  type Simulation,
} from '../dev/plant/simulated-plant.js';
import { startGateway } from '../gateway/gateway.js';
import type { ConnectionListener, OpenConnection } from '../gateway/link/connection.js';
import { POLL_INTERVAL_MS } from '../gateway/plant-poller.js';
import { openGatewayStore } from '../gateway/store/gateway-store.js';
import {
  type GatewayMessage,
  type GatewayMessageOf,
  gatewayMessageSchema,
  type ServerMessage,
  type ServerMessageOf,
} from '../src/modules/gateways/protocol.js';
import { createFakeClock } from './fake-clock.js';
import { createTemporaryDirectory } from './temporary-directory.js';

export const TEST_DESIGN: PlantDesign = {
  units: [
    { key: 'u1', name: 'Unit 1', ratedKw: 500 },
    { key: 'u2', name: 'Unit 2', ratedKw: 500, minKw: 200 },
  ],
  storage: { capacityKwh: 800, maxChargeKw: 250, maxDischargeKw: 250 },
  netHeadM: 28,
  reservoirAreaM2: 45_000,
  levelMin: 100,
  levelMax: 104,
};

/** The server's end of the link, played by the test. Every sent message must match the protocol. */
function createScriptedServer() {
  const server = {
    messages: [] as GatewayMessage[],
    connectionCount: 0,
    isAnsweringPings: true,
    listener: null as ConnectionListener | null,
  };
  const openConnection: OpenConnection = listener => {
    server.listener = listener;
    server.connectionCount++;
    return {
      send: text => server.messages.push(gatewayMessageSchema.parse(JSON.parse(text))),
      ping: () => server.isAnsweringPings && listener.onPong(),
      close() {},
    };
  };
  return { server, openConnection };
}

/**
 * Runs the gateway program on a simulated plant, a real SQLite file and a fake clock. A longer
 * `pollIntervalMs` lets a test cover days; `driftRate` is the error of the monotonic clock.
 */
export async function startGatewayHarness({
  wallClockErrorMs = 0,
  pollIntervalMs = POLL_INTERVAL_MS,
  driftRate = 0,
} = {}) {
  const clock = createFakeClock();
  const boot = { time: clock.now(), id: randomUUID(), wallClockErrorMs };
  const filePath = join(createTemporaryDirectory(), 'gateway.sqlite');
  const simulation: Simulation = {
    design: TEST_DESIGN,
    river: { kind: 'recorded', startTime: 0, days: [{ flowM3s: 2, precipMm: 0, tempC: 15 }] },
    state: createInitialState(TEST_DESIGN, clock.now()),
    switches: DEFAULT_SWITCHES,
  };
  const plant = createSimulatedPlant(simulation, clock);
  const { server, openConnection } = createScriptedServer();
  let commandCount = 0;

  function startProgram() {
    const store = openGatewayStore(filePath);
    const gateway = startGateway({
      clock: {
        ...clock,
        now: () => clock.now() + boot.wallClockErrorMs,
        monotonicNow: () => (clock.now() - boot.time) * (1 + driftRate),
        bootId: boot.id,
        setInterval: (callback, intervalMs) =>
          clock.setInterval(
            callback,
            intervalMs === POLL_INTERVAL_MS ? pollIntervalMs : intervalMs,
          ),
      },
      logger: pino({ level: 'silent' }),
      driver: plant.driver,
      store,
      openConnection,
    });
    return { store, gateway };
  }

  function stopProgram(): void {
    program.gateway.stop();
    program.store.close();
  }

  const deliver = (message: ServerMessage) => server.listener?.onMessage(JSON.stringify(message));

  function listMessages<Type extends GatewayMessage['type']>(type: Type) {
    return server.messages.filter(message => message.type === type) as GatewayMessageOf<Type>[];
  }

  let program = startProgram();
  onTestFinished(stopProgram);
  await yieldToEventLoop();

  return {
    clock,
    server,
    plant,
    simulation,
    startUnitSpy: vi.spyOn(plant.driver, 'startUnit'),
    getProgram: () => program,
    deliver,
    listMessages,
    findResult: (commandId: string) =>
      listMessages('command.result').find(result => result.commandId === commandId),

    /** Opens a new connection, forgets the earlier messages and completes the handshake. */
    connect(lastSequence = 0): void {
      server.messages = [];
      program.gateway.reconnect();
      server.listener?.onOpen();
      deliver({ type: 'connection.accepted', serverTime: clock.now(), lastSequence });
    },

    dropLink: () => server.listener?.onClose('Closed by the test'),

    ackFrames: (sequence: number) =>
      deliver({ type: 'telemetry.ack', sequence, serverTime: clock.now() }),

    configure(changes: Partial<ServerMessageOf<'configuration'>>): void {
      deliver({
        type: 'configuration',
        version: 1,
        stopLevelM: null,
        lockedOutUnitKeys: [],
        ...changes,
      });
    },

    /** Returns the command's id. The default is a Start of u1. */
    sendCommand(changes: Partial<ServerMessageOf<'command'>> = {}): string {
      const { commandId = `command-${++commandCount}` } = changes;
      const expiresAt = clock.now() + 30_000;
      deliver({
        type: 'command',
        commandId,
        action: 'start',
        unitKey: 'u1',
        expiresAt,
        ...changes,
      });
      return commandId;
    },

    async advanceSeconds(secondCount: number): Promise<void> {
      for (let elapsedMs = 0; elapsedMs < secondCount * 1000; elapsedMs += pollIntervalMs) {
        clock.advance(pollIntervalMs);
        await yieldToEventLoop();
      }
    },

    /** With `reboot`, the monotonic clock starts again and the system date has a new error. */
    async restart(reboot?: { downtimeMs: number; wallClockErrorMs: number }): Promise<void> {
      stopProgram();
      if (reboot) {
        clock.advance(reboot.downtimeMs);
        Object.assign(boot, {
          time: clock.now(),
          id: randomUUID(),
          wallClockErrorMs: reboot.wallClockErrorMs,
        });
      }
      program = startProgram();
      await yieldToEventLoop();
    },
  };
}
