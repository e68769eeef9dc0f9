import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

interface ProgressStateProps {
  title: string;
  /** From 0 to 1. Omit it when the duration is unknown. */
  progress?: number;
}

/** The body of a screen during long work. */
export function ProgressState({ title, progress }: ProgressStateProps): ReactElement {
  const { formatPercent } = useFormatter();
  const percent = progress === undefined ? undefined : Math.floor(progress * 100);
  useAnnouncement(title);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <ProgressRing progress={progress ?? 0} size={112} strokeWidth={10} animationDurationMs={150}>
        {percent === undefined ? (
          <ActivityIndicator size="large" color={COLORS.accent} aria-hidden />
        ) : (
          <Text variant="figureRow" maxScale={1.3}>
            {formatPercent(percent)}
          </Text>
        )}
      </ProgressRing>
      <Text variant="bodyStrong" isCentered>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    paddingVertical: SPACING.xxl,
  },
});
