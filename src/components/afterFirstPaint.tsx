import {createContext, ReactNode, use, useDeferredValue} from 'react';

/** False inside a scene that has been drawn ahead and not yet shown. */
export const ShownContext = createContext(true);

/** False for the first paint, and true just after it. */
export const useAfterFirstPaint = (): boolean =>
  useDeferredValue(use(ShownContext), false);

/** Draws its children just after the first paint, so that a long screen opens at once. */
export function AfterFirstPaint({children}: {children: ReactNode}): ReactNode {
  return useAfterFirstPaint() ? children : null;
}

/** The same for a keyed list, whose top rows keep their state as the rest arrive. */
export function TopRowsFirst({
  count,
  children,
}: {
  count: number;
  children: ReactNode[];
}): ReactNode {
  return useAfterFirstPaint() ? children : children.slice(0, count);
}
