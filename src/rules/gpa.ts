import {Big} from 'big.js';
import {CREDIT_RANGE, GpaCourse, GRADE_RANGE, Scale} from '../models/gpa';
import {readNumber, tidy} from '../utils/typedText';

export interface LetterGrade {
  letter: string;
  points: number;
}

const LETTERS = [
  'A+',
  'A0',
  'A-',
  'B+',
  'B0',
  'B-',
  'C+',
  'C0',
  'C-',
  'D+',
  'D0',
  'D-',
  'F',
];

const LETTER_POINTS: Record<Scale, (number | null)[]> = {
  4.5: [4.5, 4, null, 3.5, 3, null, 2.5, 2, null, 1.5, 1, null, 0],
  4.3: [4.3, 4, 3.7, 3.3, 3, 2.7, 2.3, 2, 1.7, 1.3, 1, 0.7, 0],
  4: [4, 4, 3.7, 3.3, 3, 2.7, 2.3, 2, 1.7, 1.3, 1, 0.7, 0],
};

export const letterGrades = (scale: Scale): LetterGrade[] =>
  LETTERS.flatMap((letter, index) => {
    const points = LETTER_POINTS[scale][index] ?? null;
    return points === null ? [] : [{letter, points}];
  });

export const scaleLabel = (scale: Scale): string => scale.toFixed(1);

// Decimal arithmetic: in binary, 4.225 would round down.
const twoDecimals = (value: Big): string => value.toFixed(2, Big.roundHalfUp);

/** Linear. A maximum of 100 gives the percentage. */
export const convertGpa = (
  value: number,
  from: Scale,
  toMaximum: number,
): string => twoDecimals(Big(value).times(toMaximum).div(from));

export function enterCredits(
  text: string,
): Pick<GpaCourse, 'credits' | 'refusedCredits'> {
  const typed = readNumber(text, CREDIT_RANGE);
  return {
    credits: typed.kind === 'number' ? typed.value : null,
    refusedCredits: typed.kind === 'refused' ? text : undefined,
  };
}

/** Takes a letter of this scale, or a point of any: the scale may be changed to fit it. */
export function enterGrade(
  text: string,
  scale: Scale,
): Pick<GpaCourse, 'gradePoint' | 'refusedGrade'> {
  const asLetter = tidy(text)
    .toUpperCase()
    .replace(/^([A-D])O?$/, (_, letter: string) => `${letter}0`);
  const letter = letterGrades(scale).find(grade => grade.letter === asLetter);
  const typed = readNumber(letter ? String(letter.points) : text, GRADE_RANGE);
  return {
    gradePoint: typed.kind === 'number' ? typed.value : null,
    refusedGrade: typed.kind === 'refused' ? text : undefined,
  };
}

export const hasBadCredits = (course: GpaCourse): boolean =>
  course.refusedCredits !== undefined;

export const hasBadGrade = (course: GpaCourse, scale: Scale): boolean =>
  course.refusedGrade !== undefined || (course.gradePoint ?? 0) > scale;

export interface TermResult {
  /** Null with no credits, or while any row is invalid. */
  gpa: string | null;
  credits: number;
  invalid: boolean;
  /** Rows left out because only one of credits and grade is filled. */
  unfinished: number;
}

export function termResult(courses: GpaCourse[], scale: Scale): TermResult {
  const invalid = courses.some(
    course => hasBadCredits(course) || hasBadGrade(course, scale),
  );
  let credits = Big(0);
  let points = Big(0);
  let unfinished = 0;
  for (const course of courses) {
    if (course.credits !== null && course.gradePoint !== null) {
      credits = credits.plus(course.credits);
      points = points.plus(Big(course.credits).times(course.gradePoint));
    } else if (course.credits !== null || course.gradePoint !== null) {
      unfinished += 1;
    }
  }
  return {
    gpa: invalid || credits.eq(0) ? null : twoDecimals(points.div(credits)),
    credits: credits.toNumber(),
    invalid,
    unfinished,
  };
}
