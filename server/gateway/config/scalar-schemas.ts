// The YAML is read with the failsafe schema, so every scalar arrives as a string. A serial such as
// 12E345678901 therefore stays text, and each key decides how its value is parsed.
import { z } from 'zod';

const NUMBER_PATTERN = /^([+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?|0x[\da-f]+)$/i;

export function defineNumber(constraints: z.ZodNumber = z.number()) {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(NUMBER_PATTERN, 'Expected a number such as 500, 0.1 or 0x1F, with no comma or unit')
    .transform(Number)
    .pipe(constraints);
}

export function defineInteger(min: number, max: number) {
  const error = `Expected a whole number from ${min} to ${max}`;
  return defineNumber(z.number({ error }).int({ error }).min(min, { error }).max(max, { error }));
}

export function defineText(maxLength: number) {
  return z.string().trim().min(1, 'Expected a value').max(maxLength);
}

/** Returns the spelling in `keywords` of a keyword typed in another case or at full width. */
export function normalizeKeyword(value: unknown, keywords: readonly string[]): unknown {
  if (typeof value !== 'string') return value;
  const lowerCase = value.normalize('NFKC').toLowerCase();
  return keywords.find(keyword => keyword.toLowerCase() === lowerCase) ?? value;
}

export function defineKeyword<const Keyword extends string>(keywords: readonly Keyword[]) {
  return z.preprocess(value => normalizeKeyword(value, keywords), z.enum(keywords));
}

export const identifierSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'Expected up to 64 letters (A-Z), digits, "_" or "-"');

/** A mapping from whole numbers, written in decimal or hexadecimal, to `valueSchema`. */
export function defineCodeTable<Value>(valueSchema: z.ZodType<Value>) {
  return z.record(z.string(), valueSchema).transform((record, context) => {
    const table = new Map<number, Value>();
    for (const [key, value] of Object.entries(record)) {
      const code = defineNumber(z.number().int()).safeParse(key).data;
      if (code === undefined || table.has(code)) {
        const message = 'Expected a whole number that this table lists once';
        context.addIssue({ code: 'custom', path: [key], message });
      } else {
        table.set(code, value);
      }
    }
    return table;
  });
}
