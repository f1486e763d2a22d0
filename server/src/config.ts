import { resolve } from 'node:path';
import { z } from 'zod';

export interface Config {
  host: string;
  port: number;
  dataDirectory: string;
  /** The free space that frames and photos leave to commands, alarms and sign-ins. */
  diskReserveBytes: number;
  /** Addresses and CIDR ranges whose `X-Forwarded-For` header gives the client address. */
  trustedProxies: string[];
  signInSmsDailyLimit: number;
  logLevel: (typeof LOG_LEVELS)[number];
  metricsHost: string;
  /** Null when metrics are not served. */
  metricsPort: number | null;
}

interface SenderConfig {
  smtp: { url: string; from: string } | null;
  smsWebhookUrl: string | null;
}

type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['debug', 'info', 'warn', 'error'] as const;
const LOOPBACK_RANGES = ['127.0.0.0/8', '::1'];

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: issue => `"${String(issue.input)}" is not an IP address or CIDR range`,
});

const portSchema = z.coerce.number().int().min(0).max(65535);

/** An unescaped `/`, `?` or `#` in a password can leave a valid URL with the user name as its host. */
function createUrlSchema(protocol: 'smtp' | 'http') {
  const error = `expected a URL that starts with ${protocol}:// or ${protocol}s://, with any / ? # % in its password percent-encoded`;
  return z
    .url({ protocol: new RegExp(`^${protocol}s?$`), hostname: /./, error, abort: true })
    .refine(text => hasIntactCredentials(new URL(text)), error);
}

function hasIntactCredentials({ protocol, username, password, pathname, hash }: URL): boolean {
  const isTruncated = hash !== '' || (protocol.startsWith('smtp') && pathname.includes('@'));
  return !isTruncated && !/%(?![\da-f]{2})/i.test(username + password);
}

const serverSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  DATA_DIRECTORY: z.string().default('data'),
  DISK_RESERVE_MB: z.coerce.number().int().min(0).default(1024),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema))
    .default(LOOPBACK_RANGES),
  SIGN_IN_SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
  LOG_LEVEL: z.string().toLowerCase().pipe(z.enum(LOG_LEVELS)).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
});

const senderSettingsSchema = z
  .object({
    SMTP_URL: createUrlSchema('smtp').optional(),
    MAIL_FROM: z.string().includes('@', { error: 'expected an e-mail address' }).optional(),
    SMS_WEBHOOK_URL: createUrlSchema('http').optional(),
  })
  .refine(settings => settings.SMTP_URL ?? settings.SMS_WEBHOOK_URL, {
    path: ['SMTP_URL'],
    error: 'at least one of SMTP_URL and SMS_WEBHOOK_URL is required',
  })
  .refine(settings => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'required when SMTP_URL is set',
  });

const weatherSettingsSchema = z.object({
  WEATHER_URL: createUrlSchema('http').optional(),
});

export function parseConfig(environment: Environment): Config {
  const settings = parseSettings(serverSettingsSchema, environment);
  return {
    host: settings.HOST,
    port: settings.PORT,
    dataDirectory: resolve(settings.DATA_DIRECTORY),
    diskReserveBytes: settings.DISK_RESERVE_MB * 1024 * 1024,
    trustedProxies: settings.TRUST_PROXY,
    signInSmsDailyLimit: settings.SIGN_IN_SMS_DAILY_LIMIT,
    logLevel: settings.LOG_LEVEL,
    metricsHost: settings.METRICS_HOST,
    metricsPort: settings.METRICS_PORT ?? null,
  };
}

export function parseSenderConfig(environment: Environment): SenderConfig {
  const { SMTP_URL, MAIL_FROM, SMS_WEBHOOK_URL } = parseSettings(senderSettingsSchema, environment);
  return {
    smtp: SMTP_URL && MAIL_FROM ? { url: SMTP_URL, from: MAIL_FROM } : null,
    smsWebhookUrl: SMS_WEBHOOK_URL ?? null,
  };
}

/** Apart from `Config`, because the address can hold an API key. */
export function parseWeatherUrl(environment: Environment): string | null {
  return parseSettings(weatherSettingsSchema, environment).WEATHER_URL ?? null;
}

/** A blank variable counts as unset, as `NAME=` in an environment file is meant. */
function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
    ),
  );
  if (result.success) return result.data;
  const messages = result.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid settings. ${messages.join('; ')}`);
}
