import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diagnosis } from '../../api/diagnosis';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { createLinearScale, findNearest, getExtent } from '../../components/charts/scales';
import { describeValues } from '../../components/charts/series';
import { formatMetricValue } from '../../events/metrics';
import { formatDateTime, SECOND_MS } from '../../format/times';
import { getServerTime } from '../../store/serverClock';
import { ChartPanel, MIN_PANEL_HEIGHT } from './ChartPanel';
import { createAxisLabels, createPanels, type Panel } from './chartPanels';

interface SynchronizedChartsProps {
  diagnosis: Diagnosis;
}

/** One touch surface for all panels, so that they share a cursor. It rests on the alarm. */
export function SynchronizedCharts({ diagnosis }: SynchronizedChartsProps) {
  const { t } = useTranslation();
  const panels = useMemo(() => createPanels(diagnosis), [diagnosis]);
  const summary = panels
    .flatMap(({ metric, series }) =>
      series.map(({ label, points }) =>
        describeValues(
          t,
          `${t(`events.metrics.${metric}`)}, ${label}`,
          points.map(({ y }) => y),
          value => formatMetricValue(metric, value),
        ),
      ),
    )
    .join(' ');
  return (
    <ChartSurface height={panels.length * MIN_PANEL_HEIGHT} label={summary}>
      {(width, touchX) => (
        <PanelStack diagnosis={diagnosis} panels={panels} width={width} touchX={touchX} />
      )}
    </ChartSurface>
  );
}

/** Fits a level such as `1,286.25`, and is the same for every panel so that their times align. */
const AXIS_WIDTH = 48;
const RIGHT_MARGIN = 4;
/** A gateway's clock may be ahead, which dates the frame that raised an alarm after that alarm. */
const ALARM_FRAME_DELAY_MS = 10 * SECOND_MS;

interface PanelStackProps extends SynchronizedChartsProps {
  panels: Panel[];
  width: number;
  touchX: number | null;
}

function PanelStack({ diagnosis: { event, readings }, panels, width, touchX }: PanelStackProps) {
  const timeAxis = useMemo(() => {
    const alarmX = Date.parse(event.ts);
    const times = readings.times.map(time => Date.parse(time));
    const domain = getExtent([alarmX, ...times]);
    const scaleX = createLinearScale(domain, [AXIS_WIDTH, width - RIGHT_MARGIN]);
    const labels = createAxisLabels(domain, event).map(({ x, label }) => ({ x: scaleX(x), label }));
    return { alarmX, times, scaleX, labels, left: AXIS_WIDTH };
  }, [event, readings, width]);
  const { alarmX, times, scaleX } = timeAxis;
  const cursorX =
    touchX === null
      ? (times.filter(x => x <= alarmX + ALARM_FRAME_DELAY_MS).pop() ?? alarmX)
      : (findNearest(times, x => Math.abs(scaleX(x) - touchX)) ?? alarmX);
  const cursor = { x: cursorX, label: formatDateTime(cursorX, event, getServerTime()) };
  return panels.map(panel => (
    <ChartPanel
      key={panel.metric}
      panel={panel}
      timeAxis={timeAxis}
      cursor={cursor}
      width={width}
    />
  ));
}
