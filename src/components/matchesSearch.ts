import { normalizeSearchText } from '../format/searchText';

/** True when `text` contains every word of `search`, ignoring case, accents and character width. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(' ')
    .every(word => normalizedText.includes(word));
}
