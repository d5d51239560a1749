import {createContext, use} from 'react';
import {Clock} from '../../managers/clock';

export const ClockContext = createContext<Clock | null>(null);

export function useClock(): Clock {
  const clock = use(ClockContext);
  if (!clock) {
    throw new Error('useClock needs a ClockContext above it');
  }
  return clock;
}
