import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  /** When given, the chip is a checkbox, or the `role` passed, with this checked state. */
  isSelected?: boolean;
  /** How a selected chip is drawn. */
  selectedVariant?: 'filled' | 'outlined';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** Shows `children`, or else `label`, in a pill inside a full-height touch target. */
export function Chip({
  isSelected,
  selectedVariant = 'filled',
  icon,
  trailingIcon,
  children,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const selectedColor = selectedVariant === 'filled' ? 'onAccent' : 'accent';
  const color = isSelected ? selectedColor : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles[selectedVariant]]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        {children ?? (
          <AppText variant="label" color={color} numberOfLines={2} style={styles.label}>
            {touchableProps.label}
          </AppText>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps extends ViewProps {
  /** Scrolls on one line to the edges of the screen instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup({ isScrollable, style, ...viewProps }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.wrappingGroup, style]} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollingGroup, style]}
      contentContainerStyle={styles.scrollingContent}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  outlined: { borderColor: colors.accent },
  label: { flexShrink: 1 },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollingGroup: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollingContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
