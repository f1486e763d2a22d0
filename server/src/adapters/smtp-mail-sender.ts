import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../time/durations.js';
import type { MailSender } from './senders.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailSender({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
