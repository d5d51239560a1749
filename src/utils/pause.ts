/** Lets waiting paints and taps go first. */
export const pause = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));
