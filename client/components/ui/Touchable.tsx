import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children' | 'disabled'
> {
  /** The accessible name. */
  label: string;
  /** When it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control. */
export function Touchable({
  label,
  onPress,
  isDisabled,
  role = 'button',
  style,
  pressedStyle,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { runAction } = useExclusiveAction(onPress);
  const handlePress = useDoubleTapGuard(runAction, label);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
