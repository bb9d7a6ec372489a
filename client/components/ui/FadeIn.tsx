import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DURATION_MS } from '@/constants/theme';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

interface FadeInProps extends ViewProps {
  /** The vertical offset from which the view slides in. */
  offsetY?: number;
}

/** A view that fades in once, on mount. */
export function FadeIn({ offsetY = 0, style, ...viewProps }: FadeInProps): ReactNode {
  const progress = useAnimatedNumber(1, DURATION_MS.enter);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
