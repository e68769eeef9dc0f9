import { curveMonotoneX, line } from 'd3-shape';
import { useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { WAVEFORM_POINT_COUNT } from '../../domain/pulse/pulseCheck';
import { useLayout } from '../../hooks/useLayout';
import { COLORS, METRIC_COLORS } from '../../theme/colors';

import type { LiveCheck } from './liveCheck';

const SCREEN_HEIGHT_RATIO = 0.1;
const DOT_RADIUS = 5;

const createPath = line().curve(curveMonotoneX).digits(1);

/** The newest value is at the right edge; a short waveform leaves the left side empty. */
function toPoints(values: readonly number[], width: number, height: number): [number, number][] {
  const stepWidth = (width - DOT_RADIUS) / (WAVEFORM_POINT_COUNT - 1);
  const firstIndex = WAVEFORM_POINT_COUNT - values.length;
  return values.map((value, index) => [
    (firstIndex + index) * stepWidth,
    height / 2 - value * (height / 2 - DOT_RADIUS),
  ]);
}

/** The only component that renders for every frame. */
export function Waveform({ check }: { check: LiveCheck }): ReactElement {
  const values = useSyncExternalStore(check.subscribe, check.getWaveform);
  const [width, setWidth] = useState(0);
  const height = Math.round(useLayout().height * SCREEN_HEIGHT_RATIO);
  const points = toPoints(values, width, height);
  const newestPoint = points.at(-1);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="waveformFade" gradientUnits="userSpaceOnUse" x1={0} x2={width}>
            <Stop offset={0} stopColor={METRIC_COLORS.pulse} stopOpacity={0.1} />
            <Stop offset={0.45} stopColor={METRIC_COLORS.pulse} />
          </LinearGradient>
        </Defs>
        {newestPoint ? (
          <>
            <Path
              d={createPath(points) ?? ''}
              fill="none"
              stroke="url(#waveformFade)"
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle cx={newestPoint[0]} cy={newestPoint[1]} r={DOT_RADIUS} fill={COLORS.text} />
          </>
        ) : (
          <Line
            x2={width}
            y1={height / 2}
            y2={height / 2}
            stroke={COLORS.border}
            strokeWidth={3}
            strokeDasharray={[6, 6]}
          />
        )}
      </Svg>
    </View>
  );
}
