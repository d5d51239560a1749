import {Language} from '../models/language';

/** Only a browser has a document to describe. */
export const describeDocument: (
  language: Language,
  title: string,
) => void = () => undefined;
