import { bodyLimit } from 'hono/body-limit';
import { ProblemError } from './problem.js';

export const MAX_JSON_BODY_BYTES = 256 * 1024;

export function limitBodySize(maxBytes: number) {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ProblemError('body_too_large', `The request body exceeds ${maxBytes} bytes`, {
        maxBytes,
      });
    },
  });
}
