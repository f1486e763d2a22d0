import { randomInt } from 'node:crypto';

/** Crockford's base 32, which omits the letters that are misread as digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;

/** 100 random bits, as `XXXXX-XXXXX-XXXXX-XXXXX`. */
export function generateOrganizationCode(): string {
  const characters = Array.from(
    { length: CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  );
  return insertHyphens(characters.join(''));
}

/** Converts a typed or pasted code to its stored form. */
export function normalizeOrganizationCode(input: string): string {
  const characters = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return insertHyphens(characters);
}

function insertHyphens(characters: string): string {
  return characters.replace(/(.{5})(?=.)/g, '$1-');
}
