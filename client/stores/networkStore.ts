import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}

/** Keeps `isOnline` current until the returned function is called. */
export function startNetworkMonitor(apiUrl: string): () => void {
  // NetInfo's default reachability URL belongs to Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    useNetworkStore.setState({ isOnline: isConnected !== false && isInternetReachable !== false });
  });
}
