export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511;

/** Web Mercator, scaled so that the world spans 0 to 1 on both axes. */
export function projectPosition([lon = 0, lat = 0]: number[]): [x: number, y: number] {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return [(lon + 180) / 360, 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)];
}

/** Shifts longitudes by whole turns, so that a line across the antimeridian has no jump. */
export function unwrapLongitudes(positions: number[][]): number[][] {
  let previousLon = positions[0]?.[0] ?? 0;
  return positions.map(([lon = 0, lat = 0]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}
