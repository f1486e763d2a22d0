/** fetch refuses a URL that has credentials, so they move to a Basic authorization header. */
export function extractUrlCredentials(address: string): { url: URL; headers: Headers } {
  const url = new URL(address);
  const headers = new Headers();
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = '';
    url.password = '';
  }
  return { url, headers };
}
