import {Program} from '../models/profile';
import {LevelAnswer, StudentAnswers, YEARS} from '../models/workAnswers';
import {LevelGroup, WorkRulebook} from '../models/workRule';

export interface LevelFinding {
  /** Null while it waits for her year. */
  level: LevelAnswer | null;
  /** Each group that she may be in. */
  groups: readonly LevelGroup[];
}

const groupsOf = (program: Program): readonly LevelGroup[] =>
  program === 'bachelor' ? YEARS : [program];

/** Null while her certificate or its grade is missing. */
function levelIn(
  book: WorkRulebook,
  group: LevelGroup,
  student: StudentAnswers,
): LevelAnswer | null {
  const {certificate} = student;
  if (!certificate || certificate === 'none') {
    return certificate && 'notMet';
  }
  const {topik, kiipStage, sejongIntermediate} = book.levels[group];
  const required = {
    topik,
    kiip: kiipStage,
    sejong: sejongIntermediate,
    english: group === 'language' ? null : 1,
  }[certificate];
  const grade = student[certificate];
  if (required === null) {
    return 'unsure';
  }
  return grade === null ? null : grade >= required ? 'met' : 'notMet';
}

/** What her certificate shows. Null until she has named it and its grade. */
export function assessLevel(
  book: WorkRulebook,
  student: StudentAnswers,
): LevelFinding | null {
  const {program, year} = student;
  const groups = program === 'bachelor' && year ? [year] : groupsOf(program);
  const [level, other = level] = groups.map(group =>
    levelIn(book, group, student),
  );
  return level ? {level: level === other ? level : null, groups} : null;
}

export const gradeMatters = (
  book: WorkRulebook,
  student: StudentAnswers,
): boolean =>
  student.certificate !== null &&
  !assessLevel(book, {...student, [student.certificate]: null});

export const yearMatters = (
  book: WorkRulebook,
  student: StudentAnswers,
): boolean =>
  student.program === 'bachelor' &&
  student.certificate !== 'english' &&
  !assessLevel(book, {...student, year: null})?.level;

/** Null if unknown: "met" may rest on a lower level, or on English. */
export function holdsKoreanLevel(
  student: StudentAnswers,
  needed: number,
): boolean | null {
  const {certificate, level} = student;
  const grade =
    certificate === 'topik' || certificate === 'kiip'
      ? student[certificate]
      : null;
  if (grade !== null) {
    return grade >= needed;
  }
  return level === 'notMet' ? false : null;
}
