import {array, boolean, number, object, string} from 'yup';
import {PHASES} from '../../src/models/checklist';
import {GUIDE_CATEGORIES} from '../../src/models/guide';
import {LANGUAGES} from '../../src/models/language';
import {LINK_CATEGORIES} from '../../src/models/link';
import {PROCEDURE_IDS} from '../../src/models/procedure';
import {PROGRAMS} from '../../src/models/profile';
import {LEVEL_GROUPS, PERIODS} from '../../src/models/workRule';
import {isCalendarDay} from '../../src/utils/calendarDay';

const CONDITIONS = [
  'permitFirst',
  'allJobs',
  'oneTotal',
  'unlimitedNeedsPermit',
  'noExtraWeekend',
  'waitFromEntry',
  'waitFromChange',
  'visitingWait',
  'attendance',
  'grades',
  'thesisOnTrack',
  'languagePermit',
  'degreePermit',
  'newEmployer',
  'barredJobs',
];
const SOURCES = ['ministry', 'universities'];
const ITEM_DEADLINES = ['none', 'entryPlus90', 'moveInPlus15'];

const word = string().required();
const flag = boolean().required();
const figure = number().min(0).required();
const day = word.test(isCalendarDay);
const shape = fields => object(fields).noUnknown().required().strict();
const keyed = (keys, value) =>
  shape(Object.fromEntries(keys.map(key => [key, value])));
const text = keyed(LANGUAGES, word);
const lines = keyed(LANGUAGES, array(word).required());
const table = (row, keyOf = ({id}) => id) =>
  array(row)
    .required()
    .strict()
    .test('unique', rows => new Set(rows.map(keyOf)).size === rows.length);

export const workRow = shape({
  program: word.oneOf(PROGRAMS),
  proficiencyMet: flag,
  period: word.oneOf(PERIODS),
  weeklyHours: figure.nullable(),
  unlimited: flag,
  sharedTotal: flag,
  conditions: word.oneOf(CONDITIONS),
  referenceDate: day,
  source: word.oneOf(SOURCES),
}).test(
  'hours or unlimited',
  row => row.unlimited === (row.weeklyHours === null),
);

export const SCHEMAS = {
  checklist: table(
    shape({
      id: word,
      phase: word.oneOf(PHASES),
      order: figure,
      title: text,
      deadlineRule: word.oneOf(ITEM_DEADLINES),
      procedureId: word.oneOf(PROCEDURE_IDS).nullable(),
    }),
  ).length(18),
  contacts: table(
    shape({
      id: word,
      number: word.matches(/^\d+(-\d+)*$/),
      emergency: flag,
      name: text,
      purpose: text,
      hours: text.optional(),
    }),
  ),
  guides: shape({
    id: word,
    category: word.oneOf(GUIDE_CATEGORIES),
    title: text,
    body: text,
  }),
  links: table(
    shape({
      id: word,
      category: word.oneOf(LINK_CATEGORIES),
      url: word.url().matches(/^https:/),
      title: text,
      description: text,
    }),
  ),
  procedures: shape({
    id: word.oneOf(PROCEDURE_IDS),
    deadlineRule: word.oneOf([...ITEM_DEADLINES, 'expiryWindow']),
    title: text,
    summary: text,
    warning: text.optional(),
    steps: lines,
    documents: lines,
    office: text,
    fees: text,
    feesCheckedOn: day,
    notes: lines,
  }),
  workRules: shape({
    referenceDate: day,
    conditionsDate: day,
    rows: table(workRow, row =>
      [row.program, row.proficiencyMet, row.period].join(),
    ).length(14),
    levels: keyed(
      LEVEL_GROUPS,
      shape({
        topik: figure,
        kiipStage: figure,
        kiipScore: figure,
        sejongIntermediate: figure.nullable(),
      }),
    ),
    englishScores: word,
    limits: shape({
      extraWeekdayHours: figure,
      thesisHoursLevelMet: figure,
      thesisHoursLevelNotMet: figure,
      waitMonths: figure,
      minAttendancePercent: figure,
      minGradeAverage: word,
    }),
    sourceLines: keyed(SOURCES, text),
    conditions: keyed(CONDITIONS, text),
    barredJobs: lines,
    penalties: lines,
    laterChanges: lines,
    sources: lines,
  }),
};
