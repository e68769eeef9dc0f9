import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/layout';

import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Must include a control that closes the sheet. */
  children: ReactNode;
}

/** A modal panel at the bottom of the screen, shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      // After a prevented back swipe on iOS, the stack refocuses the input under the sheet.
      onShow={() => Keyboard.dismiss()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + SPACING.xl }]}
        />
        {/* A flattened view is no native ancestor of its children, so it gets no escape gesture. */}
        <View collapsable={false} style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            <Text variant="heading">{title}</Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim, flex: 1 },
  outside: { flexGrow: 1 },
  sheet: {
    alignSelf: 'center',
    backgroundColor: COLORS.sheet,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
