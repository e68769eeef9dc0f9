import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS, METRIC_COLORS, withOpacity } from '../../../theme/colors';

const FURNITURE_COLOR = withOpacity(COLORS.secondaryText, 0.45);

/** Decorative: a seated person with the back against a chair and the cuffed arm on a table. */
export function PostureDrawing(): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={216} height={153} viewBox="0 0 240 170">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={FURNITURE_COLOR} strokeWidth={5}>
            <Path d="M48 52V163M48 124H108V163M106 90H212M198 90V163" />
            <Path d="M20 167H224" strokeWidth={2} />
          </G>
          <Circle cx={70} cy={20} r={15} fill={COLORS.accent} />
          <Path d="M66 54V106" stroke={COLORS.accent} strokeWidth={28} />
          <Path d="M64 112H124V156" stroke={COLORS.accent} strokeWidth={17} />
          <Path d="M122 160H142" stroke={COLORS.accent} strokeWidth={9} />
          <Path d="M70 53L102 80H144" stroke={COLORS.text} strokeWidth={12} />
          <Path
            d="M96 64C118 38 146 48 166 72"
            stroke={METRIC_COLORS.bloodPressure}
            strokeWidth={2.5}
          />
          <Path
            d="M79 60.5L94 73"
            stroke={METRIC_COLORS.bloodPressure}
            strokeWidth={19}
            strokeLinecap="butt"
          />
          <Rect x={164} y={59} width={38} height={28} rx={6} fill={METRIC_COLORS.bloodPressure} />
          <Rect x={170} y={65} width={26} height={12} rx={2} fill={COLORS.onBadge} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
