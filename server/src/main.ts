import { createHttpWeatherSource } from './adapters/http-weather-source.js';
import { createSmtpMailSender } from './adapters/smtp-mail-sender.js';
import { createWebhookSmsSender } from './adapters/webhook-sms-sender.js';
import { parseConfig, parseSenderConfig, parseWeatherUrl } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';
import { systemClock } from './time/clock.js';
import { SECOND_MS } from './time/durations.js';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

const logger = createLogger(systemClock);

try {
  const config = parseConfig(process.env);
  logger.level = config.logLevel;
  const { smtp, smsWebhookUrl } = parseSenderConfig(process.env);
  const weatherUrl = parseWeatherUrl(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    logger,
    mailSender: smtp && createSmtpMailSender(smtp),
    smsSender: smsWebhookUrl === null ? null : createWebhookSmsSender(smsWebhookUrl),
    weatherSource: weatherUrl === null ? undefined : createHttpWeatherSource(weatherUrl),
  });

  // npm forwards a terminal's signal, so the process can receive it twice.
  const signal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const { url, metricsUrl } = server;
  logger.info({ url, metricsUrl, dataDirectory: config.dataDirectory }, 'Server started');
  logger.info({ signal: await signal }, 'Server stopping');
  setTimeout(() => {
    logger.fatal({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
} catch (error) {
  logger.fatal({ err: error });
  // A failed start or stop can leave timers and worker threads that would keep the process alive.
  process.exit(1);
}
