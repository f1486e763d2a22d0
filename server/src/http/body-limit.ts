import { createMiddleware } from 'hono/factory';
import { ProblemError } from './problem.js';

export const MAX_JSON_BODY_BYTES = 256 * 1024;

/**
 * Hono's `bodyLimit` leaves a refused body unread. The connection then closes under a client that
 * is still sending, and it never reads the 413.
 */
export function limitBodySize(maxBytes: number) {
  return createMiddleware(async (c, next) => {
    if (Number(c.req.header('Content-Length')) > maxBytes) throw createSizeProblem(maxBytes);
    if (c.req.header('Transfer-Encoding') && c.req.raw.body) {
      c.req.raw = new Request(c.req.raw, { body: await readChunkedBody(c.req.raw.body, maxBytes) });
    }
    await next();
  });
}

async function readChunkedBody(body: ReadableStream<Uint8Array>, maxBytes: number) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body.values({ preventCancel: true })) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) break;
    chunks.push(chunk);
  }
  if (byteCount <= maxBytes) return Buffer.concat(chunks);
  // Discards the rest. The HTTP adapter ends a connection that takes too long, which rejects this.
  body.pipeTo(new WritableStream()).catch(() => {});
  throw createSizeProblem(maxBytes);
}

function createSizeProblem(maxBytes: number): ProblemError {
  return new ProblemError('body_too_large', `The request body exceeds ${maxBytes} bytes`, {
    maxBytes,
  });
}
