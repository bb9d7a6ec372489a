import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** Returns true on a narrow phone or with large text, where side-by-side content should stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
