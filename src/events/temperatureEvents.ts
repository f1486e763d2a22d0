import type { StationEvent } from '../api/events';
import { formatQuantity } from '../format/quantities';
import {
  addCalendarDays,
  formatCalendarDate,
  formatTime,
  getCalendarDate,
  type Zone,
} from '../format/times';
import { i18n } from '../i18n/i18n';
import { getServerTime } from '../store/serverClock';
import {
  getNumberParameter,
  getTextParameter,
  type EventDescribers,
  type EventDescription,
} from './eventDescription';

const MAX_WEEKDAY_AGE_DAYS = 6;

/** `09:00` today, `Friday` within the last week, else `3 Jan`. */
function formatSince(since: string, zone: Zone): string {
  const date = getCalendarDate(since, zone);
  const today = getCalendarDate(getServerTime(), zone);
  if (date === today) return formatTime(since, zone);
  const isWithinWeek = date >= addCalendarDays(today, -MAX_WEEKDAY_AGE_DAYS);
  return formatCalendarDate(date, isWithinWeek ? 'weekday' : 'dayMonth');
}

/** `6 °C warmer than usual at this load since Friday`. */
export function formatExcess(excessC: number | undefined, since: string, zone: Zone): string {
  return i18n.t('temperature.excess', {
    excess: formatQuantity('temperature', excessC),
    since: formatSince(since, zone),
  });
}

function describeAboveNormal(event: StationEvent): EventDescription {
  const since = getTextParameter(event, 'since') ?? event.ts;
  return {
    ...i18n.t('temperature.aboveNormal', { returnObjects: true, unit: event.unitName }),
    icon: 'temperature-arrow-up',
    message: formatExcess(getNumberParameter(event, 'excessC'), since, event),
    chart: { metric: 'temp' },
  };
}

function describeSensorFault(event: StationEvent): EventDescription {
  const temperature = formatQuantity('temperature', getNumberParameter(event, 'tempC'));
  const fault = event.parameters.fault === 'stuck' ? 'stuck' : 'impossible';
  return {
    ...i18n.t('temperature.sensorFault', { returnObjects: true, unit: event.unitName }),
    icon: 'plug-circle-exclamation',
    message: i18n.t(`temperature.faults.${fault}`, { temperature }),
    chart: { metric: 'temp' },
  };
}

export const TEMPERATURE_EVENTS: EventDescribers = {
  temperature_above_normal: describeAboveNormal,
  temperature_sensor_fault: describeSensorFault,
};
