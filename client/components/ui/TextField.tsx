import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';

const COUNTER_THRESHOLD = 0.9;

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'field' | 'style'> {
  /** Shows a counter near this length. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  highlightLabel,
  style,
  testID,
  characterLimit = Infinity,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactNode {
  const field = { label, error, warning, highlightLabel, testID };
  const length = inputProps.value?.length ?? 0;
  const isNearLimit = length > characterLimit * COUNTER_THRESHOLD;
  return (
    <Field {...field} hint={isNearLimit ? `${length} / ${characterLimit}` : hint} style={style}>
      <InputBox field={field} style={inputStyle} {...inputProps} />
    </Field>
  );
}
