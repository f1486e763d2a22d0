import { formatNumber } from '../../format/quantities';
import { createAxis, createLinearScale, getExtent, widenInterval, type Scale } from './scales';

const X_LABELS_HEIGHT = 22;
const UNIT_LABEL_HEIGHT = 28;
const TICK_CHARACTER_WIDTH = 6.5;
const TICK_LABEL_GAP = 8;

/** The rectangle inside a chart's axis labels, and its value axis. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** The value down to which a filled series is tinted. */
  baseline: number;
  scaleY: Scale;
  ticks: { y: number; label: string }[];
}

export function createPlot(
  values: readonly (number | null | undefined)[],
  width: number,
  height: number,
  minAxisSpan = 0,
): Plot {
  const axis = createAxis(widenInterval(getExtent(values), minAxisSpan));
  const bottom = height - X_LABELS_HEIGHT;
  const scaleY = createLinearScale(axis.domain, [bottom, UNIT_LABEL_HEIGHT]);
  const ticks = axis.ticks.map(tick => ({
    y: scaleY(tick),
    label: formatNumber(tick, axis.fractionDigits),
  }));
  const left =
    Math.max(...ticks.map(tick => tick.label.length)) * TICK_CHARACTER_WIDTH + TICK_LABEL_GAP;
  return {
    left,
    right: width - 4,
    top: UNIT_LABEL_HEIGHT,
    bottom,
    baseline: Math.max(0, axis.domain[0]),
    scaleY,
    ticks,
  };
}
