import { pino } from 'pino';
import { createSmtpMailSender } from './adapters/smtp-mail-sender.js';
import { createWebhookSmsSender } from './adapters/webhook-sms-sender.js';
import { parseConfig, parseSenderConfig } from './config.js';
import { startServer } from './server.js';
import { systemClock } from './time/clock.js';

const logger = pino();

try {
  const config = parseConfig(process.env);
  const { smtp, smsWebhookUrl } = parseSenderConfig(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    logger,
    mailSender: smtp && createSmtpMailSender(smtp),
    smsSender: smsWebhookUrl === null ? null : createWebhookSmsSender(smsWebhookUrl),
  });

  // npm forwards a terminal's signal, so the process can receive it twice.
  const signal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ url: server.url, dataDirectory: config.dataDirectory }, 'Server started');
  logger.info({ signal: await signal }, 'Server stopping');
  await server.stop();
} catch (error) {
  logger.fatal(error);
  // A failed start can leave timers and worker threads that would keep the process alive.
  process.exit(1);
}
