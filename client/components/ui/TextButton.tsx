import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  color?: ColorName;
}

/** A link-like action without padding, for headers, cards and running content. */
export function TextButton({
  icon,
  color = 'accent',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
