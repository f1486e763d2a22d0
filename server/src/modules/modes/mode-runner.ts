import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context.js';
import { ProblemError } from '../../http/problem.js';
import { createCommand } from '../commands/create-command.js';
import type { Command } from '../commands/schemas.js';
import type { LiveStation } from '../live/live-station.js';
import { listUnits } from '../stations/equipment.js';
import { findStation } from '../stations/station-queries.js';
import { recordRefusal, trackCommand } from './control/command-tracking.js';
import { configureController, recordUserChange } from './control/controller-state.js';
import { observeFrame, stepController } from './control/controller.js';
import type { PlannedCommand } from './control/planner.js';
import {
  deleteController,
  listControlledStationIds,
  loadConfiguration,
  loadController,
  saveController,
  type StoredController,
} from './controller-store.js';
import { clearModeAlarms, reportCommandFailures, updateModeAlarms } from './mode-alarms.js';

/**
 * Drives the stations in automatic modes from their live frames. It has no timer, and a frame that
 * changes nothing uses no database. Register it after the exclusion watcher.
 */
export function registerModeRunner(context: ServerContext): void {
  const { database, domainEvents, clock, modeStatuses } = context;
  // Null until the station's first frame or command, so that a large fleet does not delay the start.
  const controllersByStationId = new Map<string, StoredController | null>(
    listControlledStationIds(database).map(id => [id, null]),
  );

  function getController(stationId: string): StoredController | undefined {
    const controller = controllersByStationId.get(stationId);
    if (controller !== null) return controller;
    const station = findStation(database, stationId);
    const loadedController = station && loadController(context, station);
    if (loadedController) controllersByStationId.set(stationId, loadedController);
    return loadedController;
  }

  function removeController({ stationId }: { stationId: string }): void {
    controllersByStationId.delete(stationId);
    modeStatuses.delete(stationId);
  }

  /** A controller outlives a switch to `manual` until the storage is back at 0. */
  function saveOrRemoveController(controller: StoredController): void {
    const { configuration, durable } = controller;
    if (configuration.settings.mode !== 'manual' || durable.storage.isActive) {
      return saveController(database, controller);
    }
    deleteController(database, controller.stationId);
    removeController(controller);
  }

  function handleFrame(live: LiveStation): void {
    const controller = getController(live.id);
    if (!controller) return;
    observeFrame(controller, live, clock.now());
    runController(context, controller, live);
    saveOrRemoveController(controller);
  }

  function handleStationChange({ stationId }: { stationId: string }): void {
    const station = findStation(database, stationId);
    if (!station) return;
    if (station.mode !== 'manual' && !controllersByStationId.has(stationId)) {
      controllersByStationId.set(stationId, null);
    }
    const controller = getController(stationId);
    if (!controller) return;
    configureController(controller, loadConfiguration(database, station));
    if (station.mode === 'manual') {
      clearModeAlarms(context, controller);
      modeStatuses.delete(stationId);
    }
    saveOrRemoveController(controller);
  }

  function handleModeChange({ stationId }: { stationId: string }): void {
    const controller = getController(stationId);
    const live = context.liveStations.get(stationId);
    if (!controller || !live) return;
    recordUserChange(controller);
    if (live.online) {
      if (controller.levelSamples.length === 0) observeFrame(controller, live, clock.now());
      runController(context, controller, live);
    }
    saveOrRemoveController(controller);
  }

  function handleCommandChange(command: Command): void {
    const controller = getController(command.stationId);
    if (!controller) return;
    const areRetriesExhausted = trackCommand(controller, command, clock.now());
    if (areRetriesExhausted) reportCommandFailures(context, command);
    saveOrRemoveController(controller);
  }

  domainEvents.on('telemetry.live', handleFrame);
  domainEvents.on('station.changed', handleStationChange);
  domainEvents.on('station.deleted', removeController);
  domainEvents.on('mode.changed', handleModeChange);
  domainEvents.on('command.changed', handleCommandChange);
  // A gateway sets the storage to 0 when it loses the link, and outputs may have changed meanwhile.
  domainEvents.on('gateway.connected', ({ stationId }) => {
    if (stationId !== null) controllersByStationId.get(stationId)?.setpointsKw.clear();
  });
}

function runController(context: ServerContext, controller: StoredController, live: LiveStation) {
  const { plant, plan } = stepController(controller, live, context.clock.now());
  if (plan.status) context.modeStatuses.set(live.id, plan.status);
  for (const command of plan.commands) {
    // The backfill may yet exclude the unit. A later frame plans the start again.
    if (command.action === 'start' && context.gatewayConnections.isBackfilling(live.id)) continue;
    try {
      sendCommand(context, live.id, command);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      recordRefusal(controller, command, context.clock.now());
    }
  }
  updateModeAlarms(context, controller, plant);
}

function sendCommand(context: ServerContext, stationId: string, command: PlannedCommand): void {
  const common = { id: randomUUID(), stationId, origin: 'mode', userId: null } as const;
  if (command.action === 'set_storage_power') {
    createCommand(context, { ...common, ...command });
    return;
  }
  const unit = listUnits(context.database, [stationId]).find(({ id }) => id === command.unitId);
  if (unit) createCommand(context, { ...common, ...command, unit });
}
