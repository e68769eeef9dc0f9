import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and a hint and an error below it. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="captionStrong" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {hint ? <Text variant="caption">{hint}</Text> : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
});
