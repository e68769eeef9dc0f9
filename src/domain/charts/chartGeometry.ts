import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import { MS_PER_DAY, toWallClockMs } from '../dates/localDate';
import type { DateRange } from '../dates/period';

import type { ChartPoint } from './chartPoints';
import { listTimeTicks } from './timeTicks';
import type { TimeTick } from './timeTicks';

const VALUE_TICK_COUNT = 4;
/** Keeps the extremes off the plot's edges, as a share of the value span. */
const VALUE_MARGIN = 0.04;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** How stored values map to the vertical axis. */
export interface ValueAxis {
  toDisplayValue: (storedValue: number) => number;
  /** Category boundaries in stored units. Those within the axis are drawn. */
  thresholds: readonly number[];
  /** In stored units. Keeps a trivial difference from filling the chart's height. */
  minSpan: number;
}

export interface ChartLayout {
  points: readonly ChartPoint[];
  range: DateRange;
  plot: PlotArea;
  valueAxis: ValueAxis;
  labelFontSize: number;
}

export interface SeriesGeometry {
  linePath: string;
  /** From each point's min to its max; empty when every point is a single reading. */
  bandPath: string;
  dots: { x: number; y: number }[];
}

export interface ChartGeometry {
  series: SeriesGeometry[];
  /** value is in display units. */
  valueTicks: { value: number; y: number }[];
  thresholds: { value: number; y: number }[];
  timeTicks: (TimeTick & { x: number })[];
  getX: (wallClockMs: number) => number;
}

function getValueDomain({ points, valueAxis }: ChartLayout): [number, number] {
  const [min = 0, max = 0] = extent(points.flatMap((point) => [...point.min, ...point.max]));
  const span = max - min;
  const margin = Math.max((valueAxis.minSpan - span) / 2, span * VALUE_MARGIN);
  return [
    valueAxis.toDisplayValue(Math.max(0, min - margin)),
    valueAxis.toDisplayValue(max + margin),
  ];
}

/** The positions and SVG paths that History and the report both draw. */
export function calculateChartGeometry(layout: ChartLayout): ChartGeometry {
  const { points, range, plot, valueAxis, labelFontSize } = layout;
  const getX = scaleLinear(
    [toWallClockMs(range.startDate), toWallClockMs(range.endDate) + MS_PER_DAY],
    [plot.left, plot.right],
  );
  const valueScale = scaleLinear(getValueDomain(layout), [plot.bottom, plot.top]).nice(
    VALUE_TICK_COUNT * 2,
  );
  const getY = (storedValue = 0): number => valueScale(valueAxis.toDisplayValue(storedValue));
  const hasBand = points.some((point) => point.count > 1);

  const series = (points[0]?.mean ?? []).map((_, index): SeriesGeometry => {
    const dots = points.map((point) => ({
      x: getX(point.wallClockMs),
      y: getY(point.mean[index]),
    }));
    const createBand = area<ChartPoint>(
      (point) => getX(point.wallClockMs),
      (point) => getY(point.min[index]),
      (point) => getY(point.max[index]),
    );
    return {
      dots,
      linePath: line().digits(1)(dots.map(({ x, y }) => [x, y])) ?? '',
      bandPath: hasBand ? (createBand.digits(1)(points) ?? '') : '',
    };
  });

  return {
    series,
    valueTicks: valueScale
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ value, y: valueScale(value) })),
    thresholds: valueAxis.thresholds
      .map((threshold) => ({ value: valueAxis.toDisplayValue(threshold), y: getY(threshold) }))
      .filter(({ y }) => y >= plot.top && y <= plot.bottom),
    timeTicks: listTimeTicks(range, (plot.right - plot.left) / labelFontSize).map((tick) => ({
      ...tick,
      x: getX(tick.wallClockMs),
    })),
    getX,
  };
}
