import { expect, test } from 'vitest';
import { createRecordingLogger } from '../../../test/faults/recording-logger.js';
import { startTestServer } from '../../../test/test-server.js';
import { HEALTH_CACHE_MS } from './health-check.js';

test('/health answers 503 while a database cannot be written', async () => {
  const { logger } = createRecordingLogger();
  const { anonymous, context, clock } = await startTestServer({ logger });
  expect((await anonymous.get('/health')).status).toBe(200);

  context.database.$client.pragma('query_only = ON');
  clock.advance(HEALTH_CACHE_MS);
  expect((await anonymous.get('/health')).body).toMatchObject({
    status: 503,
    code: 'database_unavailable',
  });

  context.database.$client.pragma('query_only = OFF');
  clock.advance(HEALTH_CACHE_MS);
  expect((await anonymous.get('/health')).status).toBe(200);
});
