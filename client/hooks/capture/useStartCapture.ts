import { useNavigation } from '@react-navigation/native';
import type { CaptureKind } from '@shared/draft';

const ROUTE_BY_KIND = { scan: 'Scan', voice: 'Dictate' } as const;

/** Returns a function that opens Scan or Dictate. */
export function useStartCapture(): (kind: CaptureKind) => Promise<void> {
  const navigation = useNavigation();
  return async (kind) => {
    navigation.navigate(ROUTE_BY_KIND[kind]);
  };
}
