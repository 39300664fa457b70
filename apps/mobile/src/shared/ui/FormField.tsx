import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** Shown in place of the schema's own message when the value is refused. */
  errorText?: string;
}

/** A field bound to react-hook-form. The form holds the typed text; its schema turns that into a value. */
export function FormField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  errorText,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (errorText ?? error.message)}
    />
  );
}
