import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function PressableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.card, style]} pressedStyle={styles.pressed} {...touchableProps} />
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  divider: { height: 1, backgroundColor: colors.border },
}));
