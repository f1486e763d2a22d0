import { randomUUID } from 'node:crypto';
import { Hono, type HonoRequest } from 'hono';
import { z } from 'zod';
import { createProblemResponse, ProblemError } from '../../src/http/problem.js';
import { issueToken } from '../../src/modules/auth/tokens.js';
import type { RunningServer } from '../../src/server.js';
import {
  DEMO_LOGINS,
  findOrCreateAccount,
  findOrCreateDemoOrganization,
} from '../demo/accounts.js';
import type { Fleet } from '../fleet/fleet.js';
import { provisionGenericPlant } from '../fleet/generic-plant.js';
import { replayInputSchema, startReplay } from '../replay/start-replay.js';
import { waitUntil } from '../wait-until.js';
import type { WeatherFixture } from '../weather/weather-fixture.js';
import { summarizePlant } from './plant-summary.js';
import {
  createAccountInputSchema,
  createPlantInputSchema,
  type DevState,
  plantSwitchesInputSchema,
  type SentMessage,
  type TestAccount,
  weatherInputSchema,
} from './schemas.js';

interface ControlOptions {
  server: RunningServer;
  fleet: Fleet;
  weather: WeatherFixture;
  sentMessages: SentMessage[];
  isHistoryLoaded: () => boolean;
}

/** The routes are listed in schemas.ts. */
export function createControlApp(options: ControlOptions) {
  const { server, fleet, weather, sentMessages, isHistoryLoaded } = options;
  const { context } = server;
  const getSummary = (serial: string) => summarizePlant(context, fleet.get(serial), weather);
  const waitForPairing = (serial: string) =>
    waitUntil(`gateway ${serial} to pair`, () => getSummary(serial).pairingOpen);
  const app = new Hono();

  app.get('/state', c => {
    const plants = fleet.list().map(plant => summarizePlant(context, plant, weather));
    return c.json({
      serverUrl: server.url,
      logins: DEMO_LOGINS,
      organization: findOrCreateDemoOrganization(context),
      sentMessages,
      unclaimedSerials: plants.filter(plant => !plant.stationId).map(plant => plant.serial),
      plants,
      historyLoaded: isHistoryLoaded(),
    } satisfies DevState);
  });

  app.post('/plants', async c => {
    const record = provisionGenericPlant(context, await parseBody(c.req, createPlantInputSchema));
    fleet.add(record);
    await waitForPairing(record.serial);
    return c.json(getSummary(record.serial), 201);
  });

  app.get('/plants/:serial', c => c.json(getSummary(c.req.param('serial'))));

  app.patch('/plants/:serial', async c => {
    const serial = c.req.param('serial');
    fleet.get(serial).applySwitches(await parseBody(c.req, plantSwitchesInputSchema));
    return c.json(getSummary(serial));
  });

  app.post('/plants/:serial/pairing', async c => {
    const { serial, stationId, linkUp } = getSummary(c.req.param('serial'));
    fleet.get(serial).gateway.setPairingOpen(true);
    if (linkUp && !stationId) await waitForPairing(serial);
    return c.json(getSummary(serial));
  });

  app.post('/plants/:serial/weather', async c => {
    const { serial, stationId } = getSummary(c.req.param('serial'));
    if (!stationId) throw new ProblemError('not_found', `Gateway ${serial} has no station`);
    const input = await parseBody(c.req, weatherInputSchema);
    await weather.setSwitch(context, stationId, input.weather);
    return c.json(getSummary(serial));
  });

  app.post('/accounts', async c => {
    const input = await parseBody(c.req, createAccountInputSchema);
    const identifier = `${randomUUID()}@example.com`;
    const displayName = input.displayName ?? `Test ${input.role}`;
    const { id: userId } = findOrCreateAccount(context, { ...input, identifier, displayName });
    const account: TestAccount = { userId, identifier, token: issueToken(context, userId) };
    return c.json(account, 201);
  });

  app.post('/replays', async c =>
    c.json(await startReplay(server, fleet, await parseBody(c.req, replayInputSchema)), 201),
  );

  app.onError(error => {
    if (error instanceof ProblemError) return createProblemResponse(error);
    context.logger.error({ err: error }, 'Control request failed');
    return createProblemResponse(new ProblemError('internal_error', error.message));
  });
  return app;
}

async function parseBody<Body>(request: HonoRequest, schema: z.ZodType<Body>): Promise<Body> {
  const result = schema.safeParse(JSON.parse((await request.text()) || '{}'));
  if (!result.success) throw new ProblemError('validation_failed', z.prettifyError(result.error));
  return result.data;
}
