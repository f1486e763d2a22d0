import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { type StationRow, stations } from '../../src/modules/stations/tables.js';

const MODES_BY_SERIAL: Record<string, Pick<StationRow, 'mode' | 'targetKw'>> = {
  DEMO00000002: { mode: 'auto_level', targetKw: null },
  DEMO00000003: { mode: 'storage_priority', targetKw: 150 },
};

/** Writes the row, because `setMode` refuses a station that has not reported a level yet. */
export function seedDemoMode({ database }: ServerContext, serial: string): void {
  const settings = MODES_BY_SERIAL[serial];
  if (!settings) return;
  database.update(stations).set(settings).where(eq(stations.gatewaySerial, serial)).run();
}
