export interface Position {
  lat: number;
  lon: number;
  accuracyM: number;
}

/** `unavailable` covers disabled location services and a timeout without a fix. */
export type LocationResult =
  { status: 'located'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Requests foreground permission if needed, then reads one position. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}

export const LOCATION_TIMEOUT_MS = 20_000;
export const LOCATION_MAXIMUM_AGE_MS = 10_000;
