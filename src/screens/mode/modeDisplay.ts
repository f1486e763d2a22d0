import type { GenerationMode, ModePreview, ModeStatus } from '../../api/modes';
import type { Schemas, Station, Unit } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { formatQuantity } from '../../format/quantities';
import { formatTime } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/tokens';

export type PlannedUnit = ModePreview['units'][number];

export const MODE_ICONS: Record<GenerationMode, IconName> = {
  manual: 'hand',
  auto_level: 'water',
  coordinated: 'layer-group',
  storage_priority: 'battery-half',
};

const STATUS_TONES: Partial<Record<ModeStatus['code'], Tone>> = {
  shortfall: 'warning',
  no_units: 'warning',
  low_level: 'warning',
  level_stale: 'critical',
  level_lost: 'critical',
};

/** Undefined for a status that needs no attention. */
export function getStatusTone(status: ModeStatus | null): Tone | undefined {
  return status ? STATUS_TONES[status.code] : undefined;
}

export function describeModeStatus({ code, parameters }: ModeStatus, station: Station): string {
  return i18n.t(`mode.status.${code}`, {
    output: formatQuantity('power', parameters.outputKw),
    target: formatQuantity('power', parameters.targetKw),
    shortfall: formatQuantity('power', parameters.shortfallKw),
    storage: formatQuantity('power', parameters.storageKw),
    level: formatQuantity('level', parameters.levelM),
    threshold: formatQuantity('level', parameters.thresholdLevelM),
    unit: station.units.find(({ id }) => id === parameters.unitId)?.name,
    time: parameters.until && formatTime(parameters.until, station),
  });
}

/** Why the station cannot use `mode`, or undefined when it can. */
export function findUnavailableReason(mode: GenerationMode, station: Station): string | undefined {
  if (mode === 'storage_priority' && !station.storage) return i18n.t('mode.unavailable.storage');
  return usesLevels(mode) && station.levelM === null ? i18n.t('mode.unavailable.level') : undefined;
}

export function usesLevels(mode: GenerationMode): boolean {
  return mode === 'auto_level' || mode === 'storage_priority';
}

export function usesTarget(mode: GenerationMode): mode is 'coordinated' | 'storage_priority' {
  return mode === 'coordinated' || mode === 'storage_priority';
}

/** The short label on a unit's dashboard tile. */
export function formatExclusionBadge({ reason }: Schemas['Exclusion']): string {
  const kind = reason === 'schedule' || reason === 'user_command' ? reason : 'other';
  return i18n.t(`mode.exclusion.badges.${kind}`);
}

export function describePlannedUnit(unit: Unit, planned: PlannedUnit | undefined): string {
  if (planned?.outcome === 'run') {
    const outputPct = (100 * (planned.outputKw ?? 0)) / unit.ratedKw;
    if (outputPct >= 99.5) return i18n.t('mode.order.full');
    return i18n.t('mode.order.partial', { percent: formatQuantity('percent', outputPct) });
  }
  if (unit.state === 'offline' || unit.state === 'fault') {
    return i18n.t(`common.unitStates.${unit.state}`);
  }
  const isRunning = unit.state === 'running' || unit.state === 'starting';
  if (planned?.outcome === 'stop' && isRunning) return i18n.t('mode.order.stops');
  if (unit.exclusion) return i18n.t(`mode.exclusion.shortReasons.${unit.exclusion.reason}`);
  if (!planned) return i18n.t('mode.order.rated', { power: formatQuantity('power', unit.ratedKw) });
  return i18n.t(planned.outcome === 'stop' ? 'mode.order.staysStopped' : 'mode.order.unchanged');
}
