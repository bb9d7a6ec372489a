import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, SPACING, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles, useActiveScheme, useColors } from '@/hooks/useColors';
import { useInputBoxStyle, type FieldProps } from './Field';

export interface InputBoxProps extends TextInputProps {
  field: Omit<FieldProps, 'style'>;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The bordered text input inside TextField and SearchField. */
export function InputBox({
  field,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useActiveScheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(field, isFocused);
  return (
    <View style={boxStyle}>
      {leading}
      <TextInput
        aria-label={field.label}
        testID={field.testID}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        // iOS colours the cursor with it. Android would draw an opaque highlight.
        selectionColor={Platform.select({ ios: colors.accent })}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
