import checklist from '../../src/content/checklist.json';
import book from '../../src/content/workRules.json';
import {PHASES} from '../../src/models/checklist';
import {PROCEDURE_IDS} from '../../src/models/procedure';
import {isCalendarDay} from '../../src/utils/calendarDay';
import {CONTENT} from './contentFiles';
import {typeErrors} from './typeErrors';

const TYPES = {
  checklist: "import('../src/models/checklist').ChecklistItem[]",
  contacts: "import('../src/models/contact').Contact[]",
  guides: "import('../src/models/guide').Guide",
  links: "import('../src/models/link').Link[]",
  procedures: "import('../src/models/procedure').Procedure",
  workRules: "import('../src/models/workRule').WorkRulebook",
};

const ROW = "import('../src/models/workRule').WorkRule";

const distinct = (rows, keyOf) => new Set(rows.map(keyOf)).size;

test('every file has the type that the source gives it', () => {
  expect(
    typeErrors(
      CONTENT.map(([name, data]) => [data, TYPES[name.match(/^\w+/)[0]]]),
    ),
  ).toEqual([]);
});

test('a work row with no hours and no `unlimited`, or an unknown period, is invalid', () => {
  expect(
    typeErrors([
      [{...book.rows[0], weeklyHours: null}, ROW],
      [{...book.rows[0], period: 'summer'}, ROW],
    ]),
  ).toHaveLength(2);
});

test.each(CONTENT)(
  '%s has real dates, no empty text, https links and distinct ids',
  (_, data) => {
    const json = JSON.stringify(data);
    expect(json).not.toMatch(
      /http:\/\/|[:[,]""|"url":"(?!https:)|"number":"(?![\d-]+")/,
    );
    const dates = [...json.matchAll(/(?:Date|On)":"(.*?)"/g)].map(
      ([, day]) => day,
    );
    expect(dates.filter(day => !isCalendarDay(day))).toEqual([]);
    expect(distinct([data].flat(), ({id}) => id)).toBe([data].flat().length);
  },
);

test('there are 18 checklist items and 14 distinct work rows', () => {
  expect([checklist.length, book.rows.length]).toEqual([18, 14]);
  expect(
    distinct(book.rows, row =>
      [row.program, row.proficiencyMet, row.period].join(),
    ),
  ).toBe(14);
});

test('every procedure id has one file', () => {
  const files = CONTENT.filter(([name]) => name.startsWith('procedures'));
  expect(files.map(([, {id}]) => id).sort()).toEqual([...PROCEDURE_IDS].sort());
});

test('the checklist runs through the four phases in order', () => {
  expect([...new Set(checklist.map(({phase}) => phase))]).toEqual(PHASES);
});
