export const CODE_LENGTH = 6;

/** Accepts typed digits, full-width digits, "123 456" and a whole pasted message. */
export function extractCodeDigits(input: string): string {
  const text = input.normalize('NFKC');
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
