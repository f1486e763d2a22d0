import { isCommandOpen } from '../../api/commands';
import type { Command } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { formatCommandResult } from '../../format/commandResults';
import { formatQuantity } from '../../format/quantities';
import type { en } from '../../i18n/en';
import { i18n } from '../../i18n/i18n';
import type { UnitAction } from './controlRules';

export const ACTION_ICONS: Record<UnitAction, IconName> = {
  start: 'play',
  stop: 'stop',
  set_output: 'sliders',
};

type StepName = keyof typeof en.unit.progress.steps;

export interface ProgressStep {
  label: string;
  state: 'done' | 'active' | 'upcoming' | 'failed' | 'timeout';
  /** When the step ended; for the active step, when it began. */
  time: string | null;
}

/** A command with a `unitId` never has a station-level action. */
export function getUnitAction(command: Command): UnitAction {
  return command.action as UnitAction;
}

/** `Set output to 80 %`. */
export function formatCommandName(command: Command): string {
  const percent = formatQuantity('percent', command.valuePct);
  return i18n.t(`unit.history.commands.${getUnitAction(command)}`, { percent });
}

/** `Starting Unit 1`, then its result, such as `Unit 1 is running`. */
export function formatCommandTitle(command: Command, unitName: string): string {
  const values = { unit: unitName, percent: formatQuantity('percent', command.valuePct) };
  if (command.status === 'failed') return i18n.t('unit.progress.failedTitle', values);
  if (command.status === 'timeout') return i18n.t('unit.progress.timeoutTitle', values);
  const group = command.status === 'done' ? 'results' : 'titles';
  return i18n.t(`unit.progress.${group}.${getUnitAction(command)}`, values);
}

/** Why the command did not finish; null while it is open or when it is done. */
export function formatCommandFailure(command: Command): string | null {
  if (command.status === 'timeout') return i18n.t('unit.progress.timeout');
  if (command.status !== 'failed') return null;
  if (command.failureCode === 'superseded' || command.failureCode === 'locked_out') {
    return i18n.t(`unit.progress.${command.failureCode}`);
  }
  const reason = formatCommandResult(command.resultCode, command.resultText);
  return reason
    ? i18n.t('unit.progress.failedWithReason', { reason })
    : i18n.t('unit.progress.failed');
}

/** An open command lists all four steps; a finished one lists those that happened. */
export function listProgressSteps(command: Command): ProgressStep[] {
  const { status, createdAt, sentAt, ackedAt, finishedAt } = command;
  const createStep = (
    name: StepName,
    state: ProgressStep['state'],
    time: string | null,
  ): ProgressStep => ({ label: i18n.t(`unit.progress.steps.${name}`), state, time });

  const steps = [createStep('received', 'done', createdAt)];
  if (sentAt) steps.push(createStep('sent', 'done', sentAt));
  if (ackedAt) steps.push(createStep('accepted', 'done', ackedAt));
  if (!isCommandOpen(command)) {
    const result = status === 'failed' || status === 'timeout' ? status : 'done';
    return [...steps, createStep(result, result, finishedAt)];
  }
  if (!sentAt) steps.push(createStep('sent', 'active', createdAt));
  if (!ackedAt) steps.push(createStep('awaitingAck', sentAt ? 'active' : 'upcoming', sentAt));
  return [...steps, createStep(getUnitAction(command), ackedAt ? 'active' : 'upcoming', ackedAt)];
}
