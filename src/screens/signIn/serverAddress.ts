/** Returns the base URL for a typed address, or null. An address without a scheme uses HTTPS. */
export function parseServerAddress(input: string): string | null {
  const text = input.normalize('NFKC').replace(/。/g, '.').trim();
  const [, scheme = 'https', host, path = ''] =
    /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/i.exec(text) ?? [];
  if (host === undefined) return null;
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
}
