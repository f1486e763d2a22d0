import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { listDailyGeneration } from '../../src/modules/stations/daily-generation.js';
import { stationCreationSchema } from '../../src/modules/stations/input-schemas.js';
import type { RunningServer } from '../../src/server.js';
import { DAY_MS } from '../../src/time/durations.js';
import { getLocalDate } from '../../src/time/time-zones.js';
import { DEMO_OPERATOR, findOrCreateAccount } from '../demo/accounts.js';
import { claimPlant } from '../fleet/claim-plant.js';
import type { Fleet } from '../fleet/fleet.js';
import { simulateHistory } from '../fleet/history.js';
import { type PlantRecord, provisionPlant } from '../fleet/plant-record.js';
import { type PlantDesign, sumUnits } from '../plant/plant-model.js';
import { waitUntil } from '../wait-until.js';

/** In UTC, each row of the file is exactly one day of the station. */
const REPLAY_SITE = { lat: 43.85, lon: 7.16, timeZone: 'UTC' };
/** One frame interval, plus the 2 s within which totals include a frame. */
const LIVE_SETTLING_MS = 7000;

const REPLAY_DESIGN: PlantDesign = {
  units: [1, 2, 3].map(number => ({ key: `u${number}`, name: `Unit ${number}`, ratedKw: 500 })),
  storage: null,
  netHeadM: 22,
  reservoirAreaM2: 80_000,
  levelMin: 140,
  levelMax: 144,
};

export const replayInputSchema = z.strictObject({
  name: stationCreationSchema.shape.name,
  days: z
    .array(z.object({ flowM3s: z.number().min(0), precipMm: z.number().min(0), tempC: z.number() }))
    .min(1)
    .max(395),
});

export interface ReplayReport {
  serial: string;
  stationId: string;
  days: { date: string; serverKwh: number | null; meterKwh: number; complete: boolean }[];
}

/** Adds a station to the demo operator whose river is `days`, shifted so that the last is today. */
export async function startReplay(
  server: RunningServer,
  fleet: Fleet,
  { name, days }: z.infer<typeof replayInputSchema>,
): Promise<ReplayReport> {
  const { context } = server;
  const todayStartTime = Math.floor(context.clock.now() / DAY_MS) * DAY_MS;
  const startTime = todayStartTime - (days.length - 1) * DAY_MS;
  const river = { kind: 'recorded' as const, startTime, days };
  const record = provisionPlant(context, { design: REPLAY_DESIGN, river, startTime });
  const meterReadings = listMidnightMeterReadings(record, context.clock.now());
  const owner = findOrCreateAccount(context, DEMO_OPERATOR);
  const stationId = await claimPlant(server, owner, record, { ...REPLAY_SITE, name });

  const { gateway } = fleet.add(record);
  await waitUntil(`the backfill of gateway ${record.serial}`, () => gateway.isLive());
  await sleep(LIVE_SETTLING_MS);
  meterReadings.push(sumUnits(record.state, 'meterKwh'));

  const reportDays = days.map((_, index) => {
    const date = getLocalDate(startTime + index * DAY_MS, REPLAY_SITE.timeZone);
    const [total] = listDailyGeneration(context, owner, stationId, { from: date, to: date }).items;
    const meterKwh = (meterReadings[index + 1] ?? NaN) - (meterReadings[index] ?? NaN);
    return { date, serverKwh: total?.kwh ?? null, meterKwh, complete: total?.complete ?? false };
  });
  return { serial: record.serial, stationId, days: reportDays };
}

/** The simulation is deterministic, so this run has the meter values of the one that is sent. */
function listMidnightMeterReadings(record: PlantRecord, endTime: number): number[] {
  return [...simulateHistory(record, endTime)]
    .filter(state => state.time % DAY_MS === 0)
    .map(state => sumUnits(state, 'meterKwh'));
}
