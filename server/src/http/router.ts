import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono, type z } from '@hono/zod-openapi';
import type { ServerContext } from '../context.js';
import { ProblemError } from './problem.js';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { context: ServerContext };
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
