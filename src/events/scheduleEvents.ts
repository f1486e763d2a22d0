import type { StationEvent } from '../api/events';
import { schedules } from '../i18n/en/schedules';
import { i18n } from '../i18n/i18n';
import { findUnitAction, getTextParameter, type EventDescribers } from './eventDescription';

type FailureReason = keyof typeof schedules.failures;

function getTitleValues(event: StationEvent) {
  const action = findUnitAction(event.parameters.action) ?? 'set_output';
  return {
    action: i18n.t(`schedules.events.actions.${action}`),
    time: getTextParameter(event, 'time'),
    unit: event.unitName,
  };
}

function getFailureReason(event: StationEvent): FailureReason {
  const reason = getTextParameter(event, 'reason') ?? '';
  return reason in schedules.failures ? (reason as FailureReason) : 'internal_error';
}

export const SCHEDULE_EVENTS: EventDescribers = {
  schedule_failed: event => {
    const reason = getFailureReason(event);
    const { summary, cause, checks } = i18n.t(`schedules.failures.${reason}`, {
      returnObjects: true,
    });
    return {
      relatedScreen: 'Schedules',
      icon: 'clock',
      title: i18n.t('schedules.events.failed', getTitleValues(event)),
      message: summary,
      cause,
      checks,
      chart: { metric: reason === 'level_low' ? 'level' : 'kw' },
    };
  },
  schedule_skipped: event => ({
    relatedScreen: 'Schedules',
    icon: 'forward',
    title: i18n.t('schedules.events.skipped', getTitleValues(event)),
    cause: i18n.t('schedules.events.skippedCause'),
    checks: i18n.t('schedules.events.skippedChecks'),
  }),
};
