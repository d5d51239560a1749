import * as fc from 'fast-check';
import book from '../../src/content/workRules.json';
import {PROGRAMS} from '../../src/models/profile';
import {PERIODS} from '../../src/models/workRule';
import {bansOnWork} from '../../src/rules/workBans';
import {conditionsFor} from '../../src/rules/workConditions';
import {allowanceFor, NO_SITUATION, weekFor} from '../../src/rules/workHours';
import {judgeOffer} from '../../src/rules/workOffer';
import {forAll} from './forAll';

const STAY = {entryDate: '2026-03-01', expiryDate: '2027-02-28'};
const hours = fc.option(fc.nat(80).map(halves => halves / 2));
const anyOffer = fc.record({weekday: hours, weekend: hours});

const ANY = {
  worker: fc.record({
    program: fc.constantFrom(...PROGRAMS),
    level: fc.constantFrom('met', 'notMet', 'unsure'),
    situation: fc.record(
      Object.fromEntries(
        Object.keys(NO_SITUATION).map(key => [key, fc.boolean()]),
      ),
    ),
  }),
  period: fc.constantFrom(...PERIODS),
  offer: anyOffer,
};

test('there is no figure without a row, whichever rows are missing', () => {
  forAll({...ANY, rows: fc.subarray(book.rows)}, ({worker, period, rows}) => {
    const level = row => (row.proficiencyMet ? 'met' : 'notMet');
    const row = rows.find(
      each =>
        each.program === worker.program &&
        level(each) === worker.level &&
        each.period === period,
    );
    const allowance = allowanceFor({...book, rows}, worker, period);
    expect(allowance.row).toBe(row);
    if (!row) {
      expect(allowance).toEqual({
        kind: 'unknown',
        reason: worker.level === 'unsure' ? 'levelUnsure' : 'noRow',
      });
    }
  });
});

test('a row of 0 hours is not permitted, even with extra hours', () => {
  const rows = book.rows.map(row => ({
    ...row,
    weeklyHours: 0,
    unlimited: false,
  }));
  forAll(ANY, ({worker}) => {
    expect(
      allowanceFor(
        {...book, rows},
        {...worker, level: 'met'},
        'semesterWeekday',
      ).kind,
    ).toBe('notPermitted');
  });
});

test('meeting the level never lowers the hours', () => {
  forAll(ANY, ({worker, period}) => {
    const [met, notMet] = ['met', 'notMet'].map(level => {
      const allowance = allowanceFor(book, {...worker, level}, period);
      return allowance.kind === 'unlimited' ? Infinity : (allowance.hours ?? 0);
    });
    expect(met).toBeGreaterThanOrEqual(notMet);
  });
});

test('a bar never yields "within"', () => {
  const today = fc.constantFrom('2026-04-01', '2026-12-01', '2027-03-01');
  forAll({...ANY, today}, ({worker, period, offer, today: day}) => {
    const bars = bansOnWork(book, worker, STAY, day);
    fc.pre(bars.length > 0);
    expect(judgeOffer(weekFor(book, worker), period, bars, offer)).toEqual({
      kind: 'notPermitted',
    });
  });
});

test('more hours never turn "over" into "within"', () => {
  forAll({...ANY, more: anyOffer}, ({worker, period, offer, more}) => {
    const judge = offered =>
      judgeOffer(weekFor(book, worker), period, [], offered);
    const before = judge(offer);
    fc.pre(before.over > 0);
    const after = judge({
      weekday: (offer.weekday ?? 0) + (more.weekday ?? 0),
      weekend: (offer.weekend ?? 0) + (more.weekend ?? 0),
    });
    expect(['over', 'atLeastOver']).toContain(after.kind);
    expect(after.over).toBeGreaterThanOrEqual(before.over);
  });
});

test('every answer starts with the permit and names only written conditions', () => {
  forAll(ANY, ({worker, period}) => {
    const ids = conditionsFor(worker, allowanceFor(book, worker, period), STAY);
    expect(ids[0]).toBe('permitFirst');
    expect(Object.keys(book.conditions)).toEqual(expect.arrayContaining(ids));
  });
});
