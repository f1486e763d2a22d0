import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { requireRole } from '../auth/authorization.js';
import { authorizeRequest } from '../auth/service-authorization.js';
import type { User } from '../auth/tables.js';
import { commitRequestChange } from './request-changes.js';
import { getRequest } from './request-queries.js';
import { hasOpenOrder, saveRequest } from './request-records.js';
import type { DiagnosisNote, RequestDetail } from './schemas.js';
import type { RequestRow } from './tables.js';
import { addTimelineEntry } from './timeline.js';

export function diagnoseRequest(
  context: ServerContext,
  user: User,
  requestId: string,
  { diagnosis, close = false }: DiagnosisNote,
): RequestDetail {
  const request = authorizeRequest(context, user, requestId);
  requireRole(user, 'dispatcher');
  const isNewNote = diagnosis !== request.diagnosis;
  const isClosing = close && request.status !== 'closed';
  if (isNewNote || isClosing) {
    const change = isNewNote ? 'diagnosed' : 'closed';
    commitRequestChange(context, { requestId, change, actorId: user.id }, () => {
      saveDiagnosis(context, user, request, diagnosis);
      if (isClosing) closeWithoutOrder(context, user, requestId, 'answered');
    });
  }
  return getRequest(context, user, requestId);
}

/** The owner withdraws the request, or a dispatcher decides that it needs no visit. */
export function closeRequest(context: ServerContext, user: User, requestId: string): RequestDetail {
  const request = authorizeRequest(context, user, requestId);
  if (request.status !== 'closed') {
    commitRequestChange(context, { requestId, change: 'closed', actorId: user.id }, () =>
      closeWithoutOrder(context, user, requestId, getClosingOutcome(user, request)),
    );
  }
  return getRequest(context, user, requestId);
}

/** Returns whether the request's diagnosis changed. */
export function saveDiagnosis(
  context: ServerContext,
  user: User,
  request: RequestRow,
  diagnosis: string,
): boolean {
  if (diagnosis === '' || diagnosis === request.diagnosis) return false;
  saveRequest(context.database, request.id, { diagnosis });
  addTimelineEntry(context, { requestId: request.id, type: 'diagnosed', personId: user.id });
  return true;
}

function getClosingOutcome({ role }: User, { diagnosis }: RequestRow): RequestRow['outcome'] {
  if (role === 'operator') return 'withdrawn';
  return diagnosis === null ? 'dismissed' : 'answered';
}

function closeWithoutOrder(
  context: ServerContext,
  user: User,
  requestId: string,
  outcome: RequestRow['outcome'],
): void {
  if (hasOpenOrder(context, requestId)) {
    throw new ProblemError('request_has_open_order', `Request ${requestId} has an open work order`);
  }
  saveRequest(context.database, requestId, {
    status: 'closed',
    outcome,
    closedAt: context.clock.now(),
  });
  addTimelineEntry(context, { requestId, type: 'closed', personId: user.id });
}
