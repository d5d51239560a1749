import en from '../../src/locales/en.json';
import {LANGUAGES} from '../../src/models/language';
import {figuresIn} from './figures';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

// Only English has a singular.
const describeEach = (tree, read) =>
  Object.fromEntries(
    flatten(tree)
      .filter(([key]) => tree !== en || !key.endsWith('_one'))
      .map(([key, text]) => [key, read(text, key)]),
  );

const placeholdersIn = text => (text.match(/{{.*?}}/g) ?? []).sort();

describe.each(LANGUAGES)('%s', language => {
  const locale = require(`../../src/locales/${language}.json`);

  test('has no empty text', () => {
    expect(flatten(locale).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test.each([
    ['keys and placeholders', placeholdersIn],
    ['figures', text => figuresIn(text)],
  ])('has the %s of English', (_, read) => {
    expect(describeEach(locale, read)).toEqual(describeEach(en, read));
  });
});
