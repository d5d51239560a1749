import {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';
import {onReminderTap, takeWaitingTap} from '../managers/reminderTaps';
import {StackRoutes} from './routes';

const SCHEME = 'staytracker://';

const linkTo = (procedureId: string): string =>
  `${SCHEME}procedures/${encodeURIComponent(procedureId)}`;

/** Deep links and reminder taps, as one stream of URLs. */
export const incomingLinks: LinkingOptions<StackRoutes> = {
  prefixes: [SCHEME],
  getInitialURL() {
    const tapped = takeWaitingTap();
    return tapped === null
      ? Linking.getInitialURL().catch(() => null)
      : linkTo(tapped);
  },
  subscribe(listener) {
    const stopTaps = onReminderTap(procedureId =>
      listener(linkTo(procedureId)),
    );
    const links = Linking.addEventListener('url', ({url}) => listener(url));
    return () => {
      stopTaps();
      links.remove();
    };
  },
};
