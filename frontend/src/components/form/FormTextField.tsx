import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to a string field of a form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
