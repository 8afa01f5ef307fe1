import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  type Resolver,
  useController,
  useForm,
  useWatch,
} from 'react-hook-form';
import type * as z from 'zod';

export function useZodForm<T extends FieldValues>(
  schema: z.ZodType<T>,
  defaults: Partial<T>,
) {
  return useForm<T>({
    resolver: zodResolver(schema as z.ZodType<T, T>) as Resolver<T>,
    defaultValues: defaults as DefaultValues<T>,
  });
}

export interface BoundField<T extends FieldValues> {
  control: Control<T>;
  name: FieldPath<T>;
  label: string;
  hint?: string;
}

export function useField<Value, T extends FieldValues>({
  control,
  name,
}: Pick<BoundField<T>, 'control' | 'name'>) {
  const { field, fieldState } = useController({ control, name });
  // `field.value` would show the default again once the field is cleared.
  const value = get(useWatch({ control }), name) as Value | undefined;
  return {
    value,
    error: fieldState.error?.message,
    onChange: field.onChange as (value: Value | undefined) => void,
    attach: field.ref,
  };
}
