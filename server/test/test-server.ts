import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import type { MailMessage, SmsMessage } from '../src/adapters/senders.js';
import { type Config, parseConfig } from '../src/config.js';
import type { ServerOptions } from '../src/context.js';
import type { User } from '../src/modules/auth/tables.js';
import { issueToken } from '../src/modules/auth/tokens.js';
import { findOrCreateUser, updateUser, type UserChanges } from '../src/modules/auth/users.js';
import { createOrganization } from '../src/modules/organizations/organizations.js';
import { startServer } from '../src/server.js';
import { type ApiClient, createApiClient } from './api-client.js';
import { createFakeClock } from './fake-clock.js';
import { createFakePushSender, type RecordedPush } from './fake-push-sender.js';
import { createTemporaryDirectory } from './temporary-directory.js';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'config' | 'clock'>> {
  startTime?: string | number;
  config?: Partial<Config>;
}

export interface SignedInClient extends ApiClient {
  user: User;
  token: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free port and a temporary directory, until the current test finishes. */
export async function startTestServer({ startTime, config, ...overrides }: TestServerOptions = {}) {
  const clock = createFakeClock(startTime);
  const sentMail: MailMessage[] = [];
  const sentSms: SmsMessage[] = [];
  const sentPushes: RecordedPush[] = [];
  const options: ServerOptions = {
    config: {
      ...parseConfig({
        PORT: '0',
        DATA_DIRECTORY: createTemporaryDirectory(),
        DISK_RESERVE_MB: '0',
      }),
      ...config,
    },
    clock,
    logger: pino({ level: 'error' }),
    mailSender: createRecordingSender(sentMail),
    smsSender: createRecordingSender(sentSms),
    pushSender: createFakePushSender(sentPushes),
    ...overrides,
  };
  let server = await startServer(options);
  onTestFinished(() => server.stop(0));

  const createClient = (headers?: Record<string, string>) =>
    createApiClient(() => server.url, headers);

  function signIn(attributes: UserChanges = {}): SignedInClient {
    const { context } = server;
    const { id } = findOrCreateUser(context, {
      kind: 'email',
      value: `${randomUUID()}@example.com`,
    });
    const user = updateUser(context, id, { displayName: attributes.role ?? '', ...attributes });
    const token = issueToken(context, id);
    return { ...createClient({ Authorization: `Bearer ${token}` }), user, token };
  }

  const addOrganization = (input: { name?: string; isDefault?: boolean } = {}) =>
    createOrganization(server.context, { name: 'Test Service', ...input });

  return {
    clock,
    sentMail,
    sentSms,
    /** Stays empty with the option `pushSender: undefined`, which selects the production sender. */
    sentPushes,
    /** Changes on `restart`, as does `context`. */
    get url() {
      return server.url;
    },
    get metricsUrl() {
      return server.metricsUrl;
    },
    get context() {
      return server.context;
    },
    anonymous: createClient(),
    createClient,
    addOrganization,
    /** Each `signIn` function creates a new user. Without a `role`, the user has not registered. */
    signIn,
    signInOperator: () => signIn({ role: 'operator' }),
    signInDispatcher: (orgId = addOrganization().id) => signIn({ role: 'dispatcher', orgId }),
    signInTechnician: (orgId: string | null = null) => signIn({ role: 'technician', orgId }),
    /** Keeps the data directory, and advances the clock by `downtimeMs` while the server is stopped. */
    async restart(downtimeMs = 0) {
      await server.stop();
      clock.advance(downtimeMs);
      server = await startServer(options);
    },
  };
}

function createRecordingSender<Message>(sentMessages: Message[]) {
  return {
    send(message: Message) {
      sentMessages.push(message);
      return Promise.resolve();
    },
  };
}
