/** Sizes in px ignore the browser's font-size setting, so it is applied by hand. */
export const TEXT_ZOOM =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
