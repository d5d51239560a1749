import NetInfo, {NetInfoState} from '@react-native-community/netinfo';
import {Platform} from 'react-native';

// By default NetInfo probes a Google address every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

// A phone reports "not connected" for a moment after NetInfo starts, with no type yet.
const isKnown = ({type}: NetInfoState): boolean =>
  type !== 'unknown' || Platform.OS === 'web';

/** An unknown state counts as online: the page's own load then decides. */
export const isOffline = (): Promise<boolean> =>
  NetInfo.refresh().then(
    state => state.isConnected === false && isKnown(state),
    () => false,
  );
