import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import modbusSerial from 'modbus-serial';
import type { DeviceConfig } from '../config/config-schema.js';

// Under NodeNext, the default import of this CommonJS package is typed as its whole module.
const ModbusRtu = modbusSerial.default;

export type ModbusClient = InstanceType<typeof ModbusRtu>;

export interface ModbusConnection {
  client: ModbusClient;
  /** The silence that the line needs before each request. */
  frameGapMs: number;
  close(): Promise<void>;
}

/** 3.5 characters of 11 bits. */
const FRAME_GAP_BIT_COUNT = 38.5;
const MIN_FRAME_GAP_MS = 2;
const LATE_RESPONSE_WAIT_MS = 250;

export function openModbusConnection(device: DeviceConfig): Promise<ModbusConnection> {
  const client = new ModbusRtu();
  // A port error also fails the current request, which reports it. Unhandled, it ends the process.
  client.on('error', () => {});
  return device.protocol === 'tcp' ? openSocket(client, device) : openSerialPort(client, device);
}

async function openSocket(
  client: ModbusClient,
  { host, port, timeoutMs }: Extract<DeviceConfig, { protocol: 'tcp' }>,
): Promise<ModbusConnection> {
  const socket = connect({ host, port, noDelay: true });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    await once(socket, 'connect', { signal });
  } catch (error) {
    socket.destroy();
    throw signal.aborted ? new Error(`No connection to ${host}:${port} in ${timeoutMs} ms`) : error;
  }
  await client.linkTCP(socket, { port });
  return {
    client,
    frameGapMs: 0,
    close() {
      // After a normal close the kernel keeps retransmitting, and could deliver a start signal
      // minutes after its timeout. A reset discards the unsent data.
      if (socket.readyState === 'open') socket.resetAndDestroy();
      else socket.destroy();
      return Promise.resolve();
    },
  };
}

async function openSerialPort(
  client: ModbusClient,
  { path, baudRate, parity, stopBits }: Extract<DeviceConfig, { protocol: 'rtu' }>,
): Promise<ModbusConnection> {
  await client.connectRTUBuffered(path, { baudRate, parity, stopBits, dataBits: 8 });
  return {
    client,
    frameGapMs: Math.max(MIN_FRAME_GAP_MS, Math.ceil((FRAME_GAP_BIT_COUNT * 1000) / baudRate)),
    async close() {
      // RTU has no transaction id, so a late response would pass as that of the next request.
      await sleep(LATE_RESPONSE_WAIT_MS);
      await new Promise(resolve => client.close(resolve));
    },
  };
}
