function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `search`, ignoring case, accents and character width. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
