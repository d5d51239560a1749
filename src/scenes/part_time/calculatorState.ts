import {Program} from '../../models/profile';
import {Period} from '../../models/workRule';
import {useTracker} from '../../redux/hooks';
import {selectStayDetails, selectToday} from '../../redux/selectors';
import {bundledWorkRules} from '../../repositories/content';
import {
  assessLevel,
  LevelEvidence,
  LevelFinding,
  NO_EVIDENCE,
} from '../../rules/koreanLevel';
import {barsToWork, WorkBar} from '../../rules/workBars';
import {
  LevelAnswer,
  NO_SITUATION,
  Situation,
  weekFor,
  Worker,
  WorkWeek,
} from '../../rules/workHours';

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

interface WorkOutcome {
  finding: LevelFinding | null;
  worker: Worker | null;
  week: WorkWeek | null;
  bars: WorkBar[];
}

export function useWorkOutcome(answers: WorkAnswers): WorkOutcome {
  const stay = useTracker(selectStayDetails);
  const today = useTracker(selectToday);
  const book = bundledWorkRules();
  const program = answers.program ?? stay.program;
  // Derived, so that a certificate is judged afresh when the program changes.
  const finding = program && assessLevel(book, program, answers.evidence);
  const worker = program && {
    program,
    level: finding?.level ?? answers.level,
    situation: answers.situation,
  };
  return {
    finding,
    worker,
    week: worker && weekFor(book, worker),
    bars: barsToWork(book, worker, stay, today),
  };
}
