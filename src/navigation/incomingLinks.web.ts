import {LinkingOptions} from '@react-navigation/native';
import {StackRoutes} from './routes';

/** The address bar is the browser's only source of links, and React Navigation reads it itself. */
export const incomingLinks: LinkingOptions<StackRoutes> = {prefixes: []};
