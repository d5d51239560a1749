import * as fc from 'fast-check';
import {blankProfile} from '../../src/models/profile';
import {ALL_REMINDER_IDS, planReminders} from '../../src/rules/reminderPlan';
import {forAll} from './forAll';
import {
  firstMomentShowing,
  stepDays,
  stepMonths,
  TESTED_DAYS,
  ZONES,
} from './wallCalendar';

const LONG_AGO = new Date('2020-01-01');
const DATES = {entryDate: '2027-03-01', expiryDate: '2028-02-29'};

const factsOf = (profile, tables) => ({
  profile: {...blankProfile('en'), ...profile},
  reminderSettings: [],
  procedureStates: [],
  ...tables,
});

const idsOf = (facts, now = LONG_AGO) =>
  planReminders(facts, now, 'Asia/Seoul').toCome.map(({id}) => id);

function countedPlan(
  {entryDate, expiryDate, reminderHour, reminderMinute},
  zone,
) {
  const due = stepDays(entryDate, 90);
  return [
    ['registration-7', stepDays(entryDate, 83), 'registration', due],
    ['registration-1', stepDays(entryDate, 89), 'registration', due],
    ['expiry-90', stepDays(expiryDate, -90), 'extension', expiryDate],
    ['expiry-30', stepDays(expiryDate, -30), 'extension', expiryDate],
    ['expiry-7', stepDays(expiryDate, -7), 'extension', expiryDate],
    ['extensionOpen-0', stepMonths(expiryDate, -4), 'extension', expiryDate],
  ]
    .map(([id, day, procedureId, deadline]) => ({
      id,
      procedureId,
      deadline,
      fireAt: new Date(
        firstMomentShowing(day, reminderHour, reminderMinute, zone),
      ).toISOString(),
    }))
    .sort((a, b) => a.fireAt.localeCompare(b.fireAt));
}

test.each(ZONES)('the plan in %s matches a day-by-day count', zone => {
  const day = fc.constantFrom(...TESTED_DAYS);
  const inputs = {
    entryDate: day,
    expiryDate: day,
    today: day,
    reminderHour: fc.nat(23),
    reminderMinute: fc.nat(59),
  };
  forAll(inputs, ({today, ...profile}) => {
    const now = new Date(today);
    expect(planReminders(factsOf(profile), now, zone).toCome).toMatchObject(
      countedPlan(profile, zone).filter(({fireAt}) => new Date(fireAt) > now),
    );
  });
});

test.each([
  [
    'skipped',
    'America/Los_Angeles',
    '2027-03-21',
    2,
    '2027-03-14T10:30:00.000Z',
  ],
  [
    'repeated',
    'America/Los_Angeles',
    '2027-11-14',
    1,
    '2027-11-07T08:30:00.000Z',
  ],
  ['skipped', 'America/Santiago', '2024-09-15', 0, '2024-09-08T04:30:00.000Z'],
])(
  'a time %s in %s fires once that day',
  (_, zone, expiryDate, reminderHour, fireAt) => {
    const facts = factsOf({expiryDate, reminderHour, reminderMinute: 30});
    expect(planReminders(facts, LONG_AGO, zone).toCome.at(-1)).toMatchObject({
      id: 'expiry-7',
      fireAt,
    });
  },
);

test('a reminder is planned only while it is later than now', () => {
  const nineInSeoul = Date.parse('2028-02-22T00:00Z');
  expect(idsOf(factsOf(DATES), new Date(nineInSeoul - 1))).toEqual([
    'expiry-7',
  ]);
  expect(idsOf(factsOf(DATES), new Date(nineInSeoul))).toEqual([]);
});

test('each date gives only its own reminders', () => {
  expect(idsOf(factsOf({}))).toEqual([]);
  expect(idsOf(factsOf({entryDate: DATES.entryDate}))).toEqual([
    'registration-7',
    'registration-1',
  ]);
  expect(idsOf(factsOf(DATES)).sort()).toEqual([...ALL_REMINDER_IDS].sort());
});

test.each(['registration', 'expiry', 'extensionOpen'])(
  'switching off %s spares the others',
  type => {
    expect(
      idsOf(factsOf(DATES, {reminderSettings: [{type, enabled: false}]})),
    ).toEqual(idsOf(factsOf(DATES)).filter(id => !id.startsWith(type)));
  },
);

describe('ticks', () => {
  const ticked = (procedureId, done) =>
    factsOf(DATES, {procedureStates: [{procedureId, done, doneAt: null}]});
  const ofExpiry = ['extensionOpen-0', 'expiry-90', 'expiry-30', 'expiry-7'];

  test('registration reminders stop when it is done, and return on undo', () => {
    expect(idsOf(ticked('registration', true))).toEqual(ofExpiry);
    expect(
      idsOf(factsOf({...DATES, registrationDoneDate: '2027-03-10'})),
    ).toEqual(ofExpiry);
    expect(idsOf(ticked('registration', false))).toHaveLength(6);
  });

  test('a ticked extension stops nothing, since applied is not granted', () => {
    expect(idsOf(ticked('extension', true))).toHaveLength(6);
  });
});
