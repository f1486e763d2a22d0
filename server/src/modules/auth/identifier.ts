import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { ProblemError } from '../../http/problem.js';

export interface Identifier {
  kind: 'phone' | 'email';
  /** An E.164 phone number or a lower-case e-mail address. */
  value: string;
}

/** Maps every spelling of a phone number or e-mail address to one value. */
export function parseIdentifier(input: string, region?: string | null): Identifier {
  // NFKC converts full-width characters. Text pasted from a contacts app has invisible direction marks.
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  return text.includes('@') ? parseEmail(text) : parsePhone(text, region);
}

function parseEmail(text: string): Identifier {
  const value = text.toLowerCase().replaceAll('。', '.');
  if (!z.regexes.html5Email.test(value) || !/@.+\./.test(value)) {
    throw new ProblemError('invalid_email', `identifier "${text}" is not an e-mail address`);
  }
  return { kind: 'email', value };
}

function parsePhone(text: string, region: string | null | undefined): Identifier {
  // The parser requires the plus sign first, and `(+86) 138…` is a common spelling.
  const number = text.replace(/^\(\s*\+/, '+(');
  const defaultCountry = region && isSupportedCountry(region) ? region : undefined;
  const phoneNumber = parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  if (!phoneNumber?.isValid() || phoneNumber.ext) {
    throw new ProblemError(
      'invalid_phone',
      `identifier "${text}" is not a valid phone number (region: ${region ?? 'none'})`,
    );
  }
  return { kind: 'phone', value: phoneNumber.number };
}
