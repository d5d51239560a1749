import {Program} from '../models/profile';
import {LevelGroup, WorkRulebook} from '../models/workRule';
import {LevelAnswer} from './workHours';

export const CERTIFICATES = [
  'topik',
  'kiip',
  'sejong',
  'english',
  'none',
] as const;

export type Certificate = (typeof CERTIFICATES)[number];

export interface LevelEvidence {
  year: 'lowerYears' | 'upperYears' | null;
  certificate: Certificate | null;
  /** TOPIK level, KIIP stage or Sejong intermediate course; for English, 1 with a qualifying score. 0 is below all. */
  grade: number | null;
}

export const NO_EVIDENCE: LevelEvidence = {
  year: null,
  certificate: null,
  grade: null,
};

export interface LevelFinding {
  level: LevelAnswer;
  group: LevelGroup;
  certificate: Certificate;
}

/** Null where the sources give this certificate no bar for this group. */
function requiredGrade(
  book: WorkRulebook,
  group: LevelGroup,
  certificate: Exclude<Certificate, 'none'>,
): number | null {
  const required = book.levels[group];
  return {
    topik: required.topik,
    kiip: required.kiipStage,
    sejong: required.sejongIntermediate,
    english: group === 'language' ? null : 1,
  }[certificate];
}

/** Null until the evidence is complete. */
export function assessLevel(
  book: WorkRulebook,
  program: Program,
  evidence: LevelEvidence,
): LevelFinding | null {
  const {certificate, grade} = evidence;
  const group = program === 'bachelor' ? evidence.year : program;
  if (!group || !certificate) {
    return null;
  }
  if (certificate === 'none') {
    return {level: 'notMet', group, certificate};
  }
  const required = requiredGrade(book, group, certificate);
  if (required === null) {
    return {level: 'unsure', group, certificate};
  }
  return grade === null
    ? null
    : {level: grade >= required ? 'met' : 'notMet', group, certificate};
}
