import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import type { Role, User } from '../../src/modules/auth/tables.js';
import { recordEvent } from '../../src/modules/events/event-log.js';
import { diagnoseRequest } from '../../src/modules/repairs/answer-request.js';
import { createRequest } from '../../src/modules/repairs/create-request.js';
import type { RequestCreation } from '../../src/modules/repairs/schemas.js';
import { repairRequests } from '../../src/modules/repairs/tables.js';
import { listUnits } from '../../src/modules/stations/equipment.js';
import { stations } from '../../src/modules/stations/tables.js';
import { createOrder } from '../../src/modules/work-orders/manage-orders.js';
import type { OrderCreation } from '../../src/modules/work-orders/schemas.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { addDays, getLocalDate } from '../../src/time/time-zones.js';
import { DEMO_LOGINS, findOrCreateAccount } from './accounts.js';
import { OVERHEATING_REQUEST_ID } from './demo-overheating.js';
import {
  completeVisit,
  createPastContext,
  deferRequestReadings,
  submitUpdate,
  uploadGaugePhoto,
} from './demo-service-steps.js';
import { OFFLINE_DEMO_STATION, ONLINE_DEMO_STATIONS } from './demo-stations.js';

type Scene = ReturnType<typeof createScene>;

/** Requests and orders in every state. Does nothing once the data directory has a request. */
export async function seedDemoService(context: ServerContext): Promise<void> {
  if (context.database.select().from(repairRequests).get()) return;
  const [creek, gorge, weir, khola] = [...ONLINE_DEMO_STATIONS, OFFLINE_DEMO_STATION].map(
    ({ serial }) => {
      const station = context.database
        .select()
        .from(stations)
        .where(eq(stations.gatewaySerial, serial))
        .get();
      return station && createScene(context, station);
    },
  );
  if (!creek || !gorge || !weir || !khola) return;

  await seedBearingRepair(creek);
  await seedCriticalRequest(gorge);
  await seedFinishedWork(weir, creek);
  seedDiagnosisRequests(weir, gorge);
  khola.addOrder(120, -2, {
    type: 'patrol',
    diagnosis: 'Check the intake and the antenna mast after the landslide.',
  });
  gorge.addOrder(50, 6, {
    type: 'inspection',
    diagnosis: 'Yearly inspection. The owner can stop one unit from 09:00.',
  });
  const colleague = findOrCreateAccount(context, {
    role: 'technician',
    displayName: 'Second Technician',
    identifier: 'technician2@example.com',
  });
  const patrol = weir.addOrder(26, 1, { type: 'patrol', technicianId: colleague.id });
  submitUpdate(context, colleague, patrol, { type: 'start_trip' });
  deferRequestReadings(context);
}

/** The unit really overheats. `startOverheatingLink` adds its warning to the request. */
async function seedBearingRepair(scene: Scene): Promise<void> {
  scene.addRequest(6, {
    id: OVERHEATING_REQUEST_ID,
    unitId: scene.getUnitId(0),
    note: 'It runs hotter every day, and hums louder than the others.',
    photoKeys: [await scene.uploadPhoto(0.7)],
  });
  scene.diagnose(
    5,
    OVERHEATING_REQUEST_ID,
    'It has been getting warmer for days at the same load. Check the bearing oil and the cooling water.',
  );
  scene.addOrder(4.5, 0, { type: 'repair', requestId: OVERHEATING_REQUEST_ID });
}

/** Oil pressure is not in the telemetry, so no chart can contradict this alarm. */
async function seedCriticalRequest(scene: Scene): Promise<void> {
  const alarmContext = createPastContext(scene.context, 0.75);
  const alarm = recordEvent(alarmContext, {
    stationId: scene.stationId,
    unitId: scene.getUnitId(0),
    level: 'critical',
    source: 'device',
    code: 'oil_pressure_low',
    text: 'Governor oil pressure is low',
    clearedAt: alarmContext.clock.now() + HOUR_MS / 2,
  });
  scene.addRequest(0.5, {
    eventId: alarm?.id,
    note: 'The pressure keeps dropping, and there is oil on the floor.',
    photoKeys: [await scene.uploadPhoto(0.1)],
  });
}

async function seedFinishedWork(repairScene: Scene, patrolScene: Scene): Promise<void> {
  const { context, technician } = repairScene;
  const { id: requestId } = repairScene.addRequest(220, {
    note: 'Water drips from the shaft seal.',
  });
  repairScene.diagnose(
    218,
    requestId,
    'Output and temperature are normal. The shaft packing is probably worn.',
  );
  await completeVisit(context, repairScene.addOrder(217, -7, { type: 'repair', requestId }), {
    technician,
    startedHoursAgo: 196,
    notes: 'Replaced the shaft packing. It stayed dry during 30 minutes at full load.',
  });
  await completeVisit(context, patrolScene.addOrder(100, -1, { type: 'patrol' }), {
    technician,
    startedHoursAgo: 48,
    notes: 'Two bars of the trash rack are bent and let branches through.',
    failedItem: 'trash_rack',
  });
}

function seedDiagnosisRequests(waitingScene: Scene, answeredScene: Scene): void {
  waitingScene.addRequest(4, {
    kind: 'diagnosis',
    note: 'Output seems low for this water level. Could you take a look?',
  });
  const { id } = answeredScene.addRequest(150, {
    kind: 'diagnosis',
    note: 'The level reading jumps about.',
  });
  answeredScene.diagnose(148, id, 'These are waves from the spillway. The sensor is fine.', true);
}

function getDemoUser(context: ServerContext, role: Role): User {
  const login = DEMO_LOGINS.find(candidate => candidate.role === role);
  if (!login) throw new Error(`DEMO_LOGINS has no ${role}`);
  return findOrCreateAccount(context, login);
}

/** The demo accounts' actions at one station, each some hours ago. */
function createScene(context: ServerContext, station: { id: string; timeZone: string }) {
  const operator = getDemoUser(context, 'operator');
  const dispatcher = getDemoUser(context, 'dispatcher');
  const technician = getDemoUser(context, 'technician');
  const stationId = station.id;

  const addRequest = (hoursAgo: number, fields: Partial<RequestCreation>) =>
    createRequest(createPastContext(context, hoursAgo), operator, {
      id: randomUUID(),
      stationId,
      ...fields,
    });

  return {
    context,
    stationId,
    technician,
    addRequest,
    getUnitId: (index: number) => listUnits(context.database, [stationId])[index]?.id,
    uploadPhoto: (gaugeFraction: number) => uploadGaugePhoto(context, operator, gaugeFraction),
    diagnose: (hoursAgo: number, requestId: string, diagnosis: string, close = false) =>
      diagnoseRequest(createPastContext(context, hoursAgo), dispatcher, requestId, {
        diagnosis,
        close,
      }),
    addOrder: (
      hoursAgo: number,
      dueInDays: number,
      fields: Pick<OrderCreation, 'type'> & Partial<OrderCreation>,
    ) =>
      createOrder(createPastContext(context, hoursAgo), dispatcher, {
        stationId,
        technicianId: technician.id,
        dueDate: addDays(getLocalDate(context.clock.now(), station.timeZone), dueInDays),
        ...fields,
      }),
  };
}
