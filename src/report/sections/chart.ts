import { calculateChartGeometry } from '../../domain/charts/chartGeometry';
import type { ChartGeometry, PlotArea, SeriesGeometry } from '../../domain/charts/chartGeometry';
import type { ChartPoint } from '../../domain/charts/chartPoints';
import { clusterMarkers } from '../../domain/charts/markerClusters';
import type { Reading } from '../../domain/readings/types';
import { formatTimeTick, formatValueTick } from '../../i18n/chartLabels';
import type { MetricDefinition } from '../../i18n/metrics/types';
import { stackBlocks } from '../layout/blocks';
import type { Block } from '../layout/blocks';
import { estimateTextHeight, TEXT_STYLES } from '../layout/text';
import { markup } from '../markup';
import type { Markup } from '../markup';
import { PRINT_COLORS } from '../styles';
import type { ReportContext } from '../types';

const { text: TEXT_COLOR, mutedText: MUTED_COLOR, rule: RULE_COLOR } = PRINT_COLORS;

/** Filled and hollow dots tell the two series apart in black and white. */
const SERIES_STYLES = [
  { color: PRINT_COLORS.primary, dotFill: PRINT_COLORS.primary },
  { color: PRINT_COLORS.secondary, dotFill: 'white' },
] as const;

const PLOT_INSETS_PX = { left: 30, right: 30, top: 12, bottom: 24 };
const MAX_LARGE_DOT_COUNT = 40;
const MARKER_TRACK_HEIGHT_PX = 12;
const MARKER_HEIGHT_PX = 14;
/** Room for a label such as `10–12`. */
const MIN_MARKER_DISTANCE_PX = 42;
const LEGEND_SYMBOL_WIDTH_PX = 18;
/** A legend item's symbol and margins. */
const LEGEND_ITEM_INSET_PX = LEGEND_SYMBOL_WIDTH_PX + 19;
const THRESHOLD_STROKE = markup`stroke="${TEXT_COLOR}" stroke-dasharray="5 3"`;
const MARKER_STROKE = markup`stroke="${TEXT_COLOR}" stroke-dasharray="1 2"`;

export interface Chart {
  points: readonly ChartPoint[];
  definition: MetricDefinition<Reading>;
  /** Replaces the legend's list of threshold values. */
  thresholdLabel?: string;
  /** The wall-clock times of the medication changes, in order. They are numbered from 1. */
  markerTimesMs: readonly number[];
}

function renderAxes(geometry: ChartGeometry, plot: PlotArea, context: ReportContext): Markup {
  const { formatter } = context;
  const valueTicks = geometry.valueTicks.map(
    ({
      value,
      y,
    }) => markup`<path d="M${plot.left} ${y}H${plot.right}" stroke="${RULE_COLOR}" stroke-width="0.6"/>
      <text x="${plot.left - 6}" y="${y + 4}" text-anchor="end">${formatValueTick(value, geometry.valueTicks, formatter)}</text>`,
  );
  const timeTicks = geometry.timeTicks.map(
    (tick) => markup`<path d="M${tick.x} ${plot.bottom}v4" stroke="${MUTED_COLOR}"/>
      <text x="${tick.x}" y="${plot.bottom + 16}" text-anchor="middle">${formatTimeTick(tick, formatter)}</text>`,
  );
  return markup`<g class="number" fill="${MUTED_COLOR}">${valueTicks}${timeTicks}</g>
    <path d="M${plot.left} ${plot.bottom}H${plot.right}" stroke="${MUTED_COLOR}"/>`;
}

function renderSeries({ linePath, bandPath, dots }: SeriesGeometry, seriesIndex: number): Markup {
  const { color, dotFill } = SERIES_STYLES[seriesIndex] ?? SERIES_STYLES[0];
  const radiusPx = dots.length > MAX_LARGE_DOT_COUNT ? 1.9 : 2.6;
  const circles = dots.map(
    ({ x, y }) => markup`<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radiusPx}"/>`,
  );
  return markup`<path d="${bandPath}" fill="${color}" fill-opacity="0.14"/>
    <g stroke="${color}" stroke-width="1.1" stroke-linejoin="round" fill="${dotFill}">
    <path d="${linePath}" fill="none"/>${circles}</g>`;
}

