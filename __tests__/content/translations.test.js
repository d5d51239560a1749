import {LANGUAGES} from '../../src/models/language';
import {CONTENT} from './contentFiles';
import {figuresIn} from './figures';

function textsIn(value, path = '') {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return 'en' in value
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, child]) =>
        textsIn(child, `${path}/${key}`),
      );
}

test.each(CONTENT)(
  '%s has the same lines and figures in six languages',
  (_, data) => {
    for (const [path, text] of textsIn(data)) {
      for (const language of LANGUAGES) {
        const shape = lines => ({
          path,
          language,
          figures: lines && [lines].flat().map(figuresIn),
        });
        expect(shape(text[language])).toEqual(shape(text.en));
      }
    }
  },
);

test.each([
  ['30,000,000 won', ['30000000']],
  ['3천만 원, 7억 원, 100만 원', ['1000000', '30000000', '700000000']],
  ['3,112万ウォン、3112万韩元、3,112萬韓元', Array(3).fill('31120000')],
  ['31.12 million won, 31,12 triệu won', ['31120000', '31120000']],
  ['7亿韩元、5億ウォン', ['500000000', '700000000']],
  ['35.000 won, 3,5 cm, 2.0', ['2.0', '3.5', '35000']],
  ['16 November 2026', ['11', '16', '2026']],
  ['16/11/2026', ['11', '16', '2026']],
  ['May I work in May?', ['5']],
  ['02-120', ['02', '120']],
])('the figures in "%s" are %j', (text, figures) => {
  expect(figuresIn(text)).toEqual(figures);
});
