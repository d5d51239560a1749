import {Translated} from './language';

export const GUIDE_CATEGORIES = [
  'banking',
  'housing',
  'postGraduation',
] as const;

export interface Guide {
  id: string;
  category: (typeof GUIDE_CATEGORIES)[number];
  title: Translated;
  /** Markdown. */
  body: Translated;
}
