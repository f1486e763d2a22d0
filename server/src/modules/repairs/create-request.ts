import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { noteSchema } from '../../http/text-schemas.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { type EventRow, events } from '../events/tables.js';
import { attachPhotos } from '../photos/photo-records.js';
import { type StationRow, units } from '../stations/tables.js';
import { commitRequestChange } from './request-changes.js';
import { getRequest } from './request-queries.js';
import { copyRequestReadings } from './request-readings.js';
import { findRequest, saveRequest } from './request-records.js';
import type { RequestCreation, RequestDetail } from './schemas.js';
import { repairRequests, type RequestRow } from './tables.js';
import { addTimelineEntry, findEntryByClientId } from './timeline.js';

const MAX_PHOTOS_PER_REQUEST = 12;

/** A second submission for an alarm joins its open request, so that its note and photos are kept. */
export function createRequest(
  context: ServerContext,
  user: User,
  input: RequestCreation,
): RequestDetail {
  const { database } = context;
  const station = authorizeStation(context, user, input.stationId, 'manage');
  const repeatedRequestId = findRepeatedRequestId(context, input);
  if (repeatedRequestId) return getRequest(context, user, repeatedRequestId);

  assertUnitOfStation(context, station.id, input.unitId);
  const event = input.eventId ? getEventOfStation(context, station.id, input.eventId) : undefined;
  const openRequest =
    event &&
    findRequest(
      database,
      and(eq(repairRequests.eventId, event.id), isNull(repairRequests.closedAt)),
    );
  const requestId = openRequest?.id ?? input.id;
  const change = openRequest ? 'amended' : 'created';
  commitRequestChange(context, { requestId, change, actorId: user.id }, () => {
    if (openRequest) amendRequest(context, openRequest, input);
    else insertRequest(context, station, event, input);
    attachPhotos(context, user, input.photoKeys ?? [], { requestId, orderId: null });
    addTimelineEntry(context, { requestId, clientId: input.id, type: change, personId: user.id });
  });
  return getRequest(context, user, requestId);
}

export function assertUnitOfStation(
  { database }: ServerContext,
  stationId: string,
  unitId: string | null | undefined,
): void {
  if (unitId === null || unitId === undefined) return;
  const unit = database.select().from(units).where(eq(units.id, unitId)).get();
  if (unit?.stationId !== stationId) {
    throw new ProblemError('not_found', `Station ${stationId} has no unit ${unitId}`);
  }
}

function findRepeatedRequestId(context: ServerContext, input: RequestCreation): string | undefined {
  const requestId = findEntryByClientId(context, input.id)?.requestId ?? input.id;
  const request = findRequest(context.database, eq(repairRequests.id, requestId));
  if (request && request.stationId !== input.stationId) {
    throw new ProblemError('client_id_in_use', `id ${input.id} belongs to another request`);
  }
  return request?.id;
}

function getEventOfStation({ database }: ServerContext, stationId: string, eventId: string) {
  const event = database.select().from(events).where(eq(events.id, eventId)).get();
  if (event?.stationId !== stationId) {
    throw new ProblemError('not_found', `Station ${stationId} has no event ${eventId}`);
  }
  return event;
}

function insertRequest(
  context: ServerContext,
  station: StationRow,
  event: EventRow | undefined,
  input: RequestCreation,
): void {
  if (station.serviceOrganizationId === null) {
    throw new ProblemError(
      'service_organization_required',
      `Station ${station.id} has no service organization`,
    );
  }
  const now = context.clock.now();
  context.database
    .insert(repairRequests)
    .values({
      id: input.id,
      stationId: station.id,
      organizationId: station.serviceOrganizationId,
      unitId: input.unitId ?? event?.unitId,
      eventId: event?.id,
      kind: input.kind ?? 'repair',
      status: 'open',
      severity: event?.level,
      note: input.note ?? '',
      photoKeys: [...new Set(input.photoKeys)],
      createdAt: now,
    })
    .run();
  const submittedAt = input.occurredAt ? Math.min(Date.parse(input.occurredAt), now) : now;
  copyRequestReadings(context, input.id, station.id, event?.ts ?? submittedAt);
}

function amendRequest(
  { database }: ServerContext,
  request: RequestRow,
  input: RequestCreation,
): void {
  const note = [...new Set([request.note, input.note])].filter(Boolean).join('\n\n');
  const photoKeys = [...new Set([...request.photoKeys, ...(input.photoKeys ?? [])])];
  if (!noteSchema.safeParse(note).success || photoKeys.length > MAX_PHOTOS_PER_REQUEST) {
    throw new ProblemError(
      'request_full',
      `The alarm's open request ${request.id} would exceed the note limit or ${MAX_PHOTOS_PER_REQUEST} photos`,
      { requestId: request.id },
    );
  }
  const kind = input.kind === 'diagnosis' ? request.kind : 'repair';
  saveRequest(database, request.id, { note, photoKeys, kind });
}
