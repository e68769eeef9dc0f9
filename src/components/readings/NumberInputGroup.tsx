import { useRef } from 'react';
import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { NumberRange } from '../../domain/numbers';
import { createIntegerSchema, isIntegerComplete } from '../../domain/readings/forms/numberInput';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { SPACING } from '../../theme/layout';
import { FieldError } from '../common/FieldError';
import { Row } from '../common/Row';

import { NumberInput } from './NumberInput';
import type { NumberInputHandle } from './NumberInput';

export interface NumberInputDefinition<TValues extends FieldValues> {
  name: FieldPathByValue<TValues, string>;
  label: string;
  /** Replaces the label for screen readers, where two inputs share one label. */
  accessibleName?: string;
  caption: string;
  characterCount: number;
  /** Selects the keypad without a separator, and advances the focus after a complete value. */
  integerLimits?: NumberRange;
  /** Takes one of INPUT_ERRORS. */
  formatError: (error: string) => string;
}

interface NumberInputGroupProps<TValues extends FieldValues, TOutput> {
  form: SchemaForm<TValues, TOutput>;
  inputs: readonly NumberInputDefinition<TValues>[];
  autoFocusName?: FieldPathByValue<TValues, string>;
}

/**
 * A row of large inputs with their errors below it. An error appears when the value is complete,
 * the input is left or the form is submitted; for a blank input, only after a submission.
 */
export function NumberInputGroup<TValues extends FieldValues, TOutput>({
  form,
  inputs,
  autoFocusName,
}: NumberInputGroupProps<TValues, TOutput>): ReactElement {
  const { control } = form;
  const names = inputs.map(({ name }) => name);
  const formState = useFormState({ control });
  const texts: readonly string[] = useWatch({ control, name: names });
  const handles = useRef<(NumberInputHandle | null)[]>([]);

  const errorMessages = inputs.map(({ name, formatError }, index) => {
    const error = form.getFieldState(name, formState).error?.message;
    const isDue = formState.isSubmitted || texts[index] !== '';
    return error && isDue ? formatError(error) : undefined;
  });

  function validateInputs(): void {
    void form.trigger(names);
  }

  function focusNextInput(index: number): void {
    handles.current[index + 1]?.focus();
  }

  function handleTyping(index: number, text: string, previousText: string): void {
    const limits = inputs[index]?.integerLimits;
    form.clearErrors(names[index]);
    if (!limits || !isIntegerComplete(text, limits)) return;

    validateInputs();
    // Deleting, or correcting one number of a filled form, leaves the focus where it is.
    const isNextBlank = texts[index + 1] === '';
    const isValid = createIntegerSchema(limits).safeParse(text).success;
    if (isValid && isNextBlank && text.length >= previousText.length) focusNextInput(index);
  }

  return (
    <View style={styles.group}>
      <Row wraps style={styles.inputs}>
        {inputs.map((input, index) => (
          <Controller
            key={input.name}
            control={control}
            name={input.name}
            render={({ field }) => (
              <NumberInput
                ref={(handle) => {
                  handles.current[index] = handle;
                }}
                label={input.label}
                aria-label={input.accessibleName}
                caption={input.caption}
                characterCount={input.characterCount}
                hasError={errorMessages[index] !== undefined}
                autoFocus={input.name === autoFocusName}
                inputMode={input.integerLimits ? 'numeric' : 'decimal'}
                submitBehavior={index < inputs.length - 1 ? 'submit' : 'blurAndSubmit'}
                value={field.value}
                onChangeText={(text) => {
                  field.onChange(text);
                  handleTyping(index, text, field.value);
                }}
                onSubmitEditing={() => focusNextInput(index)}
                onBlur={validateInputs}
              />
            )}
          />
        ))}
      </Row>
      {[...new Set(errorMessages)].map(
        (message) => message && <FieldError key={message} message={message} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  inputs: { alignItems: 'stretch' },
});
