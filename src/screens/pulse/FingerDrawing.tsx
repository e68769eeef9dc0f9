import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS, METRIC_COLORS, STATUS_COLORS } from '../../theme/colors';

const SKIN_COLOR = '#F6C9B4';
const CREASE_COLOR = '#C98F7A';

/** The back of a phone. The fingertip is translucent, so the lens and flash show under it. */
export function FingerDrawing({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('pulse.drawing')}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <ClipPath id="drawingBounds">
            <Circle cx={100} cy={100} r={100} />
          </ClipPath>
          <RadialGradient id="litFingertip" gradientUnits="userSpaceOnUse" cx={80} cy={70} r={62}>
            <Stop offset={0} stopColor={STATUS_COLORS.crisis} stopOpacity={0.5} />
            <Stop offset={0.5} stopColor={METRIC_COLORS.pulse} stopOpacity={0.75} />
            <Stop offset={1} stopColor={SKIN_COLOR} />
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={100} r={100} fill={COLORS.control} />
        <G clipPath="url(#drawingBounds)">
          <Rect
            x={46}
            y={28}
            width={108}
            height={200}
            rx={20}
            fill={COLORS.onBadge}
            stroke={COLORS.secondaryText}
            strokeWidth={3}
          />
          <Path
            d="M56 72C51 54 60 41 73 39C87 36 99 44 104 60L166 210H100Z"
            fill="url(#litFingertip)"
            stroke={SKIN_COLOR}
            strokeWidth={2}
          />
          <Path
            d="M91 129Q103 128 114 120M95 137Q105 136 115 129M109 180Q123 179 136 170"
            fill="none"
            stroke={CREASE_COLOR}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <Circle
            cx={78}
            cy={61}
            r={11}
            fill={COLORS.onBadge}
            stroke={COLORS.text}
            strokeWidth={3}
          />
          <Circle cx={78} cy={61} r={4} fill={STATUS_COLORS.low} />
          <Circle cx={86} cy={87} r={5} fill={STATUS_COLORS.elevated} />
          <Path
            d="M86 78V76M86 96V98M77 87H75M95 87H97M80 81L78 79M92 93L94 95M80 93L78 95M92 81L94 79"
            stroke={COLORS.text}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
