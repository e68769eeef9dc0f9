import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPathByValue, FieldValues } from 'react-hook-form';

import { ChipGroup } from '../../components/common/ChipGroup';
import { Field } from '../../components/common/Field';
import type { Option } from '../../components/common/OptionButton';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { SchemaForm } from '../../hooks/useSchemaForm';

interface ChoiceFieldProps<TValues extends FieldValues, TOutput> {
  form: SchemaForm<TValues, TOutput>;
  name: FieldPathByValue<TValues, string | null>;
  label: string;
  options: readonly Option<string>[];
  /** Shows chips, of which the selected one is cleared by a second tap, instead of segments. */
  isOptional?: boolean;
  /** Shown while the schema refuses the field. */
  errorMessage?: string;
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  form,
  name,
  label,
  options,
  isOptional = false,
  errorMessage,
}: ChoiceFieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const selectedValue: string | null = field.value;

  function selectValue(value: string): void {
    field.onChange(isOptional && value === selectedValue ? null : value);
    form.clearErrors(name);
  }

  return (
    <Field label={label} error={fieldState.error && errorMessage}>
      {isOptional ? (
        <ChipGroup
          label={label}
          options={options}
          selectedValues={[selectedValue]}
          onPress={selectValue}
        />
      ) : (
        <SegmentedControl
          label={label}
          options={options}
          value={selectedValue}
          onChange={selectValue}
        />
      )}
    </Field>
  );
}
