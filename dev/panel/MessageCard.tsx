import type { SentMessage } from '../../server/dev/control/schemas';
import { CopyButton } from './CopyButton';

const VISIBLE_MESSAGE_COUNT = 5;

export function MessageCard({ messages }: { messages: SentMessage[] }) {
  return (
    <section>
      <h2>Sent codes and messages</h2>
      {messages.length === 0 && <p>Request a sign-in code in the app and it appears here.</p>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
        <div className="row" key={`${message.sentAt} ${message.to} ${message.text}`}>
          <div>
            {message.to}
            <small>
              {message.channel === 'sms' ? 'SMS' : 'E-mail'} ·{' '}
              {new Date(message.sentAt).toLocaleTimeString()}
            </small>
            {message.code === null && <small>{message.text}</small>}
          </div>
          {message.code !== null && <CopyButton value={message.code} />}
        </div>
      ))}
    </section>
  );
}
