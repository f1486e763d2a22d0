import { SECOND_MS } from '../time/durations.js';
import type { SmsSender } from './senders.js';
import { extractUrlCredentials } from './url-credentials.js';

export function createWebhookSmsSender(webhookUrl: string, timeoutMs = 10 * SECOND_MS): SmsSender {
  const { url, headers } = extractUrlCredentials(webhookUrl);
  headers.set('Content-Type', 'application/json');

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
