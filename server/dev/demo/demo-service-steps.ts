import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { ServerContext } from '../../src/context.js';
import { createDomainEvents } from '../../src/domain-events.js';
import type { User } from '../../src/modules/auth/tables.js';
import { uploadPhoto } from '../../src/modules/photos/photo-upload.js';
import { requestReadings } from '../../src/modules/repairs/tables.js';
import { submitOrderUpdate } from '../../src/modules/work-orders/order-updates.js';
import { orderUpdateSchema } from '../../src/modules/work-orders/report-schemas.js';
import type { WorkOrder } from '../../src/modules/work-orders/schemas.js';
import { HOUR_MS } from '../../src/time/durations.js';
import { toIsoTime } from '../../src/time/iso-time.js';
import { drawGaugeImage } from './gauge-image.js';

/** A context in the past and without listeners, so that seeding notifies nobody. */
export function createPastContext(context: ServerContext, hoursAgo: number): ServerContext {
  return {
    ...context,
    clock: { ...context.clock, now: () => Math.round(context.clock.now() - hoursAgo * HOUR_MS) },
    domainEvents: createDomainEvents(context.logger),
  };
}

export async function uploadGaugePhoto(context: ServerContext, user: User, fraction: number) {
  const body = Readable.from([await drawGaugeImage(fraction)]);
  return (await uploadPhoto(context, user, randomUUID(), body)).key;
}

export function submitUpdate(
  context: ServerContext,
  technician: User,
  order: WorkOrder,
  fields: object,
) {
  const update = { ...fields, id: randomUUID(), occurredAt: toIsoTime(context.clock.now()) };
  submitOrderUpdate(context, technician, order.id, orderUpdateSchema.parse(update));
}

interface Visit {
  technician: User;
  startedHoursAgo: number;
  notes: string;
  failedItem?: string;
}

export async function completeVisit(context: ServerContext, order: WorkOrder, visit: Visit) {
  const { technician, startedHoursAgo, notes, failedItem } = visit;
  const submitAfter = (hours: number, fields: object) =>
    submitUpdate(createPastContext(context, startedHoursAgo - hours), technician, order, fields);
  const { lat, lon } = order.station;
  submitAfter(0, { type: 'start_trip' });
  submitAfter(1.2, { type: 'arrive', location: { lat, lon, accuracyM: 9 } });
  for (const { item } of order.checklist)
    submitAfter(2, { type: 'checklist', item, ok: item !== failedItem });
  submitAfter(2, { type: 'reading', code: 'bearing_temperature_c', value: 54.5 });
  submitAfter(2, { type: 'reading', code: 'vibration_mm_s', value: 1.8 });
  submitAfter(2, {
    type: 'add_photo',
    photoKey: await uploadGaugePhoto(context, technician, 0.45),
  });
  submitAfter(2.7, { type: 'complete', notes });
}

/** The plants upload their history only after seeding, so the requests had nothing to copy yet. */
export function deferRequestReadings({ database, clock }: ServerContext): void {
  database
    .update(requestReadings)
    .set({ finalizeAt: clock.now() + HOUR_MS })
    .run();
}
