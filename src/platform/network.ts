import NetInfo from '@react-native-community/netinfo';

// Whether the device has a connection, as the system tells it.

// Left on, netinfo would call a server of Google's every minute. This must come before the first listener.
NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: false });

/** Tells `listener` now and on each change, until the returned function is called. An unknown state is not offline. */
export function watchOffline(listener: (offline: boolean) => void): () => void {
    return NetInfo.addEventListener((state) => listener(state.isConnected === false));
}
