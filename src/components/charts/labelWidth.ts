import { typography } from '../../theme/tokens';

/** Advance widths as a fraction of the font size: CJK glyphs, then Poppins's wide and narrow ones. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u2e80-\uffef]/, width: 1 },
  { pattern: /[mwMW%]/, width: 1.05 },
  { pattern: /[\s.,:·ijlI]/, width: 0.3 },
  { pattern: /[1frt°³]/, width: 0.45 },
];
const DEFAULT_CHARACTER_WIDTH = 0.65;

const getCharacterWidth = (character: string) =>
  CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? DEFAULT_CHARACTER_WIDTH;

/** The width of a `ChartLabel` in points. SVG text cannot be measured before it is drawn. */
export function estimateLabelWidth(label: string): number {
  const relativeWidth = [...label].reduce(
    (sum, character) => sum + getCharacterWidth(character),
    0,
  );
  return relativeWidth * typography.label.fontSize;
}
