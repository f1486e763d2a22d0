import type { StationEvent } from '../api/events';
import { formatQuantity } from '../format/quantities';
import { i18n } from '../i18n/i18n';
import { getNumberParameter, type EventDescribers } from './eventDescription';

const formatPowerParameter = (event: StationEvent, name: string) =>
  formatQuantity('power', getNumberParameter(event, name));

export const MODE_EVENTS: EventDescribers = {
  mode_level_stale: () => ({
    ...i18n.t('mode.events.mode_level_stale', { returnObjects: true }),
    icon: 'water',
    chart: { metric: 'level' },
  }),
  mode_shortfall: event => ({
    ...i18n.t('mode.events.mode_shortfall', {
      returnObjects: true,
      shortfall: formatPowerParameter(event, 'shortfallKw'),
      target: formatPowerParameter(event, 'targetKw'),
    }),
    icon: 'layer-group',
    chart: { metric: 'kw', limit: getNumberParameter(event, 'targetKw') },
  }),
  mode_command_failed: event => ({
    ...i18n.t('mode.events.mode_command_failed', { returnObjects: true, unit: event.unitName }),
    icon: 'circle-pause',
    chart: { metric: 'kw' },
  }),
  mode_storage_failed: () => ({
    ...i18n.t('mode.events.mode_storage_failed', { returnObjects: true }),
    icon: 'battery-half',
    chart: { metric: 'soc' },
  }),
};
