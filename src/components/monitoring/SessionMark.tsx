import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionStatus } from '../../domain/monitoring/progress';
import { COLORS, withOpacity } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { Icon } from '../common/Icon';

interface SessionMarkProps {
  status: SessionStatus;
  size: number;
}

/** Each status has its own shape, so that colour is never the only difference. */
export function SessionMark({ status, size }: SessionMarkProps): ReactElement {
  const iconSize = size * 0.62;
  return (
    <View style={[styles.mark, STATUS_STYLES[status], { width: size, height: size }]}>
      {status === 'complete' && <Icon name="checkmark" size={iconSize} color={COLORS.onAccent} />}
      {status === 'partial' && <View style={styles.half} />}
      {status === 'missed' && <Icon name="remove" size={iconSize} color={COLORS.secondaryText} />}
      {status === 'due' && <Icon name="ellipse" size={size * 0.45} color={COLORS.accent} />}
      {status === 'unplanned' && <Icon name="ellipse" size={5} color={COLORS.secondaryText} />}
    </View>
  );
}

const STATUS_STYLES = StyleSheet.create({
  complete: { backgroundColor: COLORS.accent },
  partial: { borderColor: COLORS.accent, borderWidth: 2 },
  missed: { backgroundColor: COLORS.control },
  due: { borderColor: COLORS.accent, borderWidth: 2 },
  upcoming: { borderColor: withOpacity(COLORS.secondaryText, 0.55), borderWidth: 1.5 },
  unplanned: {},
});

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  half: { alignSelf: 'flex-start', backgroundColor: COLORS.accent, flex: 1, width: '50%' },
});
