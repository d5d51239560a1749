import {countCharacters, readNumber} from '../../src/utils/typedText';

const read = text => readNumber(text, {min: 0, max: 4.5});

test.each([
  '3.5',
  '3,5',
  '３．５',
  '３，５',
  '3。5',
  ' 3.5 ',
  '3.50',
  '\u200e3.5\u3000',
])('%j is 3.5', text => {
  expect(read(text)).toEqual({kind: 'number', value: 3.5});
});

test.each([
  ['0', 0],
  ['-0', 0],
  ['.5', 0.5],
  ['3.', 3],
  ['4.5', 4.5],
])('%j is %d', (text, value) => {
  expect(read(text)).toEqual({kind: 'number', value});
});

test.each(['', '  ', '\u3000', '\u200b'])('%j is no input, not 0', text => {
  expect(read(text)).toEqual({kind: 'blank'});
});

test.each([
  ...[
    'abc',
    '.',
    '-',
    '3.5.1',
    '3,5,1',
    '3 5',
    '1e0',
    '0x1',
    'Infinity',
    '3.5/4.5',
  ].map(text => [text, 'notANumber']),
  ['-1', 'belowRange'],
  ['−1', 'belowRange'],
  ['4.51', 'aboveRange'],
  ['1,000', 'aboveRange'],
])('%j is refused as %s', (text, cause) => {
  expect(read(text)).toEqual({kind: 'refused', cause});
});

test('an emoji, an accented letter and a Hangul syllable count as one each', () => {
  expect(countCharacters('😀ệ한'.normalize('NFD'))).toBe(3);
});
