import fc from 'fast-check';

const EDGE_NUMBERS = [0, -1, 0.5, 1e-320, 101, 2 ** 31, 2 ** 53, 8.64e15, -8.64e15, 1e308, -1e308];
const EDGE_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    '__proto__',
    "'; drop table users; --",
    '../..',
    '😀'.repeat(41),
    'a'.repeat(5000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2026-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '24:00',
    '+05:45',
  ],
  '00000000-0000-4000-8000-000000000000',
];

/** Mostly the values that lie just outside, or barely inside, what a schema allows. */
export const corruptValueArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS),
  { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 2 },
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], [[]], ['a', 'a']),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path of every member of `value`, at any depth. */
export function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, member]) => [
    [key],
    ...listPaths(member).map(path => [key, ...path]),
  ]);
}

export function replaceMember(
  value: unknown,
  [key, ...rest]: string[],
  replacement: unknown,
): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceMember(copy[key], rest, replacement);
  return copy;
}
