import { createLogger } from '../../src/logger.js';
import { createFakeClock } from '../fake-clock.js';

/** The production logger, writing to an array. */
export function createRecordingLogger() {
  const entries: { msg: string }[] = [];
  const logger = createLogger(createFakeClock(), {
    write: line => void entries.push(JSON.parse(line) as { msg: string }),
  });
  const countEntries = (message: string) => entries.filter(({ msg }) => msg === message).length;
  return { logger, entries, countEntries };
}
