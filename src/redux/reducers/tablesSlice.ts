import {createSlice, original, PayloadAction} from '@reduxjs/toolkit';
import {ChecklistState, UNTOUCHED_ITEM} from '../../models/checklist';
import {
  COURSE_LIMIT,
  GpaCourse,
  GpaTerm,
  storedCourse,
  TERM_LIMIT,
} from '../../models/gpa';
import {ProcedureId} from '../../models/procedure';
import {Profile} from '../../models/profile';
import {ReminderSetting} from '../../models/reminder';
import {blankTables, Tables} from '../../models/tables';
import {ticksOutdatedBy} from '../../rules/completion';
import {storageEvents} from './storageSlice';

type Patch<Row, Id extends keyof Row> = PayloadAction<
  Pick<Row, Id> & Partial<Row>
>;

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

/** Patches a row in place, so that fields from a newer release survive. */
function putRow<Row extends object>(
  rows: Row[],
  id: keyof Row,
  patch: Partial<Row>,
  ifNew: Row,
): void {
  const row = rows.find(each => each[id] === patch[id]);
  if (row) {
    Object.assign(row, patch);
  } else {
    rows.push(ifNew);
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
      putRow(tables.reminderSettings, 'type', payload, payload);
    },
    procedureMarked(
      tables,
      {
        payload: {id, done, at},
      }: PayloadAction<{id: ProcedureId; done: boolean; at: string}>,
    ) {
      const tick = {procedureId: id, done, doneAt: done ? at : null};
      putRow(tables.procedureStates, 'procedureId', tick, tick);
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
      putRow(tables.checklistStates, 'itemId', payload, {
        ...UNTOUCHED_ITEM,
        ...payload,
      });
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
          ...storedCourse.getDefault(),
          ...payload,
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
