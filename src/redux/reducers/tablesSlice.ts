import {createSlice, original, PayloadAction} from '@reduxjs/toolkit';
import {ChecklistState, UNTOUCHED_ITEM} from '../../models/checklist';
import {COURSE_LIMIT, GpaCourse, GpaTerm, TERM_LIMIT} from '../../models/gpa';
import {Language} from '../../models/language';
import {ProcedureId} from '../../models/procedure';
import {blankProfile, Profile} from '../../models/profile';
import {ReminderSetting} from '../../models/reminder';
import {Tables} from '../../models/tables';
import {ticksOutdatedBy} from '../../rules/completion';
import {storageEvents} from './storageSlice';

type Patch<Row, Id extends keyof Row> = PayloadAction<
  Pick<Row, Id> & Partial<Row>
>;

export const blankTables = (language: Language): Tables => ({
  profile: blankProfile(language),
  reminderSettings: [],
  procedureStates: [],
  checklistStates: [],
  gpaTerms: [],
  gpaCourses: [],
});

function untick(tables: Tables, id: ProcedureId): void {
  const tick = tables.procedureStates.find(state => state.procedureId === id);
  if (tick) {
    tick.done = false;
    tick.doneAt = null;
  }
}

/** Searching a draft wraps each row in a proxy, which is slow with hundreds of courses. */
const unwrapped = <Row>(rows: Row[]): Row[] => original<unknown>(rows) as Row[];

function patchRow<Row extends {id: string}>(
  rows: Row[],
  patch: Partial<Row>,
): void {
  const row = rows[unwrapped(rows).findIndex(({id}) => id === patch.id)];
  if (row) {
    Object.assign(row, patch);
  }
}

export const tablesSlice = createSlice({
  name: 'tables',
  initialState: blankTables('en'),
  reducers: {
    profileEdited(tables, {payload}: Patch<Profile, 'updatedAt'>) {
      const edited = {...tables.profile, ...payload};
      ticksOutdatedBy(tables.profile, edited).forEach(id => untick(tables, id));
      tables.profile = edited;
    },
    reminderSwitched(tables, {payload}: PayloadAction<ReminderSetting>) {
      tables.reminderSettings = [
        ...tables.reminderSettings.filter(({type}) => type !== payload.type),
        payload,
      ];
    },
    procedureMarked(
      tables,
      {
        payload: {id, done, at},
      }: PayloadAction<{id: ProcedureId; done: boolean; at: string}>,
    ) {
      tables.procedureStates = [
        ...tables.procedureStates.filter(({procedureId}) => procedureId !== id),
        {procedureId: id, done, doneAt: done ? at : null},
      ];
      if (
        id === 'registration' &&
        !done &&
        tables.profile.registrationDoneDate
      ) {
        tables.profile.registrationDoneDate = null;
        tables.profile.updatedAt = at;
      }
    },
    checklistEdited(tables, {payload}: Patch<ChecklistState, 'itemId'>) {
      const row = tables.checklistStates.find(
        ({itemId}) => itemId === payload.itemId,
      );
      if (payload.moveInDate && payload.moveInDate !== row?.moveInDate) {
        untick(tables, 'address-report');
      }
      if (row) {
        Object.assign(row, payload);
      } else {
        tables.checklistStates.push({...UNTOUCHED_ITEM, ...payload});
      }
    },
    termAdded(tables, {payload}: PayloadAction<GpaTerm>) {
      if (tables.gpaTerms.length < TERM_LIMIT) {
        tables.gpaTerms.push(payload);
      }
    },
    termEdited(tables, {payload}: Patch<GpaTerm, 'id'>) {
      patchRow(tables.gpaTerms, payload);
    },
    termDeleted(tables, {payload: id}: PayloadAction<string>) {
      tables.gpaTerms = unwrapped(tables.gpaTerms).filter(
        term => term.id !== id,
      );
      tables.gpaCourses = unwrapped(tables.gpaCourses).filter(
        course => course.termId !== id,
      );
    },
    courseAdded(
      tables,
      {payload}: PayloadAction<Pick<GpaCourse, 'id' | 'termId'>>,
    ) {
      if (
        unwrapped(tables.gpaCourses).filter(
          ({termId}) => termId === payload.termId,
        ).length < COURSE_LIMIT
      ) {
        tables.gpaCourses.push({
          ...payload,
          name: '',
          credits: null,
          gradePoint: null,
        });
      }
    },
    courseEdited(tables, {payload}: Patch<GpaCourse, 'id'>) {
      patchRow(tables.gpaCourses, payload);
    },
    courseDeleted(tables, {payload: id}: PayloadAction<string>) {
      tables.gpaCourses = unwrapped(tables.gpaCourses).filter(
        course => course.id !== id,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageEvents.loaded, (tables, {payload}) => ({
        ...tables,
        ...payload.tables,
      }))
      .addCase(storageEvents.erased, (_, {payload}) => payload),
});

export const tableEdits = tablesSlice.actions;
