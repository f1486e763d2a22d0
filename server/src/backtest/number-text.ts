export type DecimalSeparator = '.' | ',';

const PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(?=\.?\d)([1-9]\d{0,2}([, ']\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)([1-9]\d{0,2}([. ']\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};

/** Returns null when `text` is no number with this decimal separator. Thousands may be grouped. */
export function parseNumber(text: string, separator: DecimalSeparator): number | null {
  if (!PATTERNS[separator].test(text)) return null;
  const ungrouped = text.replace(separator === '.' ? /[, ']/g : /[. ']/g, '');
  return Number(ungrouped.replace(',', '.'));
}
