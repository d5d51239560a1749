import {firstSupportedLanguage} from '../../src/rules/languageChoice';

test.each([
  [['ko-KR', 'en-US'], 'ko'],
  [['mn-MN', 'vi-VN', 'ko-KR'], 'vi'],
  [['en-GB', 'ja'], 'en'],
  [['JA_jp'], 'ja'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh_HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['kok-IN', 'uz'], 'en'],
  [[], 'en'],
])('%j gives %s', (tags, language) => {
  expect(firstSupportedLanguage(tags)).toBe(language);
});
