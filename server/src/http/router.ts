import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { ServerContext } from '../context.js';
import type { User } from '../modules/auth/tables.js';
import { ProblemError } from './problem.js';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  /** `user` and `tokenHash` are set on every path that is not public. */
  Variables: { context: ServerContext; user: User; tokenHash: string };
}

export function createRouter() {
  return new OpenAPIHono<HttpEnvironment>({
    defaultHook(result) {
      if (!result.success) throw createValidationProblem(result.error);
    },
  });
}

function createValidationProblem(error: z.ZodError): ProblemError {
  const errors = error.issues.map(issue => ({
    field: issue.path.join('.'),
    message: issue.message,
  }));
  const detail = errors.map(({ field, message }) => `${field || 'body'}: ${message}`).join('; ');
  return new ProblemError('validation_failed', detail, { errors });
}
