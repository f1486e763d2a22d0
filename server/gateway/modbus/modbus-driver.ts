import type { Logger } from 'pino';
import {
  storageDeclarationSchema,
  unitDeclarationSchema,
} from '../../src/modules/gateways/protocol.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import type { GatewayConfig } from '../config/config-schema.js';
import { listPoints, resolvePoint } from '../config/points.js';
import type { GatewayClock } from '../gateway-clock.js';
import type { PlantCondition, PlantDriver, PlantSample } from '../plant-driver.js';
import { decodeSample } from './decode-sample.js';
import { createModbusBuses } from './modbus-buses.js';
import { createRegisterScanner, type RegisterScan } from './register-scanner.js';
import { createUnitOutputs, writeCommandValue } from './unit-outputs.js';

const UNREACHABLE_CODE = 'gateway_device_unreachable';
const UNREACHABLE_DELAY_MS = MINUTE_MS;

interface ModbusDriver extends PlantDriver {
  /** Releases every pulse and closes the connections. */
  close(): Promise<void>;
}

/** Every input, and each level start signal, which is read back. */
export function listScannedPoints(config: GatewayConfig) {
  const levelSignals = config.units.map(unit => unit.start).filter(start => !start.pulseMs);
  return listPoints(config)
    .filter(({ isOutput, point }) => !isOutput || levelSignals.some(signal => signal === point))
    .map(entry => ({ ...entry, resolved: resolvePoint(config, entry.section, entry.point) }));
}

export function createModbusDriver(
  config: GatewayConfig,
  clock: GatewayClock,
  logger: Logger,
): ModbusDriver {
  const { units, station, storage } = config;
  const buses = createModbusBuses();
  const points = listScannedPoints(config).map(({ resolved }) => resolved);
  const scanRegisters = createRegisterScanner(buses, points);
  const outputsByUnitKey = new Map(
    units.map(unit => [unit.key, createUnitOutputs(config, unit, buses, logger)]),
  );
  let loggedErrors = '';
  let lastReachableAt = clock.monotonicNow();

  function getOutputs(unitKey: string) {
    const outputs = outputsByUnitKey.get(unitKey);
    if (!outputs) throw new Error(`Unit "${unitKey}" is not configured`);
    return outputs;
  }

  function logErrorChange({ errors }: RegisterScan): void {
    if (errors.join() === loggedErrors) return;
    loggedErrors = errors.join();
    if (errors.length > 0) logger.warn({ errors }, 'Modbus reads failed');
    else logger.info('Modbus reads recovered');
  }

  /** The station stays online while the gateway runs, so no other alarm reports a dead controller. */
  function listUnreachableConditions(deviceNames: string[]): PlantCondition[] {
    if (deviceNames.length === 0) lastReachableAt = clock.monotonicNow();
    if (clock.monotonicNow() - lastReachableAt < UNREACHABLE_DELAY_MS) return [];
    const text = `The gateway gets no answer from: ${deviceNames.join(', ')}.`;
    return [{ level: 'warning', code: UNREACHABLE_CODE, text }];
  }

  async function readSample(): Promise<PlantSample> {
    const scan = await scanRegisters();
    const { unreachableDeviceNames } = scan;
    logErrorChange(scan);
    for (const outputs of outputsByUnitKey.values()) {
      void outputs.retryRelease(unreachableDeviceNames);
    }
    const sample = decodeSample(config, scan);
    return {
      ...sample,
      conditions: [...sample.conditions, ...listUnreachableConditions(unreachableDeviceNames)],
      isConditionUnknown: condition =>
        condition.code === UNREACHABLE_CODE
          ? unreachableDeviceNames.length > 0
          : sample.isConditionUnknown(condition),
    };
  }

  return {
    units: units.map(unit => unitDeclarationSchema.parse(unit)),
    storage: storage ? storageDeclarationSchema.parse(storage) : null,
    hasLevelSensor: station?.levelM !== undefined,
    readSample,
    startUnit: (unitKey, outputKw) => getOutputs(unitKey).start(outputKw),
    stopUnit: unitKey => getOutputs(unitKey).stop(),
    setUnitOutput: (unitKey, outputKw) => getOutputs(unitKey).setOutput(outputKw),
    async setStoragePower(powerKw) {
      if (!storage) throw new Error('No storage is configured');
      await writeCommandValue(buses, resolvePoint(config, storage, storage.setpoint), powerKw);
    },
    async close() {
      await Promise.all([...outputsByUnitKey.values()].map(outputs => outputs.close()));
      await buses.close();
    },
  };
}
