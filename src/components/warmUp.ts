import {use, useEffect, useEffectEvent} from 'react';
import {ShownContext} from './afterFirstPaint';

const SETTLING_MS = 100;

/**
 * Loads what the next screen needs once this one has been shown and has settled,
 * so that the tap does not pay for it. Give it an arrow: merely reading
 * an import loads it.
 */
export function useWarmUp(load: () => unknown): void {
  const onSettled = useEffectEvent(load);
  const shown = use(ShownContext);
  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    const timer = setTimeout(() => onSettled(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [shown]);
}
