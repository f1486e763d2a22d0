import type { ServerContext } from '../../context.js';
import type { User } from '../auth/tables.js';

interface EscalationChannel {
  kind: 'sms' | 'email';
  send(message: { subject: string; text: string }): Promise<void>;
}

/** Returns undefined when the server has no sender for the user's phone number or address. */
export function findEscalationChannel(
  { smsSender, mailSender }: ServerContext,
  { phone, email }: User,
): EscalationChannel | undefined {
  if (phone !== null && smsSender) {
    return { kind: 'sms', send: ({ text }) => smsSender.send({ to: phone, text }) };
  }
  if (email !== null && mailSender) {
    return { kind: 'email', send: message => mailSender.send({ to: email, ...message }) };
  }
  return undefined;
}
