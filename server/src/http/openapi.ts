import { z } from '@hono/zod-openapi';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem.js';

/** Lower-cased like `clientIdSchema`, so that a client finds a resource by the id that it sent. */
export const idParametersSchema = z.object({ id: z.string().toLowerCase() });

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { 'application/json': { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
) {
  return { description, content: { 'application/json': { schema } } };
}

/** Spread into every route's `responses`. */
export const problemResponses = {
  default: {
    description: 'A refusal',
    content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
  },
};
