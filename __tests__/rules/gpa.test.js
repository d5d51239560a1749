import * as fc from 'fast-check';
import {SCALES} from '../../src/models/gpa';
import {convertGpa, readGrade, termResult} from '../../src/rules/gpa';
import {forAll} from './forAll';

const course = (credits, gradePoint) => ({credits, gradePoint});

/** Hundredths divided and rounded half up, in whole numbers alone. */
function exactly(hundredths, divisor) {
  const rounded =
    (2n * BigInt(hundredths) + BigInt(divisor)) / (2n * BigInt(divisor));
  return `${rounded / 100n}.${String(rounded % 100n).padStart(2, '0')}`;
}

describe('a term', () => {
  test('rounds half up in decimal', () => {
    expect(
      termResult([course(9, 4.5), course(10, 4), course(1, 4)], 4.5),
    ).toMatchObject({gpa: '4.23', credits: 20});
  });

  test('matches whole-number arithmetic', () => {
    const row = fc.tuple(fc.integer({min: 5, max: 100}), fc.nat(450));
    forAll(
      {rows: fc.array(row, {minLength: 1, maxLength: 50, size: 'max'})},
      ({rows}) => {
        const tenths = rows.reduce((sum, [credits]) => sum + credits, 0);
        const points = rows.reduce(
          (sum, [credits, grade]) => sum + credits * grade,
          0,
        );
        const courses = rows.map(([credits, grade]) =>
          course(credits / 10, grade / 100),
        );
        expect(termResult(courses, 4.5)).toMatchObject({
          gpa: exactly(points, tenths),
          credits: tenths / 10,
        });
      },
    );
  });

  test('counts an F, and leaves out half-filled rows', () => {
    const courses = [
      course(3, 4),
      course(3, 0),
      course(3, null),
      course(null, 4),
      course(null, null),
    ];
    expect(termResult(courses, 4.5)).toEqual({
      gpa: '2.00',
      credits: 6,
      invalid: false,
      unfinished: 2,
    });
  });

  test('has no GPA without credits', () => {
    expect(termResult([], 4.5)).toMatchObject({gpa: null, invalid: false});
  });

  test.each([
    ['a grade above the scale', course(3, 4.5)],
    ['too few credits', {...course(3, 4), typedCredits: '0'}],
    ['too many credits', {...course(3, 4), typedCredits: '10.5'}],
    ['an unknown letter', {...course(3, 4), typedGrade: 'E'}],
  ])('has no GPA with %s', (_, row) => {
    expect(termResult([course(3, 4), row], 4.3)).toMatchObject({
      gpa: null,
      invalid: true,
    });
  });
});

describe('conversion', () => {
  test('4.0 of 4.5 is 3.56 of 4.0, and 88.89% from the unrounded value', () => {
    expect(convertGpa(4, 4.5, 4)).toBe('3.56');
    expect(convertGpa(4, 4.5, 100)).toBe('88.89');
  });

  test.each(SCALES)('from %d matches whole-number arithmetic', from => {
    for (const to of [...SCALES, 100]) {
      for (let hundredths = 0; hundredths / 100 <= from; hundredths++) {
        expect(convertGpa(hundredths / 100, from, to)).toBe(
          exactly(hundredths * Math.round(to * 10), Math.round(from * 10)),
        );
      }
    }
  });
});

test.each([
  ['A+', 4.5, 4.5],
  ['a+', 4.3, 4.3],
  ['Ａ＋', 4, 4],
  ['B', 4.5, 3],
  ['Bo', 4.5, 3],
  ['A-', 4.3, 3.7],
  ['A-', 4.5, null],
  ['a −', 4.3, 3.7],
  ['F', 4.5, 0],
  ['3,5', 4.5, 3.5],
])('the grade %s on the %d scale is %p', (text, scale, points) => {
  expect(readGrade(text, scale).value ?? null).toBe(points);
});
