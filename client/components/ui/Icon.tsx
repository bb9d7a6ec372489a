import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, createTint, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

/** An icon on a tinted circle whose diameter is `size`. */
export function IconCircle({ icon, color = 'accent', size = 36 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: createTint(colors[color]) },
      ]}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
});
