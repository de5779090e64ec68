import NetInfo from '@react-native-community/netinfo';

// Its own probe would call Google. Whether our server answers is found out by calling it.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Reports whether the device has a network at all. Returns the function that stops it. */
export const watchNetwork = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));
