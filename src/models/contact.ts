import {Translated} from './language';

export const IMMIGRATION_LINE = '1345';

export interface Contact {
  id: string;
  number: string;
  emergency: boolean;
  name: Translated;
  purpose: Translated;
  hours?: Translated;
}
