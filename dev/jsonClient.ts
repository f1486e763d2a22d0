/** A JSON client that rejects on a status other than 2xx. */
export function createJsonClient(baseUrl: string, token?: string) {
  async function sendRequest<Result>(method: string, path: string, body?: unknown) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  return {
    get: <Result>(path: string) => sendRequest<Result>('GET', path),
    post: <Result>(path: string, body?: unknown) => sendRequest<Result>('POST', path, body),
    put: <Result>(path: string, body: unknown) => sendRequest<Result>('PUT', path, body),
    patch: <Result>(path: string, body: unknown) => sendRequest<Result>('PATCH', path, body),
    delete: <Result>(path: string) => sendRequest<Result>('DELETE', path),
  };
}

export type JsonClient = ReturnType<typeof createJsonClient>;
