import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../time/durations.js';
import type { MailSender } from './senders.js';

export function createSmtpMailSender(
  { url, from }: { url: string; from: string },
  timeoutMs = 10 * SECOND_MS,
): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch(throwWithoutReply);
    },
  };
}

/** A refusal can quote the message with its sign-in code, so only its status is kept for the log. */
function throwWithoutReply(error: Error & { responseCode?: number; command?: string }): never {
  if (error.responseCode === undefined) throw error;
  throw new Error(`The SMTP server answered ${error.command} with status ${error.responseCode}`);
}
