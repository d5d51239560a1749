import book from '../../src/content/workRules.json';
import {bansOnWork} from '../../src/rules/workBans';
import {NO_SITUATION, weekFor} from '../../src/rules/workHours';
import {judgeOffer} from '../../src/rules/workOffer';

const student = (program, level, ...situations) => ({
  program,
  level,
  situation: {
    ...NO_SITUATION,
    ...Object.fromEntries(situations.map(key => [key, true])),
  },
});

test.each([
  ['language met', [20, 'unknown', 'unknown']],
  ['language met extraHours', [20, 'unknown', 'unknown']],
  ['language notMet', [10, 'unknown', 'unknown']],
  ['bachelor met', [25, 'unlimited', 'unlimited']],
  ['bachelor met extraHours', [30, 'unlimited', 'unlimited']],
  ['bachelor notMet extraHours', [10, 10, 10]],
  ['graduate met', [30, 'unlimited', 'unlimited']],
  ['graduate notMet', [15, 15, 15]],
  ['graduate met thesisStage extraHours', [30, 30, 30]],
  ['graduate notMet thesisStage', [15, 15, 15]],
])('%s may work %j', (who, hours) => {
  const week = weekFor(book, student(...who.split(' ')));
  expect(
    Object.values(week).map(allowance => allowance.hours ?? allowance.kind),
  ).toEqual(hours);
});

test.each([
  ['bachelor notMet', 'semesterWeekday', 14, 8, {kind: 'over', over: 12}],
  ['bachelor notMet', 'weekend', 10, 10, {kind: 'over', over: 10}],
  ['bachelor notMet', 'semesterWeekday', 9.9, 0.2, {kind: 'over', over: 0.1}],
  ['bachelor met', 'semesterWeekday', 24, 16, {kind: 'within'}],
  ['bachelor met', 'semesterWeekday', 25, null, {kind: 'within'}],
  [
    'graduate met extraHours',
    'semesterWeekday',
    35.5,
    0,
    {kind: 'over', over: 0.5},
  ],
  ['graduate met thesisStage', 'vacation', 25, 10, {kind: 'over', over: 5}],
  ['language met', 'semesterWeekday', 15, 4, {kind: 'unknown'}],
  ['language met', 'semesterWeekday', 22, 4, {kind: 'atLeastOver', over: 2}],
  ['graduate unsure', 'semesterWeekday', 1, 0, {kind: 'unknown'}],
])(
  '%s in %s, offered %p + %p: %j',
  (who, period, weekday, weekend, verdict) => {
    const week = weekFor(book, student(...who.split(' ')));
    expect(judgeOffer(week, period, [], {weekday, weekend})).toMatchObject(
      verdict,
    );
  },
);

describe('bars', () => {
  const barsOn = (today, worker) =>
    bansOnWork(
      book,
      worker,
      {entryDate: '2027-03-01', expiryDate: '2028-02-29'},
      today,
    );

  test('a language student waits through entry plus six months', () => {
    expect(barsOn('2027-09-01', student('language', 'met'))).toEqual([
      {reason: 'waiting', through: '2027-09-01'},
    ]);
    expect(barsOn('2027-09-02', student('language', 'met'))).toEqual([]);
    expect(barsOn('2027-03-01', student('bachelor', 'met'))).toEqual([]);
  });

  test('an expired stay bars work from the day after, whatever the program', () => {
    expect(barsOn('2028-02-29', null)).toEqual([]);
    expect(barsOn('2028-03-01', null)).toEqual([{reason: 'expired'}]);
  });

  test.each([
    ['language', ['lowAttendance']],
    ['bachelor', ['lowGrades', 'pastRegularPeriod']],
    ['graduate', ['lowGrades']],
  ])('%s is barred by %j alone', (program, reasons) => {
    const worker = student(program, 'met', ...Object.keys(NO_SITUATION));
    expect(barsOn('2027-12-01', worker).map(({reason}) => reason)).toEqual(
      reasons,
    );
  });
});
