import { encodeWords } from '../modbus/register-codec.js';
import type { GatewayConfig, UnitConfig } from './config-schema.js';
import type { Point } from './point-schemas.js';
import {
  formatPath,
  getAddressKey,
  getBusKey,
  listPoints,
  listSections,
  type PointEntry,
  resolvePoint,
  type Section,
} from './points.js';

export interface ConfigIssue {
  path: PropertyKey[];
  message: string;
}

/** The rules that span several keys. */
export function findInconsistencies(config: GatewayConfig): ConfigIssue[] {
  const deviceIssues = [...findUnknownDevices(config)];
  if (deviceIssues.length > 0) return deviceIssues;
  return [
    ...findSerialLineConflicts(config),
    ...config.units.flatMap((unit, index) =>
      [...findUnitIssues(config, unit)].map(issue => ({
        ...issue,
        path: ['units', index, ...issue.path],
      })),
    ),
    ...findStorageIssues(config),
    ...findSharedOutputs(config),
    ...findDuplicateAlarmCodes(config),
  ];
}

function* findUnknownDevices(config: GatewayConfig): Generator<ConfigIssue> {
  const names = Object.keys(config.devices);
  const references = [
    ...listSections(config).map(({ path, section }) => ({ path, name: section.device })),
    ...listPoints(config).map(({ path, point }) => ({ path, name: point.device })),
  ];
  for (const { path, name } of references) {
    if (name === undefined || names.includes(name)) continue;
    yield { path: [...path, 'device'], message: `Expected one of: ${names.join(', ')}` };
  }
}

function* findSerialLineConflicts({ devices }: GatewayConfig): Generator<ConfigIssue> {
  const settingsByBus = new Map<string, string>();
  for (const [name, device] of Object.entries(devices)) {
    if (device.protocol !== 'rtu') continue;
    const settings = `baudRate ${device.baudRate}, parity ${device.parity}, stopBits ${device.stopBits}`;
    const expected = settingsByBus.get(getBusKey(device)) ?? settings;
    settingsByBus.set(getBusKey(device), expected);
    if (settings === expected) continue;
    yield { path: ['devices', name], message: `Another device on this line uses ${expected}` };
  }
}

function* findUnitIssues(config: GatewayConfig, unit: UnitConfig): Generator<ConfigIssue> {
  if (config.units.find(({ key }) => key === unit.key) !== unit) {
    yield { path: ['key'], message: 'Another unit has this key' };
  }
  if ((unit.minKw ?? 0) > unit.ratedKw) yield { path: ['minKw'], message: 'Exceeds ratedKw' };
  const states = [...unit.state.values.values()];
  if (!states.includes('stopped') || !states.includes('running')) {
    yield { path: ['state', 'values'], message: 'Expected values for "stopped" and "running"' };
  }
  if (new Set(unit.controlMode.values.values()).size < 2) {
    yield { path: ['controlMode', 'values'], message: 'Expected values for "local" and "remote"' };
  }
  const signalIssue = findSignalIssue(config, unit);
  if (signalIssue) yield { path: ['stop'], message: signalIssue };
  const maxSetpoint = unit.setpoint.unit === 'percent' ? 100 : unit.ratedKw;
  for (const message of findRangeIssues(config, unit, unit.setpoint, [0, maxSetpoint])) {
    yield { path: ['setpoint'], message };
  }
}

function findSignalIssue(config: GatewayConfig, unit: UnitConfig): string | null {
  const { start, stop } = unit;
  const isSameAddress =
    getAddressKey(resolvePoint(config, unit, start)) ===
    getAddressKey(resolvePoint(config, unit, stop));
  if (!start.pulseMs !== !stop.pulseMs) return '"start" and "stop" must both be pulses or levels';
  if (isSameAddress && start.value === stop.value) {
    return '"start" and "stop" write the same value to the same address';
  }
  if (!start.pulseMs && !isSameAddress) {
    return 'Levels need one address for "start" and "stop", or the start signal would stay on';
  }
  return null;
}

function* findStorageIssues(config: GatewayConfig): Generator<ConfigIssue> {
  const { storage } = config;
  if (!storage) return;
  const limits = [-storage.maxDischargeKw, storage.maxChargeKw];
  for (const message of findRangeIssues(config, storage, storage.setpoint, limits)) {
    yield { path: ['storage', 'setpoint'], message };
  }
}

function* findRangeIssues(config: GatewayConfig, section: Section, point: Point, limits: number[]) {
  for (const limit of limits) {
    try {
      encodeWords(limit, resolvePoint(config, section, point));
    } catch {
      yield `The setpoint ${limit} does not fit type ${point.type} at this scale and offset`;
    }
  }
}

/** A copied unit whose addresses were not changed would operate the wrong machine. */
function* findSharedOutputs(config: GatewayConfig): Generator<ConfigIssue> {
  const entriesByAddress = new Map<string, PointEntry>();
  const isSignal = ({ path }: PointEntry) => path.at(-1) !== 'setpoint';
  for (const entry of listPoints(config).filter(({ isOutput }) => isOutput)) {
    const point = resolvePoint(config, entry.section, entry.point);
    const keys = Array.from({ length: point.count }, (_, index) =>
      getAddressKey({ ...point, address: point.address + index }),
    );
    const other = keys.map(key => entriesByAddress.get(key)).find(Boolean);
    if (other && !(other.section === entry.section && isSignal(other) && isSignal(entry))) {
      yield { path: entry.path, message: `${formatPath(other.path)} writes the same address` };
    }
    for (const key of keys) entriesByAddress.set(key, entry);
  }
}

function* findDuplicateAlarmCodes(config: GatewayConfig): Generator<ConfigIssue> {
  const seenKeys = new Set<string>();
  for (const { path, point } of listPoints(config)) {
    if (!('code' in point)) continue;
    const key = `${formatPath(path.slice(0, -1))} ${String(point.code)}`;
    if (seenKeys.has(key))
      yield { path: [...path, 'code'], message: 'Another alarm has this code' };
    seenKeys.add(key);
  }
}
