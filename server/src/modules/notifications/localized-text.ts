import type { Language } from '../auth/tables.js';

export type LocalizedText = Record<Language, string>;

const segmenter = new Intl.Segmenter();

/** Cuts between the characters that a reader sees, and marks the cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, segmenter.segment(text).containing(maxLength - 1)?.index)}…`;
}
