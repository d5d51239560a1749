import {boolean, object, ObjectSchema, string} from 'yup';
import {CalendarDay} from '../utils/calendarDay';
import {storedDay, storedText} from './fields';
import {Translated} from './language';
import {DeadlineRule, ProcedureId} from './procedure';

export const PHASES = [
  'beforeArrival',
  'afterArrival',
  'dailyLife',
  'graduation',
] as const;

export type Phase = (typeof PHASES)[number];

export const NOTE_LIMIT = 500;

export interface ChecklistItem {
  id: string;
  phase: Phase;
  order: number;
  title: Translated;
  deadlineRule: Exclude<DeadlineRule, 'expiryWindow'>;
  procedureId: ProcedureId | null;
}

export interface ChecklistState {
  itemId: string;
  /** Unused on an item tied to a procedure, which has the procedure's tick. */
  checked: boolean;
  note: string;
  moveInDate: CalendarDay | null;
}

export const ADDRESS_ITEM_ID = 'report-address';

export const UNTOUCHED_ITEM: Omit<ChecklistState, 'itemId'> = {
  checked: false,
  note: '',
  moveInDate: null,
};

export const storedChecklistState = (
  items: ChecklistItem[],
): ObjectSchema<ChecklistState> =>
  object({
    itemId: string()
      .oneOf(items.map(item => item.id))
      .required(),
    checked: boolean().required(),
    note: storedText(NOTE_LIMIT),
    moveInDate: storedDay,
  });
