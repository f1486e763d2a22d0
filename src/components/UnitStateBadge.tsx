import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Unit } from '../api/types';
import type { Tone } from '../theme/tokens';
import { Badge } from './Badge';

const TONES: Record<Unit['state'], Tone> = {
  stopped: 'neutral',
  starting: 'info',
  running: 'success',
  stopping: 'info',
  fault: 'critical',
  offline: 'neutral',
};

/** Neutral unless `isLive`, since the state may have changed. */
export function getUnitTone(state: Unit['state'], isLive: boolean): Tone {
  return isLive ? TONES[state] : 'neutral';
}

export const UnitStateBadge = memo(function UnitStateBadge({
  state,
  isLive,
}: {
  state: Unit['state'];
  isLive: boolean;
}) {
  const { t } = useTranslation();
  return <Badge label={t(`common.unitStates.${state}`)} tone={getUnitTone(state, isLive)} />;
});
