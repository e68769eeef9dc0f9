import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerCluster } from '../../domain/charts/markerClusters';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { IconCircle } from '../common/IconCircle';
import { Touchable } from '../common/Touchable';

export const MARKER_ICON = 'medical';

/** Events to mark on a chart's time axis. */
export interface MarkerOptions<TItem> {
  items: readonly TItem[];
  legendLabel: string;
  getWallClockMs: (item: TItem) => number;
  getLabel: (items: readonly TItem[]) => string;
  onSelect: (items: readonly TItem[]) => void;
}

interface ChartMarkersProps<TItem> {
  clusters: readonly MarkerCluster<TItem>[];
  options: MarkerOptions<TItem>;
}

export function ChartMarkers<TItem>({ clusters, options }: ChartMarkersProps<TItem>): ReactElement {
  return (
    <View style={styles.track}>
      {clusters.map(({ x, items }) => (
        <Touchable
          key={x}
          aria-label={options.getLabel(items)}
          onPress={() => options.onSelect(items)}
          style={[styles.marker, { left: x - MIN_TOUCH_SIZE / 2 }]}
        >
          <IconCircle name={MARKER_ICON} size={30} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE },
  marker: {
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
  },
});
