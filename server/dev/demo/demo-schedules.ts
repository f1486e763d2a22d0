import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import type { ScheduleCreation } from '../../src/modules/schedules/schemas.js';
import { schedules } from '../../src/modules/schedules/tables.js';
import { createSchedule } from '../../src/modules/schedules/user-schedules.js';
import { listUnits } from '../../src/modules/stations/equipment.js';
import { stations } from '../../src/modules/stations/tables.js';
import { DEMO_OPERATOR, findOrCreateAccount } from './accounts.js';

const SERIAL = 'DEMO00000001';
const WEEKDAYS = [1, 2, 3, 4, 5];

/** The smallest unit runs for the hours with a peak tariff. */
const SCHEDULES: (ScheduleCreation & { unitKey: string })[] = [
  { unitKey: 'u3', action: 'start', time: '07:30', days: WEEKDAYS, enabled: true },
  { unitKey: 'u3', action: 'stop', time: '22:00', days: WEEKDAYS, enabled: true },
  {
    unitKey: 'u2',
    action: 'set_output',
    valuePct: 60,
    time: '11:00',
    days: [6, 7],
    enabled: false,
  },
];

/** Needs the real time: with the seeding server's earlier clock, a run could count as missed. */
export function seedDemoSchedules(context: ServerContext): void {
  const { database } = context;
  const station = database.select().from(stations).where(eq(stations.gatewaySerial, SERIAL)).get();
  const owner = findOrCreateAccount(context, DEMO_OPERATOR);
  if (station?.ownerId !== owner.id) return;
  if (database.select().from(schedules).where(eq(schedules.stationId, station.id)).get()) return;
  const units = listUnits(database, [station.id]);
  for (const { unitKey, ...input } of SCHEDULES) {
    const unit = units.find(({ key }) => key === unitKey);
    if (unit) createSchedule(context, owner, unit.id, input);
  }
}
