import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services/ServicesContext';

export function createNetInfoNetworkService(): NetworkService {
  // The default check polls a Google URL. The app tests reachability against its own backend.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
