import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isDiskError } from '../database/disk-errors.js';
import { createProblemResponse, ProblemError } from './problem.js';
import type { HttpEnvironment } from './router.js';

export const handleError: ErrorHandler<HttpEnvironment> = (error, c) => {
  if (error instanceof ProblemError) return createProblemResponse(error);
  if (error instanceof HTTPException && error.status < 500) {
    const contentType = c.req.header('Content-Type');
    return createProblemResponse(
      error.status === 415
        ? new ProblemError(
            'unsupported_media_type',
            `Content-Type "${contentType}" is not supported; send application/json, or an image type for a photo`,
          )
        : new ProblemError('invalid_request', error.message),
    );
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
