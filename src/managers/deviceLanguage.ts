import {getLocales} from 'expo-localization';
import {Language} from '../models/language';
import {firstSupportedLanguage} from '../rules/languageChoice';

export const deviceLanguage = (): Language =>
  firstSupportedLanguage(getLocales().map(locale => locale.languageTag));
