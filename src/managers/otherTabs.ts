/** On a phone nothing else writes the app's storage. */
export const onOutsideWrite: (listener: () => void) => () => void = () => () =>
  undefined;
