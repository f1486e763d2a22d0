import { getProblem, isRefusal } from '../api/errors';

/** An expired token, a timeout and a rate limit do not depend on the request's content. */
const TEMPORARY_STATUSES = [401, 408, 429];

export function isPermanentRefusal(error: unknown): boolean {
  return (
    isRefusal(error) && !TEMPORARY_STATUSES.some(status => status === getProblem(error)?.status)
  );
}
