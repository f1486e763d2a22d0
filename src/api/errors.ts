import { isAxiosError } from 'axios';
import { problems } from '../i18n/en/problems';
import { i18n } from '../i18n/i18n';
import type { Problem } from './types';

/** The server's problem response, if `error` carries one. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isAxiosError(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

/** True when no Headrace server answered: a network error, a timeout or a proxy's own response. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && getProblem(error) === undefined;
}

/** True when the server refused the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const problem = getProblem(error);
  return problem !== undefined && problem.status < 500;
}

export function describeProblem(problem: Problem): string {
  // A newer server can send a code that this version of the app has no text for.
  if (!(problem.code in problems)) return i18n.t('problems.unexpected');
  return i18n.t(`problems.${problem.code}`, { replace: problem });
}

/** The text to show the user for any error. */
export function describeError(error: unknown): string {
  const problem = getProblem(error);
  if (problem) return describeProblem(problem);
  return i18n.t(isUnreachable(error) ? 'problems.unreachable' : 'problems.unexpected');
}
