import {Program} from '../../models/profile';
import {StayDetails} from '../../models/stay';
import {ConditionId, Period} from '../../models/workRule';
import {bundledWorkRules} from '../../repositories/content';
import {
  assessLevel,
  LevelEvidence,
  LevelFinding,
  NO_EVIDENCE,
} from '../../rules/koreanLevel';
import {bansOnWork, WorkBan} from '../../rules/workBans';
import {conditionsFor} from '../../rules/workConditions';
import {
  LevelAnswer,
  NO_SITUATION,
  Situation,
  weekFor,
  Worker,
  WorkWeek,
} from '../../rules/workHours';
import {CalendarDay} from '../../utils/calendarDay';

/** What the student has chosen on this screen. None of it is stored. */
export interface WorkAnswers {
  /** Null leaves the profile's program in force. */
  program: Program | null;
  level: LevelAnswer;
  evidence: LevelEvidence;
  period: Period;
  situation: Situation;
}

export const FIRST_ANSWERS: WorkAnswers = {
  program: null,
  level: 'unsure',
  evidence: NO_EVIDENCE,
  period: 'semesterWeekday',
  situation: NO_SITUATION,
};

export interface WorkOutcome {
  period: Period;
  finding: LevelFinding | null;
  worker: Worker | null;
  week: WorkWeek | null;
  bars: WorkBan[];
  conditions: ConditionId[];
}

export function workOutcome(
  answers: WorkAnswers,
  stay: StayDetails,
  today: CalendarDay,
): WorkOutcome {
  const {period} = answers;
  const book = bundledWorkRules();
  const program = answers.program ?? stay.program;
  // Derived, so that a certificate is judged afresh when the program changes.
  const finding = program && assessLevel(book, program, answers.evidence);
  const worker = program && {
    program,
    level: finding?.level ?? answers.level,
    situation: answers.situation,
  };
  const week = worker && weekFor(book, worker);
  return {
    period,
    finding,
    worker,
    week,
    bars: bansOnWork(book, worker, stay, today),
    conditions: worker && week ? conditionsFor(worker, week[period], stay) : [],
  };
}
