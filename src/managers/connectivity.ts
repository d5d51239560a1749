import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as online: the page's own load then decides. */
export const isOffline = (): Promise<boolean> =>
  NetInfo.refresh().then(
    state => state.isConnected === false,
    () => false,
  );
