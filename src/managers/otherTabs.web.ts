/** Calls back when another tab may have written. Returns the way to stop. */
export function onOutsideWrite(listener: () => void): () => void {
  const listening = new AbortController();
  const {signal} = listening;
  addEventListener('storage', listener, {signal});
  // A page brought back by the Back button has missed those events.
  addEventListener('pageshow', ({persisted}) => persisted && listener(), {
    signal,
  });
  return () => listening.abort();
}
