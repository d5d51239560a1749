import {Language} from '../models/language';

/** `lang` picks the right Han glyphs and the screen reader's voice. */
export function describeDocument(language: Language, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
}
