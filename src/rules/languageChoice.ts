import {Language, LANGUAGES} from '../models/language';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

function languageOf(tag: string): Language | undefined {
  const [code, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (code !== 'zh') {
    return LANGUAGES.find(language => language === code);
  }
  const traditional =
    subtags.includes('hant') ||
    (!subtags.includes('hans') &&
      subtags.some(subtag => TRADITIONAL_REGIONS.includes(subtag)));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

export const firstSupportedLanguage = (tags: string[]): Language =>
  tags.map(languageOf).find(language => language !== undefined) ?? 'en';
