import type { PlantValues } from '../src/modules/gateways/protocol.js';
import { SECOND_MS } from '../src/time/durations.js';
import type { GatewayContext } from './gateway-context.js';
import type { PlantDriver, PlantSample } from './plant-driver.js';

export const POLL_INTERVAL_MS = SECOND_MS;
const READ_TIMEOUT_MS = 4 * SECOND_MS;

/** Stands for a failed or overdue read. */
function createUnknownSample(driver: PlantDriver): PlantSample {
  return { values: createUnknownValues(driver), conditions: [], isConditionUnknown: () => true };
}

export function createUnknownValues({ units }: PlantDriver): PlantValues {
  return {
    units: units.map(({ key }) => ({
      key,
      state: null,
      controlMode: null,
      kw: null,
      energyKwh: null,
      flowM3s: null,
      tempC: null,
    })),
    levelM: null,
    rainTotalMm: null,
    spillM3s: null,
    storage: null,
  };
}

/** Reads the plant every second, one read at a time. A failed or overdue read yields null values. */
export function startPlantPoller(
  { clock, logger, driver }: GatewayContext,
  onSample: (sample: PlantSample) => void,
): () => void {
  let readStartedAt: number | null = null;
  let isFailing = false;
  let isStopped = false;

  async function readSample(): Promise<PlantSample> {
    readStartedAt = clock.monotonicNow();
    try {
      const sample = await driver.readSample();
      isFailing = false;
      return sample;
    } catch (error) {
      if (!isFailing) logger.error({ err: error }, 'Reading the plant failed');
      isFailing = true;
      return createUnknownSample(driver);
    } finally {
      readStartedAt = null;
    }
  }

  async function pollPlant(): Promise<void> {
    if (readStartedAt === null) {
      const sample = await readSample();
      if (!isStopped) onSample(sample);
    } else if (clock.monotonicNow() - readStartedAt >= READ_TIMEOUT_MS) {
      onSample(createUnknownSample(driver));
    }
  }

  const startPoll = () =>
    void pollPlant().catch(error => logger.error({ err: error }, 'Processing a sample failed'));
  const cancelPolls = clock.setInterval(startPoll, POLL_INTERVAL_MS);
  startPoll();
  return () => {
    isStopped = true;
    cancelPolls();
  };
}
