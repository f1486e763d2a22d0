import { z } from '@hono/zod-openapi';
import { isValidTimeZone } from '../time/time-zones.js';

const MAX_CODE_UNITS_PER_CHARACTER = 16;
const MAX_NOTE_LENGTH = 4000;

const segmenter = new Intl.Segmenter();

/** One line of text. Its length is counted in the characters that a reader sees, not UTF-16 units. */
export function createNameSchema(maxLength: number) {
  const lengthError = `Must have 1 to ${maxLength} characters`;
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength * MAX_CODE_UNITS_PER_CHARACTER, { error: lengthError, abort: true })
    .refine(name => name !== '' && [...segmenter.segment(name)].length <= maxLength, lengthError)
    .refine(name => !/\p{Cc}/u.test(name), 'Must not contain control characters')
    .describe(`1 to ${maxLength} characters.`);
}

/** Plain text of any number of lines, which may be empty. */
export const noteSchema = z
  .string()
  .overwrite(text => text.replace(/\r\n?/g, '\n'))
  .trim()
  .refine(isWithinNoteLimit, `Must have at most ${MAX_NOTE_LENGTH} characters`)
  .describe(`At most ${MAX_NOTE_LENGTH} characters.`);

function isWithinNoteLimit(text: string): boolean {
  if (text.length <= MAX_NOTE_LENGTH) return true;
  if (text.length > MAX_NOTE_LENGTH * MAX_CODE_UNITS_PER_CHARACTER) return false;
  const characters = segmenter.segment(text)[Symbol.iterator]();
  for (let count = 0; count <= MAX_NOTE_LENGTH; count++) {
    if (characters.next().done) return true;
  }
  return false;
}

export const timeZoneSchema = z
  .string()
  .trim()
  .max(100)
  .refine(isValidTimeZone, 'Must be an IANA time zone, such as Asia/Shanghai');
