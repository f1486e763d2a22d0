import type { ServerContext } from '../../context.js';
import { getLiveValues } from '../stations/live-values.js';
import type { ServerMessage } from './messages.js';

/** Returns undefined for a station that does not exist. */
export function createUnitUpdate(
  context: ServerContext,
  stationId: string,
): ServerMessage | undefined {
  const liveStation = context.liveStations.get(stationId);
  return liveStation && { type: 'unit.update', stationId, ...getLiveValues(context, liveStation) };
}
