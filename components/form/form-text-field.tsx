import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField } from '@/design-system';

type FormTextFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name' | 'rules'
> &
  Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'error'>;

/** A `TextField` bound to a field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
