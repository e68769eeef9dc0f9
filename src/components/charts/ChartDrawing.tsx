import { memo } from 'react';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { ChartGeometry, PlotArea } from '../../domain/charts/chartGeometry';
import { useFormatter } from '../../hooks/useFormatter';
import { useTextStyle } from '../../hooks/useTextStyle';
import { formatTimeTick, formatValueTick } from '../../i18n/chartLabels';
import { COLORS } from '../../theme/colors';

/** With more points than this, dots would merge into a thick line. */
const MAX_DOTTED_POINT_COUNT = 40;
export const THRESHOLD_DASHES = [4, 4];

interface ChartDrawingProps {
  geometry: ChartGeometry;
  plot: PlotArea;
  series: readonly { color: string }[];
}

/** The axes, thresholds and lines, which do not change while a point is being selected. */
export const ChartDrawing = memo(function ChartDrawing({
  geometry,
  plot,
  series,
}: ChartDrawingProps): ReactElement {
  const formatter = useFormatter();
  const { fontFamily, fontSize } = useTextStyle('axis');
  const labelStyle = { fontFamily, fontSize, fill: COLORS.secondaryText };
  const horizontalSpan = { x1: plot.left, x2: plot.right };

  return (
    <G>
      {geometry.valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line {...horizontalSpan} y1={y} y2={y} stroke={COLORS.border} />
          <SvgText {...labelStyle} x={0} y={y + fontSize / 3}>
            {formatValueTick(value, geometry.valueTicks, formatter)}
          </SvgText>
        </G>
      ))}
      {geometry.thresholds.map(({ value, y }) => (
        <Line
          key={value}
          {...horizontalSpan}
          y1={y}
          y2={y}
          stroke={COLORS.secondaryText}
          strokeOpacity={0.7}
          strokeDasharray={THRESHOLD_DASHES}
        />
      ))}
      {geometry.timeTicks.map((tick) => (
        <SvgText
          key={tick.wallClockMs}
          {...labelStyle}
          x={tick.x}
          y={plot.bottom + fontSize * 1.6}
          textAnchor="middle"
        >
          {formatTimeTick(tick, formatter)}
        </SvgText>
      ))}
      {geometry.series.map(({ linePath, bandPath, dots }, seriesIndex) => {
        const color = series[seriesIndex]?.color;
        const hasDots = dots.length <= MAX_DOTTED_POINT_COUNT;
        return (
          <G key={color}>
            {bandPath ? <Path d={bandPath} fill={color} fillOpacity={0.22} /> : null}
            <Path
              d={linePath}
              stroke={color}
              strokeWidth={hasDots ? 2.5 : 1.8}
              strokeLinejoin="round"
              fill="none"
            />
            {hasDots &&
              dots.map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={3.2} fill={color} />
              ))}
          </G>
        );
      })}
    </G>
  );
});
