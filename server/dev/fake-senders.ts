import type { MailSender, SmsMessage, SmsSender } from '../src/adapters/senders.js';
import type { Clock } from '../src/time/clock.js';
import { toIsoTime } from '../src/time/iso-time.js';
import type { SentMessage } from './control/schemas.js';

const MAX_MESSAGE_COUNT = 200;

/** Senders that deliver nothing and keep the latest messages, newest first. */
export function createFakeSenders(clock: Clock, onMessage: (message: SentMessage) => void) {
  const sentMessages: SentMessage[] = [];

  const createSender = (channel: SentMessage['channel']): MailSender & SmsSender => ({
    send({ to, text }: SmsMessage) {
      const code = /(?<!\d)\d{6}(?!\d)/.exec(text)?.[0] ?? null;
      const message = { channel, to, text, code, sentAt: toIsoTime(clock.now()) };
      sentMessages.unshift(message);
      sentMessages.splice(MAX_MESSAGE_COUNT);
      onMessage(message);
      return Promise.resolve();
    },
  });

  return { sentMessages, mailSender: createSender('mail'), smsSender: createSender('sms') };
}
