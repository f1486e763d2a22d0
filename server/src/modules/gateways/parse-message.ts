import { z } from 'zod';
import {
  type GatewayMessage,
  gatewayMessageSchema,
  MAX_BACKFILL_BYTES,
  type ServerMessageOf,
} from './protocol.js';

export type ErrorMessage = ServerMessageOf<'error'>;

// Validation is most of the cost of a frame. `strict` throws for a schema that cannot be compiled.
const compiledMessageSchema = z.compile(gatewayMessageSchema, { strict: true });
const sequencedSchema = z.object({ sequence: z.number() });
const framesSchema = z.object({ frames: z.array(z.unknown()) });

/** Returns the message, or the `error` with which to answer it. */
export function parseMessage(data: Buffer): GatewayMessage | ErrorMessage {
  let json: unknown;
  try {
    json = JSON.parse(data.toString());
  } catch {
    return { type: 'error', code: 'invalid_json', message: 'The message is not valid JSON' };
  }
  const result = compiledMessageSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    const message = `${issue?.path.join('.') || 'message'}: ${issue?.message}`;
    return { type: 'error', code: 'invalid_message', message, ...getSequenceRange(json) };
  }
  if (result.data.type === 'telemetry.backfill' && data.length > MAX_BACKFILL_BYTES) {
    const message = `telemetry.backfill has ${data.length} bytes; the limit is ${MAX_BACKFILL_BYTES}`;
    return { type: 'error', code: 'backfill_too_large', message, ...getSequenceRange(json) };
  }
  return result.data;
}

/** Names the frames of a rejected message, so that the gateway can set them aside. */
function getSequenceRange(json: unknown): Pick<ErrorMessage, 'firstSequence' | 'lastSequence'> {
  const frames = framesSchema.safeParse(json).data?.frames ?? [json];
  const getSequence = (frame: unknown) => sequencedSchema.safeParse(frame).data?.sequence;
  return { firstSequence: getSequence(frames[0]), lastSequence: getSequence(frames.at(-1)) };
}
