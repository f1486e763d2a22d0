import { describeChange } from './evidence.js';
import { HEAVY_RAIN_MM } from './level-rules.js';
import { createCause, isUnitFault, listSimultaneousEvents, type Rule } from './rule.js';

const MIN_PREVIOUS_OUTAGE_COUNT = 2;

const checkFleetOutage: Rule = ({ event }) =>
  event.parameters.fleetWide === true
    ? createCause('fleet_outage', 'likely', { code: 'fleet_outage', values: {} })
    : null;

const checkLinkFailure: Rule = ({ bufferedSampleCount }) =>
  bufferedSampleCount > 0
    ? createCause('link_failure', 'likely', {
        code: 'buffered_readings',
        values: { readingCount: bufferedSampleCount },
      })
    : null;

const checkSitePower: Rule = facts => {
  if (facts.bufferedSampleCount > 0 || !listSimultaneousEvents(facts).some(isUnitFault))
    return null;
  const evidence = describeChange('output_collapse', 'Kw', facts.output);
  return evidence && createCause('site_power_loss', 'likely', evidence);
};

const checkUnstableLink: Rule = ({ events, ts }) => {
  // Each outage has one warning, and may have a critical alarm too.
  const outageCount = events.filter(
    event =>
      event.code === 'station_offline' && event.level === 'warning' && Date.parse(event.ts) < ts,
  ).length;
  if (outageCount < MIN_PREVIOUS_OUTAGE_COUNT) return null;
  return createCause('unstable_link', 'possible', {
    code: 'previous_outages',
    values: { outageCount },
  });
};

const checkStorm: Rule = ({ rainMm }) =>
  rainMm !== null && rainMm >= HEAVY_RAIN_MM
    ? createCause('storm_damage', 'possible', { code: 'rain', values: { rainMm } })
    : null;

export const OFFLINE_RULES = [
  checkFleetOutage,
  checkLinkFailure,
  checkSitePower,
  checkUnstableLink,
  checkStorm,
];
