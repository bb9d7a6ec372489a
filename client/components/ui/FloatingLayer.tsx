import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import type { ToastOptions } from '@/stores/toastStore';

/** Clears a form's footer. */
const BOTTOM_MARGIN = 88;

interface FloatingLayerProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  edge: ToastOptions['edge'];
  /** Extra distance from `edge`. */
  offset?: number;
}

/** Positions a transient message over the screen. Touches pass through it. */
export function FloatingLayer({ edge, offset = 0, ...viewProps }: FloatingLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const position =
    edge === 'bottom'
      ? { bottom: insets.bottom + BOTTOM_MARGIN + offset }
      : { top: insets.top + SPACING.sm + offset };
  return <View style={[styles.layer, position]} {...viewProps} />;
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
