import type { GatewayMessage, PlantValues } from '../../src/modules/gateways/protocol.js';
import { SECOND_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import { UnconfirmedWriteError } from '../plant-driver.js';
import { type CommandResult, createFailure, type FailureCode } from './command-results.js';
import { type Command, evaluateCommand, findRefusal, getOutputKw } from './command-rules.js';

/** Below the server's 300 s, so that the user gets a reason instead of an unknown outcome. */
const CONFIRMATION_TIMEOUT_MS = 280 * SECOND_MS;

interface OpenCommand {
  command: Command;
  /** On the monotonic clock. */
  deadline: number;
  isWritten: boolean;
}

interface ExecutorPorts {
  getValues(): PlantValues;
  isProtectiveStopActive(): boolean;
  send(message: GatewayMessage): void;
  flushOutbox(): void;
}

export type CommandExecutor = ReturnType<typeof createCommandExecutor>;

/** Executes each command once, and reports its result from the measured values. */
export function createCommandExecutor(context: GatewayContext, ports: ExecutorPorts) {
  const { clock, logger, driver, store, serverTime } = context;
  const openCommands = new Set<OpenCommand>();

  function trackCommand(command: Command, isWritten: boolean): OpenCommand {
    const deadline = clock.monotonicNow() + CONFIRMATION_TIMEOUT_MS;
    const openCommand = { command, deadline, isWritten };
    openCommands.add(openCommand);
    return openCommand;
  }

  function reportResult({ commandId }: Command, result: CommandResult): void {
    const message = { type: 'command.result' as const, commandId, ...result };
    try {
      store.runTransaction(() => {
        store.commands.setResult(message);
        store.outbox.add(message);
      });
    } catch (error) {
      logger.error({ err: error, commandId }, 'Saving a command result failed');
      ports.send(message);
    }
    logger.info({ commandId, ...result }, 'Command finished');
    ports.flushOutbox();
  }

  function finishCommand(openCommand: OpenCommand, result: CommandResult): void {
    if (openCommands.delete(openCommand)) reportResult(openCommand.command, result);
  }

  /** A storage command has no unit key. */
  function findOpenCommand(unitKey: string | null | undefined): OpenCommand | undefined {
    return [...openCommands].find(({ command }) => (command.unitKey ?? null) === (unitKey ?? null));
  }

  function abortCommand(unitKey: string | null | undefined, code: FailureCode): void {
    const openCommand = findOpenCommand(unitKey);
    if (openCommand) finishCommand(openCommand, createFailure(code));
  }

  function applyDefaultOutput(command: Command): Command {
    if (command.action !== 'start' || command.valuePct != null) return command;
    const lastOutputPct = store.state.get('lastOutputPctByUnitKey')[command.unitKey ?? ''];
    return { ...command, valuePct: lastOutputPct ?? 100 };
  }

  async function writeCommand(command: Command): Promise<void> {
    const unitKey = command.unitKey ?? '';
    switch (command.action) {
      case 'start':
        return driver.startUnit(unitKey, getOutputKw(driver, command));
      case 'stop':
        return driver.stopUnit(unitKey);
      case 'set_output':
        return driver.setUnitOutput(unitKey, getOutputKw(driver, command));
      case 'set_storage_power':
        return driver.setStoragePower(command.powerKw ?? 0);
    }
  }

  async function executeCommand(command: Command): Promise<void> {
    // A Stop aborts the unit's open command. The server sends another action only after it has
    // closed the previous one, so the newer command wins in that case too.
    const isStop = command.action === 'stop';
    abortCommand(command.unitKey, isStop ? 'cancelled_by_stop' : 'replaced');
    const openCommand = trackCommand(command, false);
    try {
      await writeCommand(command);
      openCommand.isWritten = true;
    } catch (error) {
      logger.error({ err: error, commandId: command.commandId }, 'Writing a command failed');
      // The controller may have acted without answering, so the measurements decide.
      if (error instanceof UnconfirmedWriteError) openCommand.isWritten = true;
      else finishCommand(openCommand, createFailure('write_failed'));
    }
  }

  function receiveCommand(received: Command): void {
    const { commandId } = received;
    const previous = store.commands.find(commandId);
    if (previous) {
      ports.send({ type: 'command.ack', commandId });
      if (previous.result) reportResult(received, previous.result);
      return;
    }

    const command = applyDefaultOutput(received);
    const refusal = findRefusal(command, {
      now: serverTime.now(),
      plant: driver,
      values: ports.getValues(),
      lockedOutUnitKeys: store.state.get('configuration').lockedOutUnitKeys,
      isProtectiveStopActive: ports.isProtectiveStopActive(),
    });
    const isSaved = saveCommand(command, refusal === null);
    logger.info({ command }, 'Command received');
    ports.send({ type: 'command.ack', commandId });
    if (refusal) return reportResult(command, refusal);
    // A full disk must not keep a unit running, and a repeated Stop is harmless.
    if (!isSaved && command.action !== 'stop') {
      return reportResult(command, createFailure('disk_error'));
    }
    executeCommand(command).catch(error =>
      logger.error({ err: error }, 'Command execution failed'),
    );
  }

  /** Precedes the write, so that a crash cannot lead to a second execution. */
  function saveCommand(command: Command, isAccepted: boolean): boolean {
    try {
      store.runTransaction(() => {
        store.commands.add(command);
        if (isAccepted) saveLastOutput(command);
      });
      return true;
    } catch (error) {
      logger.error({ err: error, commandId: command.commandId }, 'Saving a command failed');
      return false;
    }
  }

  function saveLastOutput({ unitKey, valuePct }: Command): void {
    if (unitKey == null || valuePct == null) return;
    const outputs = store.state.get('lastOutputPctByUnitKey');
    store.state.set('lastOutputPctByUnitKey', { ...outputs, [unitKey]: valuePct });
  }

  function confirmCommands(values: PlantValues): void {
    for (const openCommand of openCommands) {
      const { command, deadline, isWritten } = openCommand;
      const result = isWritten ? evaluateCommand(command, driver, values) : null;
      if (result) {
        finishCommand(openCommand, result);
      } else if (clock.monotonicNow() >= deadline) {
        finishCommand(openCommand, createFailure('not_confirmed'));
      }
    }
  }

  // A command that was open at shutdown is confirmed from measurements and never written again.
  for (const command of store.commands.listOpen()) trackCommand(command, true);

  return {
    receiveCommand,
    confirmCommands,
    abortCommand,
    findOpenAction: (unitKey: string) => findOpenCommand(unitKey)?.command.action,
    stop: () => openCommands.clear(),
  };
}
