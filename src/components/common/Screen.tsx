import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  /** Stays above the scrolling content; usually a StackHeader. */
  header?: ReactNode;
  /** The primary action. It stays within thumb reach and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({ header, footer, scrollRef, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <ScreenBackground>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          style={[
            styles.footer,
            { paddingBottom: bottomInset + SPACING.md },
            isKeyboardVisible && styles.raisedFooter,
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  raisedFooter: { backgroundColor: COLORS.sheet },
});
