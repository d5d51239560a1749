import {stayDetailsRules} from '../../src/rules/stayValidation';

const entryDate = '2027-03-01';

const problemsOf = dates =>
  stayDetailsRules('2027-04-01')
    .validate(
      {entryDate: null, expiryDate: null, registrationDoneDate: null, ...dates},
      {abortEarly: false},
    )
    .then(
      () => ({}),
      error =>
        Object.fromEntries(
          error.inner.map(({path, message}) => [path, message]),
        ),
    );

test.each([
  {},
  {entryDate: '2028-04-01'},
  {expiryDate: '2024-02-29'},
  {entryDate, expiryDate: '2027-03-02'},
  {entryDate, registrationDoneDate: entryDate},
  {entryDate, registrationDoneDate: '2027-04-01'},
])('accepts %j', async dates => {
  expect(await problemsOf(dates)).toEqual({});
});

test.each([
  ['entryDate', '2028-04-02', 'entryTooFarAhead'],
  ['expiryDate', entryDate, 'expiryNotAfterEntry'],
  ['expiryDate', '2027-02-28', 'expiryNotAfterEntry'],
  ['registrationDoneDate', '2027-02-28', 'registeredBeforeEntry'],
  ['registrationDoneDate', '2027-04-02', 'registeredInFuture'],
  ['entryDate', '0027-03-01', 'incomplete'],
  ['expiryDate', '2029-02-29', 'incomplete'],
  ['expiryDate', '2028-03', 'incomplete'],
])('refuses %s %s as %s', async (field, day, problem) => {
  expect(await problemsOf({entryDate, [field]: day})).toEqual({
    [field]: problem,
  });
});

test('a broken entry date is not blamed on the other fields', async () => {
  expect(
    await problemsOf({entryDate: '2029-13-01', expiryDate: '2028-01-01'}),
  ).toEqual({entryDate: 'incomplete'});
});
