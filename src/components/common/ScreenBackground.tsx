import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKGROUND_GRADIENT, COLORS } from '../../theme/colors';
import { MAX_CONTENT_WIDTH } from '../../theme/layout';

/** The gradient, with content clear of the status bar. For screens with their own scrolling list. */
export function ScreenBackground({ children }: { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient {...BACKGROUND_GRADIENT} style={styles.background}>
      <View style={[styles.content, { marginTop: insets.top }]}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: COLORS.background, flex: 1 },
  content: { alignSelf: 'center', flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
});
