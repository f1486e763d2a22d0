import { SECOND_MS } from '../time/durations.js';
import type { SmsSender } from './senders.js';

export function createWebhookSmsSender(webhookUrl: string, timeoutMs = 10 * SECOND_MS): SmsSender {
  const url = new URL(webhookUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  // fetch refuses a URL that has credentials, so they move to a header.
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = '';
    url.password = '';
  }

  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: JSON.stringify({ to, text }),
        // A followed 301 or 302 becomes a GET, which would report success and send nothing.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS webhook answered with status ${response.status}`);
    },
  };
}
