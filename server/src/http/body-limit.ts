import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { ProblemError } from './problem.js';

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export function limitBodySize(maxBytes: number) {
  function refuseBody(): never {
    throw new ProblemError('body_too_large', `The request body exceeds ${maxBytes} bytes`, {
      maxBytes,
    });
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });

  // `bodyLimit` opens the body stream even when the length is declared. A refused body then cannot
  // be drained, and the connection closes under the client's next request.
  return createMiddleware((c, next) => {
    const contentLength = c.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(c, next);
    return Number(contentLength) > maxBytes ? refuseBody() : next();
  });
}
