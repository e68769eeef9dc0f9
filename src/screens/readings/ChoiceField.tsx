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
}

export function ChoiceField<TValues extends FieldValues, TOutput>({
  form,
  name,
  label,
  options,
  isOptional = false,
}: ChoiceFieldProps<TValues, TOutput>): ReactElement {
  const { field } = useController({ control: form.control, name });
  const selectedValue: string | null = field.value;

  return (
    <Field label={label}>
      {isOptional ? (
        <ChipGroup
          label={label}
          options={options}
          selectedValues={[selectedValue]}
          onPress={(value) => field.onChange(value === selectedValue ? null : value)}
        />
      ) : (
        <SegmentedControl
          label={label}
          options={options}
          value={selectedValue}
          onChange={field.onChange}
        />
      )}
    </Field>
  );
}
