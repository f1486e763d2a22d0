import { expect, test } from 'vitest';
import { createFakeClock } from '../test/fake-clock.js';
import { createLogger, MAX_REPEATS_PER_WINDOW, REPEAT_WINDOW_MS } from './logger.js';

function setUpLogger() {
  const clock = createFakeClock();
  const entries = [];
  const logger = createLogger(clock, { write: line => entries.push(JSON.parse(line)) });
  return { clock, entries, logger };
}

test("an error's attached input is not logged", () => {
  const { logger, entries } = setUpLogger();
  const error = new Error('Invalid URL', { cause: new Error('Missing host') });

  logger.error({ err: Object.assign(error, { code: 'EURL', input: '?key=abc123' }) }, 'Failed');

  expect(entries[0].err).toMatchObject({ message: 'Invalid URL: Missing host', code: 'EURL' });
  expect(JSON.stringify(entries)).not.toContain('abc123');
});

test('a repeated message is limited and counted, and hides no other message', () => {
  const { logger, entries, clock } = setUpLogger();

  for (let index = 0; index < 1000; index++) logger.error({ index }, 'Commit failed');
  logger.info('Server stopping');
  clock.advance(REPEAT_WINDOW_MS);
  logger.error('Commit failed');

  expect(entries.slice(MAX_REPEATS_PER_WINDOW)).toMatchObject([
    { msg: 'Server stopping' },
    { message: 'Commit failed', suppressedCount: 1000 - MAX_REPEATS_PER_WINDOW },
    { msg: 'Commit failed' },
  ]);
});
