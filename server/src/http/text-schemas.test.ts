import { expect, test } from 'vitest';
import { createNameSchema } from './text-schemas.js';

test.each(['', ' ', '\u200b', '\u3164 \u2060'])('the invisible name %j is refused', name => {
  expect(createNameSchema(40).safeParse(name).success).toBe(false);
});

test('a name may contain the invisible joiners of an emoji', () => {
  expect(createNameSchema(1).parse('👩‍🔧')).toBe('👩‍🔧');
});
