import {
  createSlice,
  original,
  PayloadAction,
  UnknownAction,
} from '@reduxjs/toolkit';
import {
  ADDRESS_ITEM_ID,
  ChecklistState,
  UNTOUCHED_ITEM,
} from '../../models/checklist';
import {
  COURSE_LIMIT,
  GpaCourse,
  GpaTerm,
  storedCourse,
  TERM_LIMIT,
} from '../../models/gpa';
import {Profile} from '../../models/profile';
import {ReminderSetting} from '../../models/reminder';
import {DATE_FIELDS, StayChange} from '../../models/stay';
import {blankTables, Tables} from '../../models/tables';
import {WorkAnswers} from '../../models/workAnswers';
import {refigured} from '../../rules/gpa';
import {storageEvents} from './storageSlice';

type Patch<Row, Id extends keyof Row> = PayloadAction<
  Pick<Row, Id> & Partial<Row>
>;

/** Searching a draft wraps each row in a proxy, which is slow with hundreds of courses. */
const unwrapped = <Row>(rows: Row[]): Row[] => original<unknown>(rows) as Row[];

const findTerm = ({gpaTerms}: Tables, id: string): GpaTerm | undefined =>
  gpaTerms[unwrapped(gpaTerms).findIndex(term => term.id === id)];

/** Patches each course that matches, and works out its figures on its term's scale. */
function patchCourses(
  tables: Tables,
  matches: (course: GpaCourse) => boolean,
  patch?: Partial<GpaCourse>,
): void {
  unwrapped(tables.gpaCourses).forEach((course, index) => {
    const term = matches(course) && findTerm(tables, course.termId);
    if (term) {
      tables.gpaCourses[index] = refigured({...course, ...patch}, term.scale);
    }
  });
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

const putItem = (
  tables: Tables,
  patch: Patch<ChecklistState, 'itemId'>['payload'],
): void =>
  putRow(tables.checklistStates, 'itemId', patch, {
    ...UNTOUCHED_ITEM,
    ...patch,
  });

export const tablesSlice = createSlice({
  name: 'tables',
  initialState: blankTables('en'),
  reducers: {
    profileEdited(tables, {payload}: Patch<Profile, 'updatedAt'>) {
      Object.assign(tables.profile, payload);
    },
    stayChanged(
      tables,
      {payload: {details, ticks, at}}: PayloadAction<StayChange & {at: string}>,
    ) {
      const {moveInDate, ...inProfile} = details;
      ticks.forEach(row =>
        putRow(tables.procedureStates, 'procedureId', row, row),
      );
      if (moveInDate !== undefined) {
        putItem(tables, {itemId: ADDRESS_ITEM_ID, moveInDate});
      }
      if (Object.keys(inProfile).length > 0) {
        Object.assign(tables.profile, inProfile, {updatedAt: at});
      }
      if (details.program) {
        tables.workAnswers.program = null;
      }
      if (DATE_FIELDS.some(field => field in details)) {
        tables.profile.datesLost = false;
      }
    },
    workAnswered(tables, {payload}: PayloadAction<WorkAnswers>) {
      Object.assign(tables.workAnswers, payload);
    },
    restored: (tables, {payload}: PayloadAction<Partial<Tables>>) => ({
      ...tables,
      ...payload,
    }),
    reminderSwitched(tables, {payload}: PayloadAction<ReminderSetting>) {
      putRow(tables.reminderSettings, 'type', payload, payload);
    },
    checklistEdited(
      tables,
      {payload}: Patch<Omit<ChecklistState, 'moveInDate'>, 'itemId'>,
    ) {
      putItem(tables, payload);
    },
    termAdded(tables, {payload}: PayloadAction<GpaTerm>) {
      if (tables.gpaTerms.length < TERM_LIMIT) {
        tables.gpaTerms.push(payload);
      }
    },
    termEdited(tables, {payload}: Patch<GpaTerm, 'id'>) {
      Object.assign(findTerm(tables, payload.id) ?? {}, payload);
      if (payload.scale) {
        patchCourses(tables, ({termId}) => termId === payload.id);
      }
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
      patchCourses(tables, ({id}) => id === payload.id, payload);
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

export const isTableEdit = ({type}: UnknownAction): boolean =>
  type.startsWith(`${tablesSlice.name}/`);
