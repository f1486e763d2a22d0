import type { WeatherRequest, WeatherSource } from '../modules/weather/weather-source.js';
import { SECOND_MS } from '../time/durations.js';
import { parseOpenMeteoReply } from './open-meteo-reply.js';
import { extractUrlCredentials } from './url-credentials.js';

const MAX_REPLY_BYTES = 1024 * 1024;
/** The format's limit for `past_days`. */
const MAX_PAST_DAY_COUNT = 92;
const MIN_SECRET_LENGTH = 6;

/** `weatherUrl` is a forecast endpoint in the Open-Meteo format. No error contains its API key. */
export function createHttpWeatherSource(
  weatherUrl: string,
  timeoutMs = 10 * SECOND_MS,
): WeatherSource {
  const { url, headers } = extractUrlCredentials(weatherUrl);
  const secrets = [...url.searchParams.values()]
    .filter(value => value.length >= MIN_SECRET_LENGTH)
    .flatMap(value => [value, encodeURIComponent(value)]);
  const redactSecrets = (text: string) =>
    secrets.reduce((result, secret) => result.replaceAll(secret, '[redacted]'), text);

  async function fetchText(request: WeatherRequest, signal: AbortSignal) {
    // On Node 20, AbortSignal.any lets an AbortSignal.timeout be collected before it fires.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(() => controller.abort(`timeout after ${timeoutMs} ms`), timeoutMs);
    signal.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(buildUrl(url, request), { headers, signal: controller.signal });
      return { status: response.status, text: await readBoundedText(response) };
    } catch (error) {
      // eslint-disable-next-line preserve-caught-error -- The cause can hold the address with its key.
      throw new Error(`The weather request failed: ${redactSecrets(describeFailure(error))}`);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async fetchReport(request, signal) {
      const { status, text } = await fetchText(request, signal);
      if (status === 200) return parseOpenMeteoReply(parseJson(text));
      const reason = redactSecrets(text).slice(0, 200);
      throw new Error(`The weather service answered with status ${status}: ${reason}`);
    },
  };
}

function buildUrl(endpoint: URL, request: WeatherRequest): URL {
  const url = new URL(endpoint);
  const parameters = {
    latitude: request.lat,
    longitude: request.lon,
    timezone: request.timeZone,
    forecast_days: request.forecastDayCount,
    past_days: Math.min(request.pastDayCount, MAX_PAST_DAY_COUNT),
    current: 'temperature_2m,precipitation,weather_code',
    daily:
      'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum,precipitation_probability_max',
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  return url;
}

async function readBoundedText(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) throw new Error(`the reply exceeds ${MAX_REPLY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? error.cause.message || error.message : error.message;
}

/** The parser's own message quotes the reply, which can repeat the key. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Error('The weather reply is not JSON');
  }
}
