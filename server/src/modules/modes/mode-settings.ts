import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/database.js';
import { createFieldProblem, ProblemError } from '../../http/problem.js';
import { authorizeStation } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { createCommand, getOnlineStation } from '../commands/create-command.js';
import type { LiveStation } from '../live/live-station.js';
import { createLiveStation } from '../live/live-values.js';
import { areLevelSettingsValid } from '../stations/level-settings.js';
import type { Station } from '../stations/schemas.js';
import { getStation } from '../stations/station-queries.js';
import { type StationRow, stations } from '../stations/tables.js';
import { type ControllerConfiguration, recordUserChange } from './control/controller-state.js';
import { observeFrame, stepController } from './control/controller.js';
import type { Plan } from './control/planner.js';
import type { Plant } from './control/plant.js';
import { getStoragePowerKw } from './control/storage-rules.js';
import { LEVEL_STALE_AFTER_MS } from './control/unit-outputs.js';
import { loadConfiguration, loadController } from './controller-store.js';
import type { ModePreview, ModeRequest } from './schemas.js';

export function setMode(
  context: ServerContext,
  user: User,
  stationId: string,
  request: ModeRequest,
): Station {
  const { database, domainEvents } = context;
  const station = authorizeStation(context, user, stationId, 'control');
  const { mode, targetKw, unitPriority, levelSettings } = applyRequest(context, station, request);
  runTransaction(database, () => {
    database
      .update(stations)
      .set({ mode, targetKw, unitPriority, levelSettings })
      .where(eq(stations.id, stationId))
      .run();
    createCommand(context, {
      id: randomUUID(),
      stationId,
      origin: 'user',
      userId: user.id,
      action: 'set_mode',
      mode,
    });
  });
  domainEvents.emit('station.changed', { stationId });
  domainEvents.emit('mode.changed', { stationId });
  return getStation(context, user, stationId);
}

/** Runs one step of a copy of the station's controller, on the current values. */
export function previewMode(
  context: ServerContext,
  user: User,
  stationId: string,
  request: ModeRequest,
): ModePreview {
  const station = authorizeStation(context, user, stationId, 'control');
  const controller = loadController(context, applyRequest(context, station, request));
  const live = context.liveStations.get(stationId) ?? createLiveStation(stationId);
  const now = context.clock.now();
  recordUserChange(controller);
  observeFrame(controller, live, now);
  const { plant, plan } = stepController(controller, live, now);
  const { mode, targetKw } = controller.configuration.settings;

  const units = listUnitOutcomes(plant, plan);
  const outputKw = units.reduce((sum, unit) => sum + (unit.outputKw ?? 0), 0);
  const storageKw =
    mode === 'storage_priority' ? getStoragePowerKw(plant.storage, outputKw, targetKw) : null;
  return { status: plan.status, units, storageKw };
}

function listUnitOutcomes({ units }: Plant, { outputsKw }: Plan): ModePreview['units'] {
  return units.map(({ id, state, kw }) => {
    const outputKw = outputsKw.get(id);
    if (outputKw === undefined) {
      return { id, outcome: 'unchanged', outputKw: state === 'offline' ? null : kw };
    }
    return { id, outcome: outputKw === null ? 'stop' : 'run', outputKw: outputKw ?? 0 };
  });
}

/** Returns the station as `request` would leave it, or throws why it cannot. */
function applyRequest(
  context: ServerContext,
  station: StationRow,
  { mode, targetKw, unitPriority = [], levelSettings }: ModeRequest,
): StationRow {
  const unknownId = unitPriority.find(id => !station.unitPriority.includes(id));
  if (unknownId !== undefined) {
    throw createFieldProblem('unitPriority', `The station has no unit with id "${unknownId}"`);
  }
  if (levelSettings && !areLevelSettingsValid(levelSettings, station)) {
    throw createFieldProblem(
      'levelSettings',
      `Expected ${station.levelMin} <= stopLevelM < startLevelM <= fullLevelM <= ${station.levelMax}`,
    );
  }
  const changedStation = {
    ...station,
    mode,
    targetKw: targetKw ?? station.targetKw,
    unitPriority: [...new Set([...unitPriority, ...station.unitPriority])],
    levelSettings: levelSettings === undefined ? station.levelSettings : levelSettings,
  };
  // The return to `manual` is never refused, so that an offline station does not resume a mode.
  if (mode === 'manual') return changedStation;

  const configuration = loadConfiguration(context.database, changedStation);
  if (mode === 'storage_priority' && !configuration.storage) {
    throw new ProblemError('mode_needs_storage', `Mode "${mode}" needs a storage system`);
  }
  const { liveStation } = getOnlineStation(context, station.id);
  if (mode !== 'auto_level') assertTargetValid(changedStation, configuration, liveStation);
  const levelAgeMs = context.clock.now() - (liveStation.levelUpdatedAt ?? -Infinity);
  if (mode !== 'coordinated' && levelAgeMs > LEVEL_STALE_AFTER_MS) {
    throw new ProblemError('mode_needs_level_sensor', `Mode "${mode}" needs a current levelM`);
  }
  return changedStation;
}

function assertTargetValid(
  { mode, targetKw }: StationRow,
  { units }: ControllerConfiguration,
  live: LiveStation,
): void {
  if (targetKw === null) throw createFieldProblem('targetKw', `Mode "${mode}" needs targetKw`);
  const maxTargetKw = units
    .filter(({ id }) => live.units.find(unit => unit.id === id)?.state !== 'fault')
    .reduce((sum, unit) => sum + unit.ratedKw, 0);
  if (targetKw <= maxTargetKw) return;
  throw new ProblemError(
    'target_above_maximum',
    `targetKw ${targetKw} exceeds ${maxTargetKw}, the rated power of the units that are not in fault`,
    { maxTargetKw },
  );
}
