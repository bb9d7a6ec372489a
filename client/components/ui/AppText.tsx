import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useWordFit } from '@/hooks/useWordFit';

/** Large type grows less, as in the platforms' own text styles, so that its words still fit. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.7,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits the same width, for counts and timers. */
  isTabular?: boolean;
}

/** `numberOfLines` applies at the default text size and grows with the font scale. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  numberOfLines,
  maxFontSizeMultiplier = MAX_FONT_SCALE_BY_VARIANT[variant],
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  const wordFitProps = useWordFit(textProps.children, maxFontScale);
  return (
    <Text
      {...wordFitProps}
      numberOfLines={numberOfLines && Math.round(numberOfLines * Math.max(1, fontScale))}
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
