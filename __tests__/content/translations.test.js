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
