import {boolean, object, ObjectSchema, string} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {storedInstant} from './fields';
import {Translated} from './language';

export const PROCEDURE_IDS = [
  'registration',
  'address-report',
  'extension',
  'work-permit',
  'job-seeker',
  'study-change',
  'changed-details',
  'card-reissue',
] as const;

export type ProcedureId = (typeof PROCEDURE_IDS)[number];

export function isProcedureId(id: unknown): id is ProcedureId {
  return PROCEDURE_IDS.some(known => known === id);
}

export type DeadlineRule =
  'none' | 'entryPlus90' | 'moveInPlus15' | 'expiryWindow';

export interface Procedure {
  id: ProcedureId;
  deadlineRule: DeadlineRule;
  title: Translated;
  summary: Translated;
  warning?: Translated;
  steps: Translated<string[]>;
  documents: Translated<string[]>;
  office: Translated;
  fees: Translated;
  feesCheckedOn: CalendarDay;
  notes: Translated<string[]>;
}

export interface ProcedureState {
  procedureId: ProcedureId;
  done: boolean;
  doneAt: string | null;
}

export const storedProcedureState: ObjectSchema<ProcedureState> = object({
  procedureId: string().oneOf(PROCEDURE_IDS).required(),
  done: boolean().required(),
  doneAt: storedInstant,
});
