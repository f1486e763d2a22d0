import { formatDuration, SECOND_MS } from '../format/times';
import { i18n } from '../i18n/i18n';
import { getNumberParameter, type EventDescribers } from './eventDescription';

export const RESTORE_EVENTS: EventDescribers = {
  server_restored: event => ({
    ...i18n.t('events.serverRestored', {
      returnObjects: true,
      duration: formatDuration((getNumberParameter(event, 'backupAgeS') ?? 0) * SECOND_MS),
    }),
    icon: 'clock-rotate-left',
  }),
};
