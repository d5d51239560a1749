import {ENGINE_ZONE} from '../utils/calendarDay';

/** A browser follows the system's zone by itself, and is slow to name it. */
export const deviceZone = (): string => ENGINE_ZONE;
