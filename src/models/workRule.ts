import {CalendarDay} from '../utils/calendarDay';
import {Translated} from './language';
import {Program} from './profile';

export const PERIODS = ['semesterWeekday', 'weekend', 'vacation'] as const;

export type Period = (typeof PERIODS)[number];

export type ConditionId =
  | 'permitFirst'
  | 'allJobs'
  | 'oneTotal'
  | 'unlimitedNeedsPermit'
  | 'noExtraWeekend'
  | 'waitFromEntry'
  | 'waitFromChange'
  | 'visitingWait'
  | 'attendance'
  | 'grades'
  | 'thesisOnTrack'
  | 'languagePermit'
  | 'degreePermit'
  | 'newEmployer'
  | 'barredJobs';

export type SourceId = 'ministry' | 'universities';

/** 0 hours means not permitted. */
type WeeklyLimit =
  | {weeklyHours: number; unlimited: false}
  | {weeklyHours: null; unlimited: true};

export type WorkRule = WeeklyLimit & {
  program: Program;
  proficiencyMet: boolean;
  period: Period;

  /** The hours are one total for weekdays and weekend together. */
  sharedTotal: boolean;
  conditions: ConditionId;
  referenceDate: CalendarDay;
  source: SourceId;
};

/** Students who need the same Korean level. Associate students count as `lowerYears`. */
export const LEVEL_GROUPS = [
  'language',
  'lowerYears',
  'upperYears',
  'graduate',
] as const;

export type LevelGroup = (typeof LEVEL_GROUPS)[number];

export interface RequiredLevel {
  topik: number;
  kiipStage: number;
  kiipScore: number;
  /** Null where sources disagree. */
  sejongIntermediate: number | null;
}

export const JOB_KINDS = [
  'ordinary',
  'manufacturing',
  'construction',
  'delivery',
  'nightlife',
  'tutoring',
  'agency',
  'teaching',
  'other',
] as const;

export type JobKind = (typeof JOB_KINDS)[number];

export interface JobRule {
  ruling: 'hoursDecide' | 'needsKorean' | 'barred' | 'askSchool';
  name: Translated;
  reason: Translated;
}

export interface WorkRulebook {
  referenceDate: CalendarDay;
  conditionsDate: CalendarDay;
  rows: WorkRule[];
  levels: Record<LevelGroup, RequiredLevel>;
  englishScores: string;
  limits: {
    extraWeekdayHours: number;
    thesisHoursLevelMet: number;
    thesisHoursLevelNotMet: number;
    waitMonths: number;
    factoryKoreanLevel: number;
    minAttendancePercent: number;
    minGradeAverage: string;
  };
  sourceLines: Record<SourceId, Translated>;
  conditions: Record<ConditionId, Translated>;
  jobs: Record<JobKind, JobRule>;
  barredJobs: Translated<string[]>;
  penalties: Translated<string[]>;
  laterChanges: Translated<string[]>;
  sources: Translated<string[]>;
}
