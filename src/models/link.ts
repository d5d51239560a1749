import {Translated} from './language';

export const LINK_CATEGORIES = [
  'immigration',
  'topik',
  'jobs',
  'housing',
  'communities',
] as const;

export interface Link {
  id: string;
  category: (typeof LINK_CATEGORIES)[number];
  url: string;
  title: Translated;
  description: Translated;
}
