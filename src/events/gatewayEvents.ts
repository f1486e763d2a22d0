import type { StationEvent } from '../api/events';
import { formatCommandResult } from '../format/commandResults';
import { joinLabels } from '../format/joinLabels';
import { formatDuration, SECOND_MS } from '../format/times';
import { i18n } from '../i18n/i18n';
import {
  findUnitAction,
  getNumberParameter,
  getTextParameter,
  type EventDescribers,
  type EventDescription,
} from './eventDescription';

function describeClockError(event: StationEvent): EventDescription {
  const offsetS = getNumberParameter(event, 'offsetS') ?? 0;
  const duration = formatDuration(Math.abs(offsetS) * SECOND_MS);
  return {
    ...i18n.t('events.clockError', { returnObjects: true }),
    icon: 'clock',
    message: i18n.t(offsetS > 0 ? 'events.clockAhead' : 'events.clockBehind', { duration }),
  };
}

function describeLateResult(event: StationEvent): EventDescription {
  const action = findUnitAction(event.parameters.action) ?? 'other';
  const status = event.parameters.status === 'done' ? 'done' : 'failed';
  const reason = formatCommandResult(
    getTextParameter(event, 'resultCode'),
    getTextParameter(event, 'resultText'),
  );
  return {
    ...i18n.t(`events.lateResult.${status}`, {
      returnObjects: true,
      command: i18n.t(`events.lateResult.actions.${action}`),
    }),
    icon: 'clock-rotate-left',
    message: joinLabels(event.unitName, reason),
    chart: { metric: 'kw' },
  };
}

/** What the server records about a gateway. */
export const GATEWAY_EVENTS: EventDescribers = {
  gateway_clock_error: describeClockError,
  command_late_result: describeLateResult,
};

/** The device events of Headrace's own gateway program. */
export const GATEWAY_PROGRAM_EVENTS: EventDescribers = {
  gateway_low_level_stop: () => ({
    ...i18n.t('events.lowLevelStop', { returnObjects: true }),
    icon: 'water',
    chart: { metric: 'level' },
  }),
  gateway_device_unreachable: () => ({
    ...i18n.t('events.deviceUnreachable', { returnObjects: true }),
    icon: 'plug-circle-xmark',
  }),
  gateway_level_unknown_stop: () => ({
    ...i18n.t('events.levelUnknownStop', { returnObjects: true }),
    icon: 'water',
    chart: { metric: 'level' },
  }),
};
