/** Removes the differences that the server ignores too: case, width, accents, apostrophes and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** True when `text` contains every word of `search`, ignoring case, accents and character width. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(search)
    .split(' ')
    .every(word => normalizedText.includes(word));
}
