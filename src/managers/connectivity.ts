import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

/**
 * An unknown state counts as online: the page's own load then decides. Android
 * reports it as not connected for a moment after NetInfo starts.
 */
export const isOffline = (): Promise<boolean> =>
  NetInfo.refresh().then(
    state => state.isConnected === false && state.type !== 'unknown',
    () => false,
  );
