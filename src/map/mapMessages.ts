export interface MapColors {
  water: string;
  land: string;
  label: string;
  pin: string;
}

/** Sent to the map page as JSON, after its `ready`. */
export type MapCommand =
  { type: 'colors.set'; colors: MapColors } | { type: 'pin.set'; lat: number; lon: number };

/** Received from the map page as JSON. */
export type MapEvent = { type: 'ready' } | { type: 'pin.moved'; lat: number; lon: number };
