interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed for a JSON response, otherwise the text. */
  body: Body;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** `getBaseUrl` is called for each request, because a restarted server has a new port. */
export function createApiClient(getBaseUrl: () => string, headers: Record<string, string> = {}) {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const response = await fetch(getBaseUrl() + path, {
      method,
      headers: body === undefined ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (await (isJson ? response.json() : response.text())) as Body,
    };
  }

  return {
    get: <Body>(path: string) => sendRequest<Body>('GET', path),
    post: <Body>(path: string, body?: unknown) => sendRequest<Body>('POST', path, body),
    put: <Body>(path: string, body?: unknown) => sendRequest<Body>('PUT', path, body),
    patch: <Body>(path: string, body?: unknown) => sendRequest<Body>('PATCH', path, body),
    delete: <Body>(path: string, body?: unknown) => sendRequest<Body>('DELETE', path, body),
  };
}
