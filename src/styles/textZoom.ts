/** Phones enlarge text by themselves. */
export const TEXT_ZOOM = 1;
