import {createMemoryScheduler} from '../../src/managers/memoryScheduler';
import {editProfile, markProcedure} from '../../src/redux/editTasks';
import {minutePassed, returnedToApp} from '../../src/redux/lifecycle';
import {failCalls} from './support/interference';
import {launch, pendingIds, settle} from './support/launch';
import {SAMPLE_REMINDERS, storeSample} from './support/sampleTables';

beforeEach(() => storeSample());

test('each rebuild calls cancelAll and then schedule, one rebuild at a time', async () => {
  const rebuild = [
    'cancelAll',
    'schedule registration-7',
    'schedule registration-1',
    'schedule expiry-90',
    'schedule expiry-30',
    'schedule expiry-7',
  ];
  const scheduler = createMemoryScheduler('granted');
  const store = await launch({scheduler});
  expect(scheduler.calls.splice(0)).toEqual(rebuild);

  store.dispatch(editProfile({reminderHour: 7}));
  store.dispatch(returnedToApp());
  await settle(store);
  expect(scheduler.calls).toEqual([...rebuild, ...rebuild]);
});

test.each(SAMPLE_REMINDERS)(
  'a failure of %s spares the others, and is made good a minute later',
  async failing => {
    const recover = failCalls(
      (operation, request) =>
        operation === 'schedule' && request.identifier === failing,
    );
    const store = await launch();
    const others = SAMPLE_REMINDERS.filter(id => id !== failing);
    expect(pendingIds()).toEqual(others);
    expect(
      store
        .getState()
        .reminders.scheduled.map(({id}) => id)
        .sort(),
    ).toEqual(others);

    recover();
    store.dispatch(minutePassed());
    await settle(store);
    expect(pendingIds()).toEqual(SAMPLE_REMINDERS);
  },
);

test.each(['cancelAll', 'permission'])(
  'while the %s call fails, only the reminders no longer wanted go',
  async failing => {
    const store = await launch();
    failCalls(operation => operation === failing);
    store.dispatch(markProcedure('registration', true));
    await settle(store);
    expect(pendingIds()).toEqual(['expiry-30', 'expiry-7', 'expiry-90']);
  },
);
