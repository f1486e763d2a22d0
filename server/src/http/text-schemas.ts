import { z } from '@hono/zod-openapi';
import { isValidTimeZone, normalizeTimeZone } from '../time/time-zones.js';

const MAX_CODE_UNITS_PER_CHARACTER = 16;
const MAX_NOTE_LENGTH = 4000;

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const segmenter = new Intl.Segmenter();

/** One line of text. Its length is counted in the characters that a reader sees, not UTF-16 units. */
export function createNameSchema(maxLength: number) {
  const lengthError = `Must have 1 to ${maxLength} characters`;
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, { error: lengthError, abort: true })
    .refine(
      name => VISIBLE_CHARACTER.test(name) && [...segmenter.segment(name)].length <= maxLength,
      lengthError,
    )
    .refine(name => !/\p{Cc}/u.test(name), 'Must not contain control characters')
    .describe(`1 to ${maxLength} characters.`);
}

/** Plain text of any number of lines, which may be empty. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(/\r\n?/g, '\n'))
    .trim()
    .refine(text => isWithinLength(text, maxLength), `Must have at most ${maxLength} characters`)
    .describe(`At most ${maxLength} characters.`);
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).refine(text => text !== '', 'Must not be empty');
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const requiredNoteSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);

/** Lower-cased, because it can name a file and iOS writes UUIDs in upper case. */
export const clientIdSchema = z.uuid().toLowerCase();

/** Parses to `HH:mm`. */
export const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3]):[0-5]\d$/, 'Must be a time from 00:00 to 23:59')
  .overwrite(time => time.padStart(5, '0'));

function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  if (text.length > maxLength * MAX_CODE_UNITS_PER_CHARACTER) return false;
  const characters = segmenter.segment(text)[Symbol.iterator]();
  for (let count = 0; count <= maxLength; count++) {
    if (characters.next().done) return true;
  }
  return false;
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(100)
  .refine(isValidTimeZone, {
    error: 'Must be an IANA time zone, such as Asia/Shanghai',
    abort: true,
  })
  .overwrite(normalizeTimeZone);
