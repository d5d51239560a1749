import {Program} from '../models/profile';
import {Period, WorkRule, WorkRulebook} from '../models/workRule';

export type LevelAnswer = 'met' | 'notMet' | 'unsure';

export interface Situation {
  extraHours: boolean;
  lowAttendance: boolean;
  lowGrades: boolean;
  pastRegularPeriod: boolean;
  thesisStage: boolean;
}

export const NO_SITUATION: Situation = {
  extraHours: false,
  lowAttendance: false,
  lowGrades: false,
  pastRegularPeriod: false,
  thesisStage: false,
};

export interface Worker {
  program: Program;
  level: LevelAnswer;
  situation: Situation;
}

export type Allowance =
  | {kind: 'hours'; hours: number; sharedTotal: boolean; row: WorkRule}
  | {kind: 'unlimited'; row: WorkRule}
  | {kind: 'notPermitted'; row: WorkRule}
  | {kind: 'unknown'; reason: 'levelUnsure' | 'noRow'; row?: undefined};

const findWorkRule = (
  book: WorkRulebook,
  program: Program,
  proficiencyMet: boolean,
  period: Period,
): WorkRule | undefined =>
  book.rows.find(
    row =>
      row.program === program &&
      row.proficiencyMet === proficiencyMet &&
      row.period === period,
  );

/** The situation questions that can change this student's answer. */
export function relevantSituations({
  program,
  level,
  situation,
}: Worker): (keyof Situation)[] {
  if (program === 'language') {
    return ['lowAttendance'];
  }
  const atThesis = program === 'graduate' && situation.thesisStage;
  return [
    'lowGrades',
    program === 'bachelor' ? 'pastRegularPeriod' : 'thesisStage',
    ...(level === 'met' && !atThesis ? (['extraHours'] as const) : []),
  ];
}

/** A switch left on under another program or level counts for nothing. */
export const isInSituation = (worker: Worker, key: keyof Situation): boolean =>
  worker.situation[key] && relevantSituations(worker).includes(key);

/** The table's answer for one period, before anything that bars work. */
export function allowanceFor(
  book: WorkRulebook,
  worker: Worker,
  period: Period,
): Allowance {
  if (worker.level === 'unsure') {
    return {kind: 'unknown', reason: 'levelUnsure'};
  }
  const met = worker.level === 'met';
  const row = findWorkRule(book, worker.program, met, period);
  if (!row) {
    return {kind: 'unknown', reason: 'noRow'};
  }
  if (row.weeklyHours === 0) {
    return {kind: 'notPermitted', row};
  }
  const {limits} = book;
  if (isInSituation(worker, 'thesisStage')) {
    const cap = met
      ? limits.thesisHoursLevelMet
      : limits.thesisHoursLevelNotMet;
    const hours = Math.min(cap, row.weeklyHours ?? cap);
    return {kind: 'hours', hours, sharedTotal: true, row};
  }
  if (row.weeklyHours === null) {
    return {kind: 'unlimited', row};
  }
  const extra =
    period === 'semesterWeekday' && isInSituation(worker, 'extraHours');
  return {
    kind: 'hours',
    hours: row.weeklyHours + (extra ? limits.extraWeekdayHours : 0),
    sharedTotal: row.sharedTotal,
    row,
  };
}

export type WorkWeek = Record<Period, Allowance>;

export const weekFor = (book: WorkRulebook, worker: Worker): WorkWeek => ({
  semesterWeekday: allowanceFor(book, worker, 'semesterWeekday'),
  weekend: allowanceFor(book, worker, 'weekend'),
  vacation: allowanceFor(book, worker, 'vacation'),
});

export const isSharedTotal = (allowance: Allowance): boolean =>
  allowance.kind === 'hours' && allowance.sharedTotal;
