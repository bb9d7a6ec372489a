import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Stack, TextField, type TextFieldProps } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import { useEntryField } from '@/hooks/entry/useEntryField';
import type { TermField } from '@/lib/db';
import { SuggestionChips, SuggestionList } from './Suggestions';

interface AutocompleteFieldProps extends Pick<
  TextFieldProps,
  'placeholder' | 'characterLimit' | 'autoCapitalize'
> {
  name: TermField;
  /** Shows a long value on several lines. The value itself has no line breaks. */
  canWrap?: boolean;
}

/** A text field with suggestions below it while it has the focus. */
export function AutocompleteField({
  name,
  canWrap,
  ...textFieldProps
}: AutocompleteFieldProps): ReactNode {
  const { ref, value, onChange, onBlur, fieldProps, markChecked } = useEntryField(name);
  const [isFocused, setIsFocused] = useState(false);
  const Suggestions = name === 'procedure' ? SuggestionList : SuggestionChips;

  function selectSuggestion(suggestion: string): void {
    onChange(suggestion);
    setIsFocused(false);
    Keyboard.dismiss();
  }

  return (
    <Stack gap="xs">
      <TextField
        {...fieldProps}
        {...textFieldProps}
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(text.replace(/[\r\n]+/g, ' '))}
        onFocus={() => {
          setIsFocused(true);
          markChecked();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        multiline={canWrap}
        inputStyle={styles.input}
      />
      {isFocused && <Suggestions field={name} text={value} onSelect={selectSuggestion} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, textAlignVertical: 'center', paddingVertical: 14 },
});
