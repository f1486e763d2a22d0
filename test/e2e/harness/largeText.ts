import type { Page } from '@playwright/test';
import { MAX_FONT_SCALE, typography } from '../../../src/theme/tokens';

const createRule = (property: string, size: number) =>
  `[style*='${property}: ${size}px']:not([style*='FontAwesome'], svg *) {
    ${property}: ${size * MAX_FONT_SCALE}px !important;
  }`;

/** react-native-web ignores the system font scale. As on a phone, icons and SVG text keep their size. */
const LARGE_TEXT_CSS = Object.values(typography)
  .flatMap(({ fontSize, lineHeight }) => [
    createRule('font-size', fontSize),
    createRule('line-height', lineHeight),
  ])
  // Inputs take their font size from a generated class.
  .concat(`:is(input, textarea):not([style*='font-size']) { zoom: ${MAX_FONT_SCALE}; }`)
  .join('\n');

/** Scales text by `MAX_FONT_SCALE`. Returns a function that undoes it. */
export async function enableLargeText(page: Page) {
  // Scroll anchoring would leave the page at another offset afterwards.
  await page.addStyleTag({ content: '* { overflow-anchor: none; }' });
  const styleElement = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  return () => styleElement.evaluate(element => element.parentNode?.removeChild(element));
}
