import { addNetworkStateListener } from "expo-network";

/** Only a hint that it is worth trying again. Whether the server answers is found out by asking it. */
export const network = {
  onChange(listener) {
    let last;
    // Android reports every change of signal strength too.
    const subscription = addNetworkStateListener(({ type, isInternetReachable }) => {
      const state = `${type} ${isInternetReachable}`;
      if (state !== last) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