function renderMarkerLabel(x: number, label: string): Markup {
  const widthPx = MARKER_HEIGHT_PX + 6 * (label.length - 1);
  return markup`<rect x="${x - widthPx / 2}" y="6" width="${widthPx}" height="${MARKER_HEIGHT_PX}" rx="7" fill="${TEXT_COLOR}"/>
    <text class="label" x="${x}" y="16.7" text-anchor="middle" fill="white">${label}</text>`;
}

/** Changes that are close together share one label, such as `2–4`. */
function renderMarkers(positions: readonly number[], plot: PlotArea): Markup {
  const lines = [...new Set(positions.map(Math.round))].map(
    (x) => markup`<path d="M${x} ${plot.top - 4}V${plot.bottom}" ${MARKER_STROKE}/>`,
  );
  const markers = positions.map((x, index) => ({ x, number: index + 1 }));
  const labels = clusterMarkers(markers, ({ x }) => x, MIN_MARKER_DISTANCE_PX).map(
    ({ x, items }) => {
      const numbers = new Set([items[0]?.number, items.at(-1)?.number]);
      return renderMarkerLabel(x, [...numbers].join('–'));
    },
  );
  return markup`${lines}${labels}`;
}

function createLegend(chart: Chart, thresholdTexts: string[], context: ReportContext): Block {
  const { t } = context.formatter;
  const { series } = chart.definition;
  const items = (series.length > 1 ? series : []).map(({ label }, index) => ({
    label,
    symbol: renderSeries({ linePath: 'M0 5h18', bandPath: '', dots: [{ x: 9, y: 5 }] }, index),
  }));
  if (thresholdTexts.length > 0) {
    const values = thresholdTexts.join(' · ');
    items.push({
      label: chart.thresholdLabel ?? t('history.thresholds', { values }),
      symbol: markup`<path d="M0 5h18" ${THRESHOLD_STROKE}/>`,
    });
  }
  if (chart.markerTimesMs.length > 0) {
    const symbol = markup`<path d="M14 0v10" ${MARKER_STROKE}/>`;
    items.push({ label: t('history.changes.legend'), symbol });
  }

  const entries = items.map(
    ({ label, symbol }) =>
      markup`<p class="caption"><svg width="${LEGEND_SYMBOL_WIDTH_PX}" height="10">${symbol}</svg>${label}</p>`,
  );
  const text = items.map(({ label }) => label).join(' ');
  const textWidthPx = context.widthPx - items.length * LEGEND_ITEM_INSET_PX;
  return {
    content: markup`<div class="legend">${entries}</div>`,
    heightPx: estimateTextHeight(text, 'caption', textWidthPx),
  };
}

/** heightPx is that of the drawing, without its legend. */
export function createChart(chart: Chart, heightPx: number, context: ReportContext): Block {
  const { points, definition, markerTimesMs } = chart;
  const { widthPx, range, formatter } = context;
  const plot = {
    left: PLOT_INSETS_PX.left,
    right: widthPx - PLOT_INSETS_PX.right,
    top: PLOT_INSETS_PX.top + (markerTimesMs.length > 0 ? MARKER_TRACK_HEIGHT_PX : 0),
    bottom: heightPx - PLOT_INSETS_PX.bottom,
  };
  const labelFontSize = TEXT_STYLES.number.fontSizePx;
  const geometry = calculateChartGeometry({
    points,
    range,
    plot,
    valueAxis: definition,
    labelFontSize,
  });
  const thresholdTexts = geometry.thresholds.map(({ value }) =>
    formatter.formatNumber(value, definition.fractionDigits),
  );
  const thresholds = geometry.thresholds.map(
    ({ y }, index) => markup`<path d="M${plot.left} ${y}H${plot.right}" ${THRESHOLD_STROKE}/>
      <text class="value" x="${plot.right + 4}" y="${y + 4}" fill="${TEXT_COLOR}">${thresholdTexts[index] ?? ''}</text>`,
  );
  const content = markup`<svg width="${widthPx}" height="${heightPx}" role="img" aria-label="${definition.name}">
    ${renderAxes(geometry, plot, context)}${thresholds}
    ${renderMarkers(markerTimesMs.map(geometry.getX), plot)}${geometry.series.map(renderSeries)}</svg>`;
  return stackBlocks([{ content, heightPx }, createLegend(chart, thresholdTexts, context)]);
}
