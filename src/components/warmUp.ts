import {useEffect} from 'react';

const SETTLING_MS = 100;

/** Loads a library that the next screen needs, so that the tap does not pay for it. */
export function useWarmUp(load: () => unknown): void {
  useEffect(() => {
    const timer = setTimeout(load, SETTLING_MS);
    return () => clearTimeout(timer);
  }, [load]);
}
