import NetInfo from '@react-native-community/netinfo';
import type { Connection } from './environment';

export function deviceConnection(baseUrl: string): Connection {
  // Left alone, NetInfo would probe a third party's host.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
