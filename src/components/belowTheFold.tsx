import {ReactNode, useDeferredValue} from 'react';

/** Draws its children just after the first paint, so that a long screen opens at once. */
export function BelowTheFold({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

/** The same for a keyed list, whose rows keep their state as they move across the fold. */
export function FirstScreenful({
  count,
  children,
}: {
  count: number;
  children: ReactNode[];
}): ReactNode {
  return useDeferredValue(true, false) ? children : children.slice(0, count);
}
