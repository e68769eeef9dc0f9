import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type SchemaForm<TValues extends FieldValues, TOutput> = UseFormReturn<
  TValues,
  unknown,
  TOutput
>;

/** Does not validate on change, so that no error appears for a value that is half typed. */
export function useSchemaForm<TValues extends FieldValues, TOutput>(
  schema: z.ZodType<TOutput, TValues>,
  getDefaultValues: () => DefaultValues<TValues>,
): SchemaForm<TValues, TOutput> {
  const [defaultValues] = useState(getDefaultValues);
  return useForm<TValues, unknown, TOutput>({
    defaultValues,
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
}

/** Resolves to the schema's output, or shows the form's errors and resolves to null. */
export function submitForm<TValues extends FieldValues, TOutput>(
  form: SchemaForm<TValues, TOutput>,
): Promise<TOutput | null> {
  return new Promise((resolve, reject) => {
    form
      .handleSubmit(resolve, () => resolve(null))()
      .catch(reject);
  });
}
