export const LANGUAGES = [
  'ko',
  'en',
  'zh-Hans',
  'zh-Hant',
  'vi',
  'ja',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Bundled text. English is the fallback, so it alone is required. */
export type Translated<T = string> = {en: T} & Partial<Record<Language, T>>;

export const OWN_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  vi: 'Tiếng Việt',
  ja: '日本語',
};

export function inLanguage<T>(text: Translated<T>, language: Language): T {
  return text[language] ?? text.en;
}
