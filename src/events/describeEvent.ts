import type { StationEvent } from '../api/events';
import { i18n } from '../i18n/i18n';
import { ALARM_EVENTS } from './alarmEvents';
import type { EventDescription } from './eventDescription';
import { GATEWAY_EVENTS, GATEWAY_PROGRAM_EVENTS } from './gatewayEvents';
import { LOCKOUT_EVENTS } from './lockoutEvents';
import { MODE_EVENTS } from './modeEvents';
import { RESTORE_EVENTS } from './restoreEvents';
import { SCHEDULE_EVENTS } from './scheduleEvents';
import { TEMPERATURE_EVENTS } from './temperatureEvents';
import { WEATHER_EVENTS } from './weatherEvents';

/** A feature that records events keeps its describers in a file of its own, and adds them here. */
const SERVER_DESCRIBERS = new Map(
  Object.entries({
    ...ALARM_EVENTS,
    ...GATEWAY_EVENTS,
    ...MODE_EVENTS,
    ...SCHEDULE_EVENTS,
    ...LOCKOUT_EVENTS,
    ...TEMPERATURE_EVENTS,
    ...WEATHER_EVENTS,
    ...RESTORE_EVENTS,
  }),
);

/** Separate, because a controller may use the same code as the server for something else. */
const DEVICE_DESCRIBERS = new Map(Object.entries(GATEWAY_PROGRAM_EVENTS));

export function describeEvent(event: StationEvent): EventDescription {
  const isFromDevice = event.source === 'device';
  const describe = (isFromDevice ? DEVICE_DESCRIBERS : SERVER_DESCRIBERS).get(event.code);
  if (describe) return describe(event);
  const fallback = { title: event.text || event.code, message: event.unitName ?? undefined };
  return isFromDevice
    ? { ...i18n.t('events.device', { returnObjects: true }), ...fallback, icon: 'microchip' }
    : { ...fallback, icon: 'bell' };
}
