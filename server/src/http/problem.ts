import { z } from '@hono/zod-openapi';
import { PROBLEM_STATUSES, type ProblemCode } from './problem-codes.js';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z
  .looseObject({
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES) as ProblemCode[]).openapi('ProblemCode'),
    detail: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional()
      .describe('The invalid fields, for `validation_failed`.'),
  })
  .describe('An RFC 9457 problem. The values involved are further members, such as `maxTargetKw`.')
  .openapi('Problem');

/** A refusal that reaches the caller as a problem response. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly values: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

/** For one invalid field that its schema alone cannot detect. */
export function createFieldProblem(field: string, message: string): ProblemError {
  return new ProblemError('validation_failed', message, { errors: [{ field, message }] });
}

export function createProblemResponse({ code, message, values }: ProblemError): Response {
  const status = PROBLEM_STATUSES[code];
  return Response.json(
    { ...values, status, code, detail: message },
    { status, headers: { 'Content-Type': PROBLEM_CONTENT_TYPE } },
  );
}
