import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

export const LABEL_HEIGHT = 18;
const CENTERED_LABEL_WIDTH = 44;

interface ChartLabelProps {
  text: string;
  /** The centre of the text, or its left edge with `isLeftAligned`. */
  x: number;
  /** The top edge. */
  y: number;
  isLeftAligned?: boolean;
  isEmphasized?: boolean;
  color?: ColorName;
}

/**
 * Text at a position in a ChartFrame. It keeps its size, like the chart: the text around a chart
 * repeats the values for large type and screen readers.
 */
export function ChartLabel({
  text,
  x,
  y,
  isLeftAligned,
  isEmphasized,
  color = 'textSecondary',
}: ChartLabelProps): ReactNode {
  return (
    <AppText
      aria-hidden
      variant={isEmphasized ? 'captionStrong' : 'caption'}
      color={isEmphasized ? 'text' : color}
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, !isLeftAligned && styles.centered, { left: x, top: y }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: LABEL_HEIGHT },
  centered: {
    width: CENTERED_LABEL_WIDTH,
    marginLeft: -CENTERED_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
