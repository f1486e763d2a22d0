export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SmsMessage {
  /** An E.164 phone number. */
  to: string;
  text: string;
}

/** `send` rejects when the provider does not accept the message. */
export interface MailSender {
  send(message: MailMessage): Promise<void>;
}

/** `send` rejects when the provider does not accept the message. */
export interface SmsSender {
  send(message: SmsMessage): Promise<void>;
}
