import {ChecklistState} from './checklist';
import {GpaCourse, GpaTerm} from './gpa';
import {Language} from './language';
import {ProcedureState} from './procedure';
import {blankProfile, Profile} from './profile';
import {ReminderSetting} from './reminder';
import {NO_ANSWERS, WorkAnswers} from './workAnswers';

/** Everything that a student stores. */
export interface Tables {
  profile: Profile;
  reminderSettings: ReminderSetting[];
  procedureStates: ProcedureState[];
  checklistStates: ChecklistState[];
  workAnswers: WorkAnswers;
  gpaTerms: GpaTerm[];
  gpaCourses: GpaCourse[];
}

export type TableName = keyof Tables;

/** Tables that load, or fail to load, together. The countdown needs only `stay`. */
export type TableGroup = 'stay' | 'gpa';

export const blankTables = (language: Language): Tables => ({
  profile: blankProfile(language),
  reminderSettings: [],
  procedureStates: [],
  checklistStates: [],
  workAnswers: NO_ANSWERS,
  gpaTerms: [],
  gpaCourses: [],
});
