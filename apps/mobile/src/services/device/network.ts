import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { Network } from "../network";

export const deviceNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};
