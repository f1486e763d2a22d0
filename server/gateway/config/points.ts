import { type Encoding, getWordCount } from '../modbus/register-codec.js';
import type { DeviceConfig, GatewayConfig } from './config-schema.js';
import type { Point, Table } from './point-schemas.js';

/** A unit, the station or the storage. Its `device` is the default of its points. */
export interface Section {
  device: string;
}

export interface AddressRange {
  table: Table;
  address: number;
  count: number;
}

/** A point with every default applied. */
export interface ResolvedPoint extends AddressRange, Encoding {
  deviceName: string;
  device: DeviceConfig;
}

export interface PointEntry {
  /** The keys that lead to the point in the configuration file. */
  path: (string | number)[];
  section: Section;
  point: Point;
  isOutput: boolean;
}

const OUTPUT_KEYS = ['start', 'stop', 'setpoint'];

export function resolvePoint(config: GatewayConfig, section: Section, point: Point): ResolvedPoint {
  const deviceName = point.device ?? section.device;
  const device = config.devices[deviceName];
  if (!device) throw new Error(`Device "${deviceName}" is not configured`);
  const { table, address, type, scale = 1, offset = 0, wordOrder = device.wordOrder } = point;
  const count = getWordCount(type);
  return { deviceName, device, table, address, count, type, wordOrder, scale, offset };
}

export function listSections({ units, station, storage }: GatewayConfig) {
  const sections: { path: PointEntry['path']; section: Section }[] = units.map((unit, index) => ({
    path: ['units', index],
    section: unit,
  }));
  if (station) sections.push({ path: ['station'], section: station });
  if (storage) sections.push({ path: ['storage'], section: storage });
  return sections;
}

export function listPoints(config: GatewayConfig): PointEntry[] {
  return listSections(config).flatMap(({ path, section }) =>
    Object.entries(section).flatMap(([key, value]: [string, unknown]) => {
      const entry = { section, isOutput: OUTPUT_KEYS.includes(key) };
      if (isPoint(value)) return [{ ...entry, path: [...path, key], point: value }];
      const points = Array.isArray(value) ? value.filter(isPoint) : [];
      return points.map((point, index) => ({ ...entry, path: [...path, key, index], point }));
    }),
  );
}

function isPoint(value: unknown): value is Point {
  return typeof value === 'object' && value !== null && 'table' in value;
}

/** Devices with the same key share one connection. */
export function getBusKey(device: DeviceConfig): string {
  return device.protocol === 'tcp' ? `${device.host}:${device.port}` : device.path;
}

/** Equal for two points that start at one physical address, whatever their devices are named. */
export function getAddressKey({ device, table, address }: ResolvedPoint): string {
  return `${getBusKey(device)} ${device.unitId} ${table} ${address}`;
}

/** `units[0].kw` */
export function formatPath(path: PropertyKey[]): string {
  const parts = path.map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return parts.join('').replace(/^\./, '');
}
