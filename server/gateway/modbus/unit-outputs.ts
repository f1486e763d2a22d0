import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { GatewayConfig, UnitConfig } from '../config/config-schema.js';
import type { Signal } from '../config/point-schemas.js';
import { resolvePoint, type ResolvedPoint } from '../config/points.js';
import { UnconfirmedWriteError } from '../plant-driver.js';
import { type ModbusBuses, ModbusRequestError } from './modbus-buses.js';
import { encodeWords } from './register-codec.js';

/** For the write that makes a command take effect. It is never repeated. */
export async function writeCommandValue(buses: ModbusBuses, point: ResolvedPoint, value: number) {
  try {
    await buses.writeWords(point, encodeWords(value, point));
  } catch (error) {
    const isUnanswered = error instanceof ModbusRequestError && error.outcome === 'unanswered';
    throw isUnanswered ? new UnconfirmedWriteError(error.message) : error;
  }
}

/** The writes to one unit, one operation at a time. */
export function createUnitOutputs(
  config: GatewayConfig,
  unit: UnitConfig,
  buses: ModbusBuses,
  logger: Logger,
) {
  const enqueue = pLimit(1);
  const setpoint = resolvePoint(config, unit, unit.setpoint);
  /** The pulses that may still be on. At first that is all, because the last run may have crashed. */
  const unreleasedSignals = new Set([unit.start, unit.stop].filter(signal => signal.pulseMs));
  let startAbort = new AbortController();
  let isReleaseFailing = false;

  const toSetpointValue = (outputKw: number) =>
    unit.setpoint.unit === 'percent' ? (outputKw / unit.ratedKw) * 100 : outputKw;

  async function releasePulses(): Promise<void> {
    for (const signal of [...unreleasedSignals]) {
      try {
        await buses.writeWords(resolvePoint(config, unit, signal), [0]);
        unreleasedSignals.delete(signal);
      } catch (error) {
        if (!isReleaseFailing)
          logger.error({ err: error, unitKey: unit.key }, 'Pulse release failed');
      }
    }
    isReleaseFailing = unreleasedSignals.size > 0;
  }

  async function writeSignal(signal: Signal, abortSignal?: AbortSignal): Promise<void> {
    const point = resolvePoint(config, unit, signal);
    if (!signal.pulseMs) return writeCommandValue(buses, point, signal.value);
    unreleasedSignals.add(signal);
    try {
      await writeCommandValue(buses, point, signal.value);
      // An abort only shortens the pulse.
      await sleep(signal.pulseMs, undefined, { signal: abortSignal }).catch(() => {});
    } finally {
      await releasePulses();
    }
  }

  function abortStart(): void {
    startAbort.abort(new Error(`The start of unit ${unit.key} was aborted`));
    startAbort = new AbortController();
  }

  return {
    start(outputKw: number): Promise<void> {
      const { signal } = startAbort;
      return enqueue(async () => {
        await releasePulses();
        if (unreleasedSignals.size > 0) throw new Error(`A pulse of unit ${unit.key} is still on`);
        await buses.writeWords(setpoint, encodeWords(toSetpointValue(outputKw), setpoint));
        signal.throwIfAborted();
        await writeSignal(unit.start, signal);
      });
    },

    stop(): Promise<void> {
      abortStart();
      return enqueue(async () => {
        await releasePulses();
        await writeSignal(unit.stop);
      });
    },

    setOutput: (outputKw: number) =>
      enqueue(() => writeCommandValue(buses, setpoint, toSetpointValue(outputKw))),

    /** Does nothing during an operation, which releases the pulses itself. */
    async retryRelease(unreachableDeviceNames: string[]): Promise<void> {
      const isReachable = [...unreleasedSignals].some(
        signal => !unreachableDeviceNames.includes(signal.device ?? unit.device),
      );
      if (isReachable && enqueue.activeCount + enqueue.pendingCount === 0) {
        await enqueue(releasePulses);
      }
    },

    /** Resolves when the queued operations have ended and no pulse is on, as far as possible. */
    close(): Promise<void> {
      abortStart();
      return enqueue(releasePulses);
    },
  };
}
