import { Hono } from 'hono';
import { except } from 'hono/combine';
import { apiRoutes } from './api-routes.js';
import type { ServerContext } from './context.js';
import { limitBodySize, MAX_JSON_BODY_BYTES } from './http/body-limit.js';
import { handleError } from './http/error-handler.js';
import { createProblemResponse, ProblemError } from './http/problem.js';
import type { HttpEnvironment } from './http/router.js';
import { requireAuthentication } from './modules/auth/authentication-middleware.js';

const BODY_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];
import type { Metrics } from './modules/metrics/metrics.js';

export function createApp(context: ServerContext, metrics: Metrics) {
  const app = new Hono<HttpEnvironment>();
  app.use(metrics.measureRequest);
  app.use(async (c, next) => {
    c.set('context', context);
    await next();
    c.res.headers.set('Cache-Control', 'no-store');
    c.res.headers.set('X-Content-Type-Options', 'nosniff');
  });
  app.use(requireAuthentication);
  // The photo upload has a limit of its own. On a GET, the check would only build a costly Request.
  app.on(BODY_METHODS, '*', except('/photos/:id', limitBodySize(MAX_JSON_BODY_BYTES)));
  app.route('/', apiRoutes);
  app.notFound(c =>
    createProblemResponse(
      new ProblemError('not_found', `No route for ${c.req.method} ${c.req.path}`),
    ),
  );
  app.onError(handleError);
  return app;
}
