import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { COLORS, STATUS_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

const ACTIVATION_DISTANCE = 16;
/** Far enough that an unsteady tap or scroll does not delete. */
const DELETION_DISTANCE = 110;
const RETURN_DURATION_MS = 150;

interface SwipeToDeleteProps {
  /** Names the gesture for tests. */
  testID: string;
  /** Receives false when a touch begins, and true when that touch becomes a swipe. */
  onSwipeChange: (isSwipe: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

/**
 * The row always slides back, so it holds no state that list recycling or a failed deletion could
 * leave behind.
 */
export function SwipeToDelete({
  testID,
  onSwipeChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => scheduleOnRN(onSwipeChange, false))
    .onStart(() => scheduleOnRN(onSwipeChange, true))
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX <= -DELETION_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        <Animated.View style={slideStyle}>
          {children}
          <View aria-hidden style={styles.action}>
            <Icon name="trash" color={COLORS.onBadge} />
            <Text variant="bodyStrong" color={COLORS.onBadge}>
              {t('common.delete')}
            </Text>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  action: {
    alignItems: 'center',
    backgroundColor: STATUS_COLORS.high,
    bottom: 0,
    flexDirection: 'row',
    gap: SPACING.sm,
    left: '100%',
    paddingLeft: SPACING.lg,
    position: 'absolute',
    top: 0,
    width: '100%',
  },
});
