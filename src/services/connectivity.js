import NetInfo from '@react-native-community/netinfo';

/** Makes "online" mean that the Daytile server answers. NetInfo's default probes a third party. */
export const configureConnectivity = (baseUrl) =>
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

/** An unknown state counts as online. Returns the unsubscriber. */
export const subscribeToConnectivity = (listener) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
