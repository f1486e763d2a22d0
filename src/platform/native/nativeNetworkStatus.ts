import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../networkStatus';

// The default reachability probe contacts Google, which is blocked in China and says nothing about
// a server on a private network.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkStatus: NetworkStatus = {
  // `isConnected` is null while unknown; requests should be attempted in that state.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
