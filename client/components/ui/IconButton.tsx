import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { RADIUS, TOUCH_TARGET, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useColors';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  color,
  iconSize = 24,
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...touchableProps}>
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surfaceRaised },
}));
