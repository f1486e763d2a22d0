const FULL_WIDTH_OFFSET = 0xfee0;

// English and Chinese both group with a comma, so the ambiguous `1,250` is 1250 in both.
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const UNGROUPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Converts the full-width characters that Chinese keyboards produce to ASCII. */
export function convertToHalfWidth(text: string): string {
  return text
    .replace(/[！-～]/g, character =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/。/g, '.')
    .replace(/−/g, '-');
}

/** Returns null when `text` is empty or not a number. */
export function parseNumberInput(text: string): number | null {
  const normalized = convertToHalfWidth(text).trim();
  if (GROUPED_NUMBER.test(normalized)) return Number(normalized.replace(/,/g, ''));
  if (UNGROUPED_NUMBER.test(normalized)) return Number(normalized.replace(',', '.'));
  return null;
}
