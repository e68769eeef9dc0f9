import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SURFACE_STYLE } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { OptionButton } from '../../components/common/OptionButton';
import { Row } from '../../components/common/Row';
import type { GlucoseValues } from '../../domain/readings/forms/glucoseForm';
import { MEAL_CONTEXTS } from '../../domain/readings/types';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { RADII, SPACING } from '../../theme/layout';

/** Separate buttons instead of segments, because the field starts with nothing selected. */
export function MealContextField<TOutput>({
  form,
}: {
  form: SchemaForm<GlucoseValues, TOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'context' });
  const label = t('forms.mealContext');
  return (
    <Field label={label} error={fieldState.error && t('forms.error.mealContext')}>
      <Row wraps role="radiogroup" aria-label={label} style={styles.options}>
        {MEAL_CONTEXTS.map((value) => (
          <OptionButton
            key={value}
            option={{ value, label: t(`readings.context.${value}`) }}
            role="radio"
            isSelected={value === field.value}
            onPress={() => {
              field.onChange(value);
              form.clearErrors('context');
            }}
            style={styles.option}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    ...SURFACE_STYLE,
    borderRadius: RADII.control,
    flexGrow: 1,
    minWidth: '48%',
    paddingHorizontal: SPACING.sm,
  },
});
