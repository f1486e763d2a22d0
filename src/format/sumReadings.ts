/** The sum of the readings that exist, or null when none does: a missing value is never 0. */
export function sumReadings(readings: readonly (number | null)[]): number | null {
  return readings.reduce<number | null>(
    (sum, reading) => (reading === null ? sum : (sum ?? 0) + reading),
    null,
  );
}
