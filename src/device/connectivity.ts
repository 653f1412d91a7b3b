import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '@/services';

export function createDeviceConnectivity(): Connectivity {
  // By default NetInfo polls a third-party URL on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which must not disable the app.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
