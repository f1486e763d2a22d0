import { plantValuesSchema, type UnitFrame } from '../../src/modules/gateways/protocol.js';
import type { GatewayConfig, UnitConfig } from '../config/config-schema.js';
import type { Alarm, Flag, Measurement, Point } from '../config/point-schemas.js';
import { resolvePoint, type Section } from '../config/points.js';
import type { PlantCondition, PlantSample } from '../plant-driver.js';
import { decodeWords } from './register-codec.js';
import type { RegisterScan } from './register-scanner.js';

const FAULT_CODE_PREFIX = 'controller_fault_';
/** Keeps a configured code apart from the event codes that the server and the app interpret. */
const ALARM_CODE_PREFIX = 'controller_alarm_';

type PointReader = ReturnType<typeof createPointReader>;

/** Each function returns null for a point that is not configured, not read or not valid. */
export function createPointReader(config: GatewayConfig, scan: RegisterScan, section: Section) {
  function readNumber(point: Point): number | null {
    const resolved = resolvePoint(config, section, point);
    const words = scan.getWords(resolved);
    const value = words && decodeWords(words, resolved);
    return value === null || point.bit === undefined ? value : (value >> point.bit) & 1;
  }

  return {
    readNumber,

    readMeasurement(point: Measurement | undefined): number | null {
      const value = point ? readNumber(point) : null;
      return point && value !== null && value >= point.min && value <= point.max ? value : null;
    },

    readStatus<Name>(point: Point & { values: Map<number, Name> }): Name | null {
      const value = readNumber(point);
      return value === null ? null : (point.values.get(value) ?? null);
    },

    readFlag(point: Flag): boolean | null {
      const value = readNumber(point);
      return value === null ? null : value === point.activeValue;
    },
  };
}

export function decodeSample(config: GatewayConfig, scan: RegisterScan): Required<PlantSample> {
  const { units, station, storage } = config;
  const getReader = (section: Section) => createPointReader(config, scan, section);
  const stationReader = station && getReader(station);
  const storageReader = storage && getReader(storage);
  const readings = [
    ...units.flatMap(unit => readUnitConditions(getReader(unit), unit)),
    ...(station?.alarms.map(alarm => readAlarm(getReader(station), alarm)) ?? []),
  ];

  return {
    // The schema turns a physically impossible value into null before the level protection sees it.
    values: plantValuesSchema.parse({
      units: units.map(unit => readUnit(getReader(unit), unit)),
      levelM: stationReader?.readMeasurement(station?.levelM),
      rainTotalMm: stationReader?.readMeasurement(station?.rainTotalMm),
      spillM3s: stationReader?.readMeasurement(station?.spillM3s),
      storage: storage && {
        state: storageReader?.readStatus(storage.state),
        socPct: storageReader?.readMeasurement(storage.socPct),
        powerKw: storageReader?.readMeasurement(storage.powerKw),
      },
    }),
    conditions: readings.flatMap(reading => reading.active ?? []),
    isConditionUnknown: condition => readings.some(reading => reading.isUnknown?.(condition)),
    latchedStartUnitKeys: units
      .filter(unit => !unit.start.pulseMs)
      .filter(unit => getReader(unit).readNumber(unit.start) === unit.start.value)
      .map(unit => unit.key),
  };
}

function readUnit(reader: PointReader, unit: UnitConfig): UnitFrame {
  const isTripped = unit.trip ? reader.readFlag(unit.trip) : false;
  const untrippedState = isTripped === null ? null : reader.readStatus(unit.state);
  return {
    key: unit.key,
    state: isTripped ? 'fault' : untrippedState,
    controlMode: reader.readStatus(unit.controlMode),
    kw: reader.readMeasurement(unit.kw),
    energyKwh: reader.readMeasurement(unit.energyKwh),
    flowM3s: reader.readMeasurement(unit.flowM3s),
    tempC: reader.readMeasurement(unit.tempC),
  };
}

/** Empty when the point was read and reports nothing. */
interface ConditionReading {
  active?: PlantCondition;
  isUnknown?: (condition: PlantCondition) => boolean;
}

function readUnitConditions(reader: PointReader, unit: UnitConfig): ConditionReading[] {
  const alarms = unit.alarms.map(alarm => readAlarm(reader, alarm, unit.key));
  return [readFaultCode(reader, unit), ...alarms];
}

function readFaultCode(reader: PointReader, { key, faultCode }: UnitConfig): ConditionReading {
  if (!faultCode) return {};
  const value = reader.readNumber(faultCode);
  if (value === null) {
    return {
      isUnknown: ({ unitKey, code }) => unitKey === key && code.startsWith(FAULT_CODE_PREFIX),
    };
  }
  if (value === 0) return {};
  const text = faultCode.texts?.get(value) ?? `Controller fault code ${value}`;
  return {
    active: { unitKey: key, level: faultCode.level, code: FAULT_CODE_PREFIX + value, text },
  };
}

function readAlarm(reader: PointReader, alarm: Alarm, unitKey?: string): ConditionReading {
  const code = ALARM_CODE_PREFIX + alarm.code;
  const isActive = reader.readFlag(alarm);
  if (isActive === null) {
    return { isUnknown: condition => condition.unitKey === unitKey && condition.code === code };
  }
  return isActive ? { active: { unitKey, level: alarm.level, code, text: alarm.text } } : {};
}
