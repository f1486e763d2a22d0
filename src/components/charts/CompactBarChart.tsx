import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { MISSING_VALUE } from '../../format/quantities';
import type { ColorName } from '../../theme/tokens';
import { createBarLayout, describeBar, type Bar } from './bars';
import { BarShapes } from './BarShapes';
import { ChartLabel } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { createLinearScale, getExtent } from './scales';

const LABELS_HEIGHT = 18;

interface CompactBarChartProps {
  label: string;
  bars: readonly Bar[];
  formatValue: (value: number) => string;
  height: number;
  /** The colour of the last or the touched bar. */
  accentColor: ColorName;
  labelColor: ColorName;
}

/** A few non-negative bars without a value axis, for a `SummaryCard`. */
export function CompactBarChart({
  label,
  bars,
  formatValue,
  height,
  accentColor,
  labelColor,
}: CompactBarChartProps) {
  const { t } = useTranslation();
  const baselineY = height - LABELS_HEIGHT;
  const [, maximum] = getExtent(bars.map(bar => bar.value));
  const scaleY = createLinearScale([0, maximum || 1], [baselineY, 1]);
  const descriptions = bars.map(bar => describeBar(t, bar, formatValue));

  const renderChart = (width: number, touchX: number | null) => {
    const layout = createBarLayout(bars.length, 0, width);
    const { getCenter, getIndex } = layout;
    const shapes = { bars, layout, scaleY };
    const accentIndex = touchX === null ? bars.length - 1 : getIndex(touchX);
    return (
      <>
        <Svg width={width} height={height}>
          <BarShapes
            {...shapes}
            includes={index => index !== accentIndex}
            color="onSummary"
            opacity={0.28}
          />
          <BarShapes {...shapes} includes={index => index === accentIndex} color={accentColor} />
          {bars.map((bar, index) => (
            <Fragment key={bar.label}>
              {bar.value === null && (
                <ChartLabel x={getCenter(index)} y={baselineY} color={labelColor}>
                  {MISSING_VALUE}
                </ChartLabel>
              )}
              <ChartLabel x={getCenter(index)} y={height - 2} color={labelColor}>
                {bar.tickLabel ?? ''}
              </ChartLabel>
            </Fragment>
          ))}
        </Svg>
        {touchX !== null && (
          <ChartTooltip
            position={getCenter(accentIndex) / width}
            lines={descriptions[accentIndex]?.split(' · ') ?? []}
          />
        )}
      </>
    );
  };

  return (
    <ChartSurface height={height} label={[label, ...descriptions].join('. ')}>
      {renderChart}
    </ChartSurface>
  );
}
