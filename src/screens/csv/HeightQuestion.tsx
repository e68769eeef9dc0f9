import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/common/FieldError';
import { Row } from '../../components/common/Row';
import { TextField } from '../../components/common/TextField';
import { HEIGHT_LIMITS_CM } from '../../domain/readings/bmi';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHeight } from '../../i18n/metrics/bmi';
import { SPACING } from '../../theme/layout';

import { QuestionCard } from './Questions';
import type { HeightInput } from './useHeightInput';

const HEIGHT_UNITS = { metric: ['cm'], imperial: ['ft', 'in'] } as const;

export function HeightQuestion({ input }: { input: HeightInput }): ReactElement {
  const formatter = useFormatter();
  const { t, unitSystem } = formatter;
  const error = t('csv.question.heightError', {
    min: formatHeight(HEIGHT_LIMITS_CM.min, formatter),
    max: formatHeight(HEIGHT_LIMITS_CM.max, formatter),
  });
  return (
    <QuestionCard
      title={t('csv.question.height')}
      hint={t('csv.question.heightHint')}
      isAnswered={input.isValid}
    >
      <Row gap={SPACING.md} style={styles.fields}>
        {HEIGHT_UNITS[unitSystem].map((unit) => (
          <View key={unit} style={styles.field}>
            <TextField
              label={`${t('readings.height')} (${t(`readings.unit.${unit}`)})`}
              keyboardType="decimal-pad"
              maxLength={6}
              value={input.texts[unit]}
              onChangeText={(text) => input.setText(unit, text)}
            />
          </View>
        ))}
      </Row>
      <FieldError message={input.showsError ? error : undefined} />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  field: { flex: 1 },
});
