import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Stack } from '@/components/ui';
import { createTint } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const HEXAGON_PATH = 'M28 2L50.5 15V41L28 54L5.5 41V15Z';
const ICON_SCALE = 0.38;

interface BadgeHexagonProps {
  icon: LucideIcon;
  isEarned: boolean;
  size?: number;
}

export function BadgeHexagon({ icon, isEarned, size = 56 }: BadgeHexagonProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Path
          d={HEXAGON_PATH}
          fill={isEarned ? createTint(colors.warning) : 'none'}
          stroke={isEarned ? colors.warning : colors.border}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon icon={icon} color={isEarned ? 'warning' : 'textSecondary'} size={size * ICON_SCALE} />
      </Stack>
    </View>
  );
}
