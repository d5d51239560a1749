import {createDeviceScheduler} from '../../../src/managers/deviceScheduler';
import {openStoredData} from '../../../src/redux/lifecycle';
import {createTrackerStore} from '../../../src/redux/store';
import {phone} from '../../support/fakePhone';

export const DEVICE_LANGUAGE = 'en';

export function createClock(start = '2027-03-10T12:00:00+09:00') {
  const clock = {
    time: Date.parse(start),
    now: () => new Date(clock.time),
    zone: () => 'Asia/Seoul',
  };
  return clock;
}

/** Lets everything run that is not being held back. */
export const nextTurn = () => new Promise(resolve => setImmediate(resolve));

/** Waits out the writes and rebuilds under way, and those that they set off. */
export const settle = store =>
  store.dispatch(async (_, __, {storageQueue, reminderQueue}) => {
    await storageQueue(async () => {});
    await storageQueue(async () => {});
    await reminderQueue(async () => {});
  });

/** Starts the app on whatever the phone holds. */
export async function launch({
  clock = createClock(),
  scheduler = createDeviceScheduler(),
} = {}) {
  const store = createTrackerStore({clock, scheduler}, DEVICE_LANGUAGE);
  await store.dispatch(openStoredData());
  return store;
}

export const storedTable = name =>
  JSON.parse(phone.storage.get(`v1:${name}`) ?? 'null');

export const pendingIds = () => [...phone.pending.keys()].sort();
