import {Language} from '../models/language';
import {firstSupportedLanguage} from '../rules/languageChoice';

/** expo-localization reads the same list, but loads number formats for each entry. */
export const deviceLanguage = (): Language =>
  firstSupportedLanguage([...navigator.languages]);
