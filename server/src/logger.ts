import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';
import type { Clock } from './time/clock.js';
import { SECOND_MS } from './time/durations.js';

export const REPEAT_WINDOW_MS = 10 * SECOND_MS;
export const MAX_REPEATS_PER_WINDOW = 20;
const MAX_UNWRITTEN_BYTES = 1024 * 1024;

interface RepeatWindow {
  endsAt: number;
  entryCount: number;
}

/** Limits the entries per message, because one fault can fail the same way for every station. */
export function createLogger(clock: Clock, output = openStandardOutput()): Logger {
  const windowsByMessage = new Map<string, RepeatWindow>();
  return pino(
    {
      serializers: { err: serializeError },
      hooks: {
        logMethod(args, writeEntry) {
          const message = args.find(argument => typeof argument === 'string') ?? '';
          let window = windowsByMessage.get(message);
          if (!window || clock.now() >= window.endsAt) {
            const suppressedCount = (window?.entryCount ?? 0) - MAX_REPEATS_PER_WINDOW;
            if (suppressedCount > 0) {
              writeEntry.call(this, { suppressedCount, message }, 'Log entries suppressed');
            }
            window = { endsAt: clock.now() + REPEAT_WINDOW_MS, entryCount: 0 };
            windowsByMessage.set(message, window);
          }
          if (++window.entryCount <= MAX_REPEATS_PER_WINDOW) writeEntry.apply(this, args);
        },
      },
    },
    output,
  );
}

/** Drops the other properties, in which libraries attach URLs, requests and replies. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code: code as unknown };
}

function openStandardOutput(): DestinationStream {
  const output = pino.destination({ sync: true, maxLength: MAX_UNWRITTEN_BYTES });
  // Without a listener, a log file on a full disk would end the process.
  return output.on('error', () => {});
}
