import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { MARK_STITCH_PATH, MARK_TALLY_PATH } from '@/constants/mark';
import { useColors } from '@/hooks/useColors';

/** The brand mark, for use on the `background` colour. */
export function Mark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G fill="none" strokeWidth={4} strokeLinecap="round">
          <Path d={MARK_TALLY_PATH} stroke={colors.text} />
          <Path d={MARK_STITCH_PATH} stroke={colors.background} strokeWidth={9} />
          <Path d={MARK_STITCH_PATH} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
