import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../../components/common/ProgressRing';
import { Text } from '../../../components/common/Text';
import { MS_PER_SECOND, padTwoDigits } from '../../../domain/dates/localDate';
import { getRemainingSeconds } from '../../../domain/monitoring/timer';
import type { Timer } from '../../../domain/monitoring/timer';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import { SPACING } from '../../../theme/layout';

const POLL_INTERVAL_MS = 250;
const MAX_RING_SIZE = 240;
const RING_HEIGHT_RATIO = 0.32;

interface CountdownProps {
  timer: Timer;
  title: string;
  message: string;
  onFinish: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

/** Reads the clock instead of counting ticks, because timers stop while the app is suspended. */
export function Countdown({
  timer,
  title,
  message,
  onFinish,
  children,
}: CountdownProps): ReactElement {
  const { clock, system } = useServices();
  const { height } = useLayout();
  const [epochMs, setEpochMs] = useState(() => clock.getNow().epochMs);
  const remainingSec = getRemainingSeconds(timer, epochMs);
  const isFinished = remainingSec === 0;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(title);

  useEffect(() => {
    const interval = setInterval(() => setEpochMs(clock.getNow().epochMs), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  const finish = useEffectEvent(() => {
    system.playHaptic('success');
    onFinish();
  });
  useEffect(() => {
    if (isFinished) finish();
  }, [isFinished]);

  return (
    <View style={styles.container}>
      <ProgressRing
        progress={1 - remainingSec / timer.durationSec}
        size={Math.min(MAX_RING_SIZE, height * RING_HEIGHT_RATIO)}
        strokeWidth={12}
        animationDurationMs={MS_PER_SECOND}
      >
        <Text role="timer" variant="figureMain">
          {`${Math.floor(remainingSec / 60)}:${padTwoDigits(remainingSec % 60)}`}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xl,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
});
