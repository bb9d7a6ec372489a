import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACING, createTint, type ColorName } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/useColors';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  plain: 'accent',
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows the busy state for work that was not started by a press. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading = false,
  style,
  testID,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning } = useExclusiveAction(() => (isLoading ? undefined : onPress()));
  const isBusy = isLoading || isRunning;
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={runAction}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      testID={testID}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input + 2,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: {
    backgroundColor: createTint(colors.error),
    borderWidth: 1,
    borderColor: colors.error,
  },
  plain: { minHeight: 48 },
}));
