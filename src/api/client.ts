import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import { endSession, useAuthenticationStore } from '../store/authentication';
import { usePreferencesStore } from '../store/preferences';
import type { Method, PathWith, RequestArguments, ResponseBody } from './operationTypes';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;
const BYTE_ORDER_MARK = '\uFEFF';

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(parameters[name])));
}

async function sendRequest(
  method: Method,
  template: string,
  options: UntypedOptions = {},
  overrides?: AxiosRequestConfig,
) {
  const { session } = useAuthenticationStore.getState();
  try {
    const response = await axios.request({
      method,
      // The address comes from the same object as the token, so no other server receives the token.
      baseURL: session?.serverUrl ?? usePreferencesStore.getState().serverUrl,
      headers: session ? { Authorization: `Bearer ${session.token}` } : {},
      url: expandPath(template, options.path),
      params: options.query,
      paramsSerializer: { indexes: null },
      data: options.body,
      signal: options.signal,
      timeout: REQUEST_TIMEOUT_MS,
      // A captive portal's HTML page with status 200 must fail instead of entering the cache.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
      ...overrides,
    });
    return response.data;
  } catch (error) {
    const isUnauthorized = isAxiosError(error) && error.response?.status === 401;
    // A late 401 for an earlier session must not end the current one.
    if (isUnauthorized && session && session === useAuthenticationStore.getState().session) {
      await endSession();
    }
    throw error;
  }
}

function createMethod<M extends Method>(method: M) {
  return <Path extends PathWith<M>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path][M]>
  ): Promise<ResponseBody<paths[Path][M]>> => sendRequest(method, path, options as UntypedOptions);
}

/** `body` comes from `PhotoService.createUploadBody`. The server detects the image format itself. */
export async function uploadFile(path: string, body: unknown, signal: AbortSignal): Promise<void> {
  await sendRequest(
    'put',
    path,
    { body, signal },
    {
      timeout: UPLOAD_TIMEOUT_MS,
      // The default transform would serialize React Native's `{ uri }` body as JSON.
      transformRequest: (data, headers) => {
        headers.setContentType('image/jpeg');
        return data;
      },
    },
  );
}

/** Resolves with the text and its byte-order mark, which spreadsheets need to recognize UTF-8. */
export async function fetchCsv(path: PathWith<'get'>, options: UntypedOptions): Promise<string> {
  const text: string = await sendRequest('get', path, options, {
    responseType: 'text',
    transformResponse(body: string, headers) {
      const contentType = String(headers['content-type']);
      if (contentType.startsWith('text/csv')) return body;
      if (contentType.includes('json')) return JSON.parse(body);
      // A captive portal's HTML page with status 200 must not be shared as the export.
      throw new AxiosError(`GET ${path} answered with Content-Type ${contentType}`);
    },
  });
  // Decoding the response may or may not have dropped the mark, depending on the platform.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

/** The REST API. Parameters, body and result are inferred from the generated schema. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
