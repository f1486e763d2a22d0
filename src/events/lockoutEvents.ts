import type { StationEvent } from '../api/events';
import { i18n } from '../i18n/i18n';
import { getTextParameter, type EventDescribers } from './eventDescription';

function describeLockOwner({ parameters }: StationEvent): string {
  return i18n.t(
    parameters.isStationOwner ? 'lockout.events.byOwner' : 'lockout.events.byTechnician',
  );
}

export const LOCKOUT_EVENTS: EventDescribers = {
  lockout_placed: event => ({
    icon: 'lock',
    title: i18n.t('lockout.events.placed', { unit: event.unitName }),
    message: describeLockOwner(event),
  }),
  lockout_released: event => ({
    icon: 'lock-open',
    title: i18n.t('lockout.events.released', { unit: event.unitName }),
    message: describeLockOwner(event),
  }),
  lockout_overridden: event => ({
    icon: 'lock-open',
    title: i18n.t('lockout.events.overridden', { unit: event.unitName }),
    message: getTextParameter(event, 'reason'),
  }),
};
