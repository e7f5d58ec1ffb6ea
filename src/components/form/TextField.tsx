import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

/** Identifies a form field whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export type TextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  InputBoxProps;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, label, hint, ...inputProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <InputBox
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        hasError={error !== undefined}
      />
    </Field>
  );
}

export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="decimal" autoCorrect={false} {...props} />;
}
