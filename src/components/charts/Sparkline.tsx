import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { SeriesValues } from '../../domain/readings/statistics';

const WIDTH = 100;
const HEIGHT = 46;
const DOT_RADIUS = 3.5;

interface SparklineProps {
  /** Oldest first. */
  values: readonly SeriesValues[];
  /** One line is drawn for each entry. */
  series: readonly { color: string }[];
  /** Keeps a trivial difference from filling the height. */
  minSpan: number;
}

/** A decorative trend with no axes. Fewer than two values draw nothing. */
export function Sparkline({ values, series, minSpan }: SparklineProps): ReactElement | null {
  if (values.length < 2) return null;
  const [min = 0, max = 0] = extent(values.flatMap((value) => value.slice(0, series.length)));
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  const getX = scaleLinear([0, values.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const getY = scaleLinear([min - margin, max + margin], [HEIGHT - DOT_RADIUS, DOT_RADIUS]);

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {series.map(({ color }, seriesIndex) => {
          const points = values.map((value, index): [number, number] => [
            getX(index),
            getY(value[seriesIndex] ?? 0),
          ]);
          const [lastX, lastY] = points.at(-1) ?? [];
          return (
            <G key={color}>
              <Path
                d={line()(points) ?? ''}
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeLinecap="round"
                fill="none"
              />
              <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
