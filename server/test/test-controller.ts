import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { type IServiceVector, ServerTCP } from 'modbus-serial';
import { onTestFinished } from 'vitest';

const ILLEGAL_ADDRESS = Object.assign(new Error('Illegal address'), { modbusErrorCode: 2 });
const STOPPED = 0;
const RUNNING = 2;
const RATED_KW = 500;

/** A controller with the register map of the example configuration. Unit 1 obeys at once. */
function createControllerModel() {
  const model = {
    input: {
      0: 0,
      1: 0,
      2: 0,
      3: 0,
      4: 0xd4c5,
      5: 1,
      6: 200,
      7: 580,
      8: 0,
      9: 0,
      10: 4410,
      11: 3102,
      12: 0,
      100: 0,
      101: 780,
      102: 0,
    } as Record<number, number>,
    discrete: { 0: 1, 1: 0, 2: 1, 3: 1, 4: 0 } as Record<number, number>,
    coil: { 0: 0, 1: 0, 2: 0 } as Record<number, number>,
    holding: { 0: 0, 2: 0, 3: 0, 100: 0 } as Record<number, number>,
    /** Such as `coil 0=1`, oldest first. */
    writes: [] as string[],
    isAnswering: true,
    /** The number of reads of input register 0. */
    scanCount: 0,
    /** Called after a write has taken effect and before it is answered. */
    onWrite: (_write: string) => {},
  };

  function applyControlLogic(write: string): void {
    if (write === 'coil 0=1') model.input[0] = RUNNING;
    if (write === 'coil 1=1') model.input[0] = STOPPED;
    const outputKw = model.input[0] === RUNNING ? ((model.holding[0] ?? 0) / 1000) * RATED_KW : 0;
    const bytes = Buffer.alloc(4);
    bytes.writeFloatBE(outputKw);
    model.input[2] = bytes.readUInt16BE(2);
    model.input[3] = bytes.readUInt16BE(0);
    model.input[102] = model.holding[100] ?? 0;
  }

  const respond = <Value>(value: Value) =>
    model.isAnswering ? Promise.resolve(value) : new Promise<Value>(() => {});

  function readValue(table: Record<number, number>, address: number): Promise<number> {
    if (table === model.input && address === 0) model.scanCount++;
    const value = table[address];
    return value === undefined ? Promise.reject(ILLEGAL_ADDRESS) : respond(value);
  }

  function writeValue(table: 'coil' | 'holding', address: number, value: number): Promise<void> {
    if (!(address in model[table])) return Promise.reject(ILLEGAL_ADDRESS);
    if (model.isAnswering) {
      const write = `${table} ${address}=${value}`;
      model[table][address] = value;
      model.writes.push(write);
      applyControlLogic(write);
      model.onWrite(write);
    }
    return respond(undefined);
  }

  const vector: IServiceVector = {
    getInputRegister: (address: number) => readValue(model.input, address),
    getHoldingRegister: (address: number) => readValue(model.holding, address),
    getDiscreteInput: (address: number) => readValue(model.discrete, address).then(Boolean),
    getCoil: (address: number) => readValue(model.coil, address).then(Boolean),
    setCoil: (address: number, value: boolean) => writeValue('coil', address, Number(value)),
    setRegister: (address: number, value: number) => writeValue('holding', address, value),
  };
  return { model, vector };
}

/** Serves the model over Modbus TCP on loopback until the current test finishes. */
export async function startTestController() {
  const { model, vector } = createControllerModel();
  const { server, port } = await listenOnFreePort(vector);
  onTestFinished(() => server.close(() => {}));
  return Object.assign(model, {
    port,
    dropConnections: () => server.socks.forEach((_, socket) => socket.destroy()),
  });
}

/** Another process can take the port between `findFreePort` and the listen. */
async function listenOnFreePort(vector: IServiceVector) {
  for (;;) {
    const port = await findFreePort();
    const server = new ServerTCP(vector, { host: '127.0.0.1', port });
    const error = await new Promise<NodeJS.ErrnoException | null>(resolve => {
      server.on('initialized', () => resolve(null));
      server.on('serverError', resolve);
    });
    if (!error) return { server, port };
    if (error.code !== 'EADDRINUSE') throw error;
  }
}

/** ServerTCP replaces port 0 with 502. */
async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
