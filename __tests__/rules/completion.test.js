import {
  isProcedureDone,
  isRegistered,
  ticksOutdatedBy,
} from '../../src/rules/completion';

// Its window opens on 2027-04-30.
const STAY = {
  entryDate: '2026-09-01',
  expiryDate: '2027-08-31',
  registrationDoneDate: null,
  program: null,
};
const REGISTERED = {...STAY, registrationDoneDate: '2026-10-01'};

const tick = (procedureId, doneAt = null) => [
  {procedureId, done: true, doneAt},
];

test('registration is done by its date or by its own tick', () => {
  expect(isRegistered(REGISTERED, [])).toBe(true);
  expect(isRegistered(STAY, tick('registration'))).toBe(true);
  expect(isRegistered(STAY, tick('extension'))).toBe(false);
  expect(
    isRegistered(STAY, [
      {procedureId: 'registration', done: false, doneAt: null},
    ]),
  ).toBe(false);
});

test.each([
  [
    'holds until the window opens',
    '2027-01-10T00:00Z',
    '2027-04-29',
    'Asia/Seoul',
    true,
  ],
  [
    'lapses when a later window opens',
    '2027-01-10T00:00Z',
    '2027-04-30',
    'Asia/Seoul',
    false,
  ],
  [
    'holds if made on the opening day',
    '2027-04-29T15:00Z',
    '2027-06-01',
    'Asia/Seoul',
    true,
  ],
  [
    'lapses if made a minute earlier',
    '2027-04-29T14:59Z',
    '2027-06-01',
    'Asia/Seoul',
    false,
  ],
  [
    'is dated in the zone of the phone',
    '2027-04-29T15:00Z',
    '2027-06-01',
    'America/Los_Angeles',
    false,
  ],
  ['lapses if it has no date', null, '2027-04-30', 'Asia/Seoul', false],
])('an extension tick %s', (_, doneAt, today, zone, done) => {
  expect(
    isProcedureDone('extension', STAY, tick('extension', doneAt), today, zone),
  ).toBe(done);
});

test('no tick lapses without an expiry, nor that of another procedure', () => {
  const isDone = (id, stay) =>
    isProcedureDone(id, stay, tick(id), '2027-06-01', 'Asia/Seoul');
  expect(isDone('extension', {...STAY, expiryDate: null})).toBe(true);
  expect(isDone('work-permit', STAY)).toBe(true);
});

test.each([
  ['nothing changed', REGISTERED, REGISTERED, []],
  ['a later expiry', STAY, {...STAY, expiryDate: '2027-09-01'}, ['extension']],
  ['an earlier expiry', STAY, {...STAY, expiryDate: '2027-08-30'}, []],
  [
    'an expiry entered afresh',
    {...STAY, expiryDate: null},
    STAY,
    ['extension'],
  ],
  ['an emptied registration date', REGISTERED, STAY, ['registration']],
])('ticks cleared by %s', (_, before, after, cleared) => {
  expect(ticksOutdatedBy(before, after)).toEqual(cleared);
});
