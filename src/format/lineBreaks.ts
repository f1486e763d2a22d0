const NO_BREAK_SPACE = '\u00a0';

// Symbols and words that follow a number as its unit, in English and Chinese.
const SPACE_BEFORE_UNIT =
  /(\d) (?=(?:[kMG]Wh?|MPa|mm|km|m|s|min|h|days?)\b|MΩ|°C|%|秒|分钟|小时|天)/g;

/** Keeps a number on one line with its unit, and a `·` separator off the start of a line. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`)
    .replace(/ ·/g, `${NO_BREAK_SPACE}·`);
}
