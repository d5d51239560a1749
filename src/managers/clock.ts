import {getCalendars} from 'expo-localization';
import {knownZone} from '../utils/calendarDay';

export interface Clock {
  now(): Date;
  zone(): string;
}

export const deviceClock: Clock = {
  now: () => new Date(),
  // Asked of the system each time: Hermes keeps the old zone after a flight.
  zone: () => knownZone(getCalendars()[0].timeZone),
};
