import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits the same width, for counts and timers. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
