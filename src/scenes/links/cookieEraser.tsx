/** Only Android keeps the cookies of an incognito view. */
export const CookieEraser = (): null => null;
