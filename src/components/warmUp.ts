import {useEffect, useEffectEvent} from 'react';

const SETTLING_MS = 100;

/**
 * Loads what the next screen needs once this one has settled, so that the tap
 * does not pay for it. Give it an arrow: merely reading an import loads it.
 */
export function useWarmUp(load: () => unknown): void {
  const onSettled = useEffectEvent(load);
  useEffect(() => {
    const timer = setTimeout(() => onSettled(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
}
