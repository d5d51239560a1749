import {getCalendars} from 'expo-localization';
import {knownZone} from '../utils/calendarDay';

/** Asked of the system each time: Hermes keeps the old zone after a flight. */
export const deviceZone = (): string => knownZone(getCalendars()[0].timeZone);
