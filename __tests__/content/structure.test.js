import checklist from '../../src/content/checklist.json';
import book from '../../src/content/workRules.json';
import {PHASES} from '../../src/models/checklist';
import {PROCEDURE_IDS} from '../../src/models/procedure';
import {CONTENT} from './contentFiles';
import {SCHEMAS, workRow} from './schemas';

test.each(CONTENT)(
  '%s fits its schema and has no plain http link',
  (name, data) => {
    expect(() =>
      SCHEMAS[name.match(/^\w+/)[0]].validateSync(data),
    ).not.toThrow();
    expect(JSON.stringify(data)).not.toContain('http://');
  },
);

test('a work row with no hours and no `unlimited` is invalid', () => {
  expect(workRow.isValidSync({...book.rows[0], weeklyHours: null})).toBe(false);
});

test('every procedure id has one file', () => {
  const files = CONTENT.filter(([name]) => name.startsWith('procedures'));
  expect(files.map(([, {id}]) => id).sort()).toEqual([...PROCEDURE_IDS].sort());
});

test('the checklist runs through the four phases in order', () => {
  expect([...new Set(checklist.map(({phase}) => phase))]).toEqual(PHASES);
});
