import { minIndex } from 'd3-array';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { calculateChartGeometry } from '../../domain/charts/chartGeometry';
import type { ChartPoint } from '../../domain/charts/chartPoints';
import { clusterMarkers } from '../../domain/charts/markerClusters';
import type { DateRange } from '../../domain/dates/period';
import type { Reading } from '../../domain/readings/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { useTextStyle } from '../../hooks/useTextStyle';
import type { MetricDefinition } from '../../i18n/metrics/types';
import { COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';

import { ChartDrawing } from './ChartDrawing';
import { ChartLegend } from './ChartLegend';
import { ChartMarkers } from './ChartMarkers';
import type { MarkerOptions } from './ChartMarkers';
import { ChartTooltip } from './ChartTooltip';

const HEIGHT = 190;
/** A drag selects points once it has moved this far sideways; otherwise the list scrolls. */
const DRAG_THRESHOLD = 10;

export const CHART_TAP_TEST_ID = 'chart-tap';

interface LineChartProps<TMarker> {
  /** Not empty. */
  points: readonly ChartPoint[];
  range: DateRange;
  definition: MetricDefinition<Reading>;
  /** Read by screen readers instead of the drawing. */
  summary: string;
  markers?: MarkerOptions<TMarker>;
}

export function LineChart<TMarker>({
  points,
  range,
  definition,
  summary,
  markers,
}: LineChartProps<TMarker>): ReactElement {
  const { formatNumber } = useFormatter();
  const { fontSize } = useTextStyle('axis');
  // Until it is measured, the chart assumes that it fills a card on the screen.
  const [width, setWidth] = useState(useLayout().width - 4 * SPACING.lg);
  const [touchedPoint, setTouchedPoint] = useState<ChartPoint | null>(null);

  const plot = useMemo(
    () => ({
      left: fontSize * 2.8,
      right: width - SPACING.sm,
      top: SPACING.md,
      bottom: HEIGHT - fontSize * 2,
    }),
    [fontSize, width],
  );
  const geometry = useMemo(
    () =>
      calculateChartGeometry({
        points,
        range,
        plot,
        valueAxis: definition,
        labelFontSize: fontSize,
      }),
    [points, range, plot, definition, fontSize],
  );

  const selectedIndex =
    touchedPoint && points.includes(touchedPoint)
      ? points.indexOf(touchedPoint)
      : points.length - 1;
  const selectedPoint = points[selectedIndex];
  const selectedX = geometry.getX(selectedPoint?.wallClockMs ?? 0);

  function selectNearestPoint({ x }: { x: number }): void {
    const index = minIndex(points, (point) => Math.abs(geometry.getX(point.wallClockMs) - x));
    setTouchedPoint(points[index] ?? null);
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .withTestId(CHART_TAP_TEST_ID)
      .onStart(selectNearestPoint),
  );

  const clusters = markers
    ? clusterMarkers(
        markers.items,
        (item) => geometry.getX(markers.getWallClockMs(item)),
        MIN_TOUCH_SIZE,
      )
    : [];
  const markerPositions = new Set(
    markers?.items.map((item) => Math.round(geometry.getX(markers.getWallClockMs(item)))),
  );

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      {selectedPoint && (
        <ChartTooltip
          point={selectedPoint}
          valueText={definition.formatValues(selectedPoint.mean)}
          position={selectedX / width}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} collapsable={false}>
          <Svg width="100%" height={HEIGHT}>
            {[...markerPositions].map((x) => (
              <Line
                key={x}
                x1={x}
                x2={x}
                y1={plot.top}
                y2={plot.bottom}
                stroke={COLORS.accent}
                strokeWidth={1.5}
                strokeDasharray={[2, 4]}
              />
            ))}
            <Line
              x1={selectedX}
              x2={selectedX}
              y1={0}
              y2={plot.bottom}
              stroke={COLORS.secondaryText}
            />
            <ChartDrawing geometry={geometry} plot={plot} series={definition.series} />
            {geometry.series.map(({ dots }, index) => (
              <Circle
                key={index}
                cx={selectedX}
                cy={dots[selectedIndex]?.y}
                r={6}
                fill={definition.series[index]?.color}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers && clusters.length > 0 && <ChartMarkers clusters={clusters} options={markers} />}
      <ChartLegend
        series={definition.series}
        thresholdTexts={geometry.thresholds.map(({ value }) =>
          formatNumber(value, definition.fractionDigits),
        )}
        markerLabel={clusters.length > 0 ? markers?.legendLabel : undefined}
      />
    </View>
  );
}
