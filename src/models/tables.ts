import {ChecklistState} from './checklist';
import {GpaCourse, GpaTerm} from './gpa';
import {ProcedureState} from './procedure';
import {Profile} from './profile';
import {ReminderSetting} from './reminder';

/** Everything that a student stores. */
export interface Tables {
  profile: Profile;
  reminderSettings: ReminderSetting[];
  procedureStates: ProcedureState[];
  checklistStates: ChecklistState[];
  gpaTerms: GpaTerm[];
  gpaCourses: GpaCourse[];
}

export type TableName = keyof Tables;

/** Tables that load, or fail to load, together. The countdown needs only `stay`. */
export type TableGroup = 'stay' | 'checklist' | 'gpa';
