import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDiskError } from '../database/disk-errors.js';
import { createProblemResponse, ProblemError } from './problem.js';
import type { HttpEnvironment } from './router.js';

export const handleError: ErrorHandler<HttpEnvironment> = (error, c) => {
  if (error instanceof ProblemError) return createProblemResponse(error);
  if (error instanceof HTTPException && error.status < 500) {
    const code = error.status === 415 ? 'unsupported_media_type' : 'invalid_request';
    return createProblemResponse(new ProblemError(code, error.message));
  }
  c.var.context.logger.error(
    { err: error, method: c.req.method, path: c.req.path },
    'Request failed',
  );
  return createProblemResponse(
    isDiskError(error)
      ? new ProblemError('database_unavailable', 'The server cannot write to its disk')
      : new ProblemError('internal_error', 'The server could not complete the request'),
  );
};
