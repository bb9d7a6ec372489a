import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

/** Lays out its children vertically. */
export function Stack({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactNode {
  return (
    <Stack align={align} style={[styles.row, canWrap && styles.wrap, style]} {...stackProps} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
