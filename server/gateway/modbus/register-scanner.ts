import type { DeviceConfig } from '../config/config-schema.js';
import { type AddressRange, getBusKey, type ResolvedPoint } from '../config/points.js';
import { type ModbusBuses, ModbusRequestError } from './modbus-buses.js';
import { containsRange, mergeRanges } from './read-plan.js';

interface ScannedDevice {
  name: string;
  device: DeviceConfig;
  blocks: AddressRange[];
  /** Why the device did not answer its last request, or null. */
  failure: string | null;
}

interface BlockResult extends AddressRange {
  deviceName: string;
  words: number[] | null;
  error: string | null;
}

/** The registers of one pass over all devices. */
export interface RegisterScan {
  /** Null when the point was not read in this pass. */
  getWords(point: ResolvedPoint): number[] | null;
  getError(point: ResolvedPoint): string | null;
  unreachableDeviceNames: string[];
  errors: string[];
}

/** Returns a function that reads all `points`: buses in parallel, each bus in sequence. */
export function createRegisterScanner(buses: ModbusBuses, points: ResolvedPoint[]) {
  const devicesByBus = groupDevices(points);

  async function readBlock(scanned: ScannedDevice, block: AddressRange): Promise<BlockResult> {
    const result = { ...block, deviceName: scanned.name, words: null, error: null };
    try {
      const words = await buses.readWords(scanned.device, block);
      scanned.failure = null;
      return { ...result, words };
    } catch (error) {
      if (!(error instanceof ModbusRequestError)) throw error;
      scanned.failure = error.outcome === 'rejected' ? null : error.message;
      return { ...result, error: error.message };
    }
  }

  async function readDevice(scanned: ScannedDevice, isSkipped: boolean): Promise<BlockResult[]> {
    const results: BlockResult[] = [];
    // One lost frame on a noisy line does not blank the values of a device that was answering.
    let canRetry = scanned.failure === null;
    for (const block of scanned.blocks) {
      if (isSkipped || (results.length > 0 && scanned.failure !== null)) {
        results.push({ ...block, deviceName: scanned.name, words: null, error: scanned.failure });
        continue;
      }
      let result = await readBlock(scanned, block);
      if (scanned.failure !== null && canRetry) {
        canRetry = false;
        result = await readBlock(scanned, block);
      }
      results.push(result);
    }
    return results;
  }

  /** Unreachable devices take turns, so that their timeouts do not starve the rest of the bus. */
  async function readBus(devices: ScannedDevice[]): Promise<BlockResult[]> {
    const probed = devices.find(({ failure }) => failure !== null);
    if (probed) devices.push(...devices.splice(devices.indexOf(probed), 1));
    const results: BlockResult[] = [];
    for (const scanned of devices) {
      results.push(...(await readDevice(scanned, scanned.failure !== null && scanned !== probed)));
    }
    return results;
  }

  return async function scanRegisters(): Promise<RegisterScan> {
    const results = (await Promise.all(devicesByBus.map(readBus))).flat();
    const findResult = (point: ResolvedPoint) =>
      results.find(block => block.deviceName === point.deviceName && containsRange(block, point));
    return {
      getWords(point) {
        const block = findResult(point);
        if (!block?.words) return null;
        const startIndex = point.address - block.address;
        return block.words.slice(startIndex, startIndex + point.count);
      },
      getError: point => findResult(point)?.error ?? null,
      unreachableDeviceNames: devicesByBus
        .flat()
        .flatMap(({ name, failure }) => (failure === null ? [] : name))
        .sort(),
      errors: results
        .filter(({ error }) => error !== null)
        .map(formatBlockError)
        .sort(),
    };
  };
}

function groupDevices(points: ResolvedPoint[]): ScannedDevice[][] {
  const devicesByBus = new Map<string, ScannedDevice[]>();
  for (const [name, device] of new Map(points.map(point => [point.deviceName, point.device]))) {
    const ranges = points.filter(point => point.deviceName === name);
    const scanned = { name, device, blocks: mergeRanges(ranges, device), failure: null };
    devicesByBus.set(getBusKey(device), [...(devicesByBus.get(getBusKey(device)) ?? []), scanned]);
  }
  return [...devicesByBus.values()];
}

function formatBlockError({ deviceName, table, address, count, error }: BlockResult): string {
  return `${deviceName} ${table} ${address}-${address + count - 1}: ${error}`;
}
