import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type Control,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../common/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a field of a form. `props` take precedence over the binding. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
