import type { ServerContext } from '../../src/context.js';
import { findStationBySerial } from '../fleet/fleet.js';
import type { RunningPlant } from '../fleet/running-plant.js';
import type { WeatherFixture } from '../weather/weather-fixture.js';
import type { PlantSummary } from './schemas.js';

export function summarizePlant(
  context: ServerContext,
  { record, plant }: RunningPlant,
  weather: WeatherFixture,
): PlantSummary {
  const { serial, design, state, switches } = record;
  const station = findStationBySerial(context, serial);
  return {
    serial,
    stationId: station?.id ?? null,
    stationName: station?.name ?? null,
    connected: context.gatewayConnections.get(serial) !== undefined,
    pairingOpen: context.gatewayConnections.getPairable(serial) !== undefined,
    commandResponse: switches.commandResponse,
    linkUp: switches.linkUp,
    inflowM3s: plant.getEnvironment().inflowM3s,
    inflowFixed: switches.inflowM3s !== null,
    weather: weather.getSwitch(context, station?.id ?? null),
    levelM: state.levelM,
    levelMin: design.levelMin,
    levelMax: design.levelMax,
    socPct: state.storage?.socPct ?? null,
    units: state.units.map(({ declaration: { key, name, ratedKw }, ...unit }) => ({
      key,
      name,
      ratedKw,
      state: unit.state,
      kw: unit.kw,
      meterKwh: unit.meterKwh,
      switches: plant.getUnitSwitches(key),
    })),
  };
}
