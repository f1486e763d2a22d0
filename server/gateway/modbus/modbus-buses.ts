import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { DeviceConfig } from '../config/config-schema.js';
import { type AddressRange, getBusKey, type ResolvedPoint } from '../config/points.js';
import {
  type ModbusClient,
  type ModbusConnection,
  openModbusConnection,
} from './modbus-connection.js';

/** A protocol converter answers with these exception codes for a device that it cannot reach. */
const UNREACHABLE_TARGET_CODES = [10, 11];

/**
 * `unsent`: the request did not leave. `rejected`: the device answered with an exception.
 * `unanswered`: the device may or may not have carried it out.
 */
type Outcome = 'unsent' | 'rejected' | 'unanswered';

export class ModbusRequestError extends Error {
  constructor(
    readonly outcome: Outcome,
    message: string,
  ) {
    super(message);
  }
}

export type ModbusBuses = ReturnType<typeof createModbusBuses>;

/** One connection per TCP endpoint or serial line, opened on demand. Nothing is retried here. */
export function createModbusBuses() {
  const buses = new Map<string, ReturnType<typeof createBus>>();

  function getBus(device: DeviceConfig) {
    const bus = buses.get(getBusKey(device)) ?? createBus();
    buses.set(getBusKey(device), bus);
    return bus;
  }

  return {
    /** A coil or discrete input reads as the word 0 or 1. */
    readWords: (device: DeviceConfig, range: AddressRange) =>
      getBus(device).sendRequest(device, client => readRange(client, range)),

    async writeWords(point: ResolvedPoint, words: number[]): Promise<void> {
      await getBus(point.device).sendRequest(point.device, client =>
        writeRange(client, point, words),
      );
    },

    async close(): Promise<void> {
      await Promise.all([...buses.values()].map(bus => bus.close()));
    },
  };
}

/** Sends one request at a time, in call order. */
function createBus() {
  const enqueue = pLimit(1);
  let connection: ModbusConnection | null = null;
  let isClosed = false;

  async function disconnect(): Promise<void> {
    await connection?.close();
    connection = null;
  }

  async function getConnection(device: DeviceConfig): Promise<ModbusConnection> {
    if (isClosed) throw new ModbusRequestError('unsent', 'The connection is closed');
    if (connection?.client.isOpen) return connection;
    await disconnect();
    try {
      return (connection = await openModbusConnection(device));
    } catch (error) {
      throw new ModbusRequestError('unsent', (error as Error).message);
    }
  }

  return {
    sendRequest: <Result>(device: DeviceConfig, send: (client: ModbusClient) => Promise<Result>) =>
      enqueue(async () => {
        const { client, frameGapMs } = await getConnection(device);
        if (frameGapMs > 0) await sleep(frameGapMs);
        client.setID(device.unitId);
        client.setTimeout(device.timeoutMs);
        try {
          return await send(client);
        } catch (error) {
          const { message, modbusCode } = error as Error & { modbusCode?: number };
          if (modbusCode === undefined) await disconnect();
          const isRejected = modbusCode && !UNREACHABLE_TARGET_CODES.includes(modbusCode);
          throw new ModbusRequestError(isRejected ? 'rejected' : 'unanswered', message);
        }
      }),

    close: () =>
      enqueue(() => {
        isClosed = true;
        return disconnect();
      }),
  };
}

async function readRange(client: ModbusClient, { table, address, count }: AddressRange) {
  switch (table) {
    case 'holding':
      return (await client.readHoldingRegisters(address, count)).data;
    case 'input':
      return (await client.readInputRegisters(address, count)).data;
    case 'coil':
      return (await client.readCoils(address, count)).data.map(Number);
    case 'discrete':
      return (await client.readDiscreteInputs(address, count)).data.map(Number);
  }
}

function writeRange(
  client: ModbusClient,
  { table, address }: AddressRange,
  words: number[],
): Promise<unknown> {
  const [firstWord = 0] = words;
  if (table === 'coil') return client.writeCoil(address, firstWord !== 0);
  if (words.length === 1) return client.writeRegister(address, firstWord);
  return client.writeRegisters(address, words);
}
