import { healthRoutes } from '@nabda/core/contract/health'
import NetInfo from '@react-native-community/netinfo'
import type { Network } from '../services/phone'

export function createNetwork(baseUrl: string): Network {
  // Left alone, NetInfo polls Google on iOS. Configuring drops its listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: baseUrl + healthRoutes.checkHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  })

  return {
    watch: (listener) =>
      // Null means not known yet, which must not disable her buttons.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  }
}
