import type { AccessFixture } from './access-fixture.js';
import type { RouteRequest } from './expectation-types.js';

/** `route` is a method and a path template, as in `GET /stations/{id}`. */
export async function sendRequest(
  { server }: AccessFixture,
  route: string,
  request: RouteRequest,
  token?: string,
) {
  const [method, template = ''] = route.split(' ');
  const path = template.replace(/\{\w+\}/, request.id ?? '');
  const { body } = request;
  const isImage = body instanceof Uint8Array;
  const response = await fetch(
    `${server.url}${path}?${new URLSearchParams(request.query).toString()}`,
    {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': isImage ? 'image/jpeg' : 'application/json' }),
      },
      body: isImage ? body : JSON.stringify(body),
    },
  );
  return { status: response.status, text: await response.text() };
}
