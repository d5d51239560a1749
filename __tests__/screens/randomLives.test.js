import {screen, within} from '@testing-library/react-native';
import * as fc from 'fast-check';
import {editProfile} from '../../src/redux/editTasks';
import {countDays, stepDays} from '../rules/wallCalendar';
import {
  createClock,
  launch as launchStore,
  settle,
} from '../store/support/launch';
import {
  anyLife,
  happen,
  newLife,
  openDuties,
  progressIn,
} from '../store/support/life';
import {launch, see, setClock, tap} from '../support/student';

const ITEMS = {
  registration: 'register',
  extension: 'extend-stay',
  'address-report': 'report-address',
};

test.each(fc.sample(fc.record(anyLife), {seed: 1345, numRuns: 10}))(
  'Home, the list and the checklist agree with life %#',
  async ({start, chapters}) => {
    const clock = createClock();
    const life = newLife();
    let today = start;
    for (const chapter of chapters) {
      clock.time = Date.parse(`${today}T08:00+09:00`);
      const store = await launchStore({clock});
      [editProfile({onboarded: true}), ...happen(life, chapter, today)].forEach(
        store.dispatch,
      );
      await settle(store);
      today = stepDays(today, chapter.days);
    }
    setClock(today);
    await launch();

    const open = openDuties(life);
    const cards = screen
      .queryAllByTestId(/^duty-/)
      .map(card => card.props.testID.slice(5));
    expect([...cards].sort()).toEqual(Object.keys(open).sort());
    const pressingDays = Object.values(open)
      .filter(day => countDays(today, day) <= 30)
      .sort();
    expect(cards.slice(0, pressingDays.length).map(id => open[id])).toEqual(
      pressingDays,
    );

    await tap('tab-procedures');
    for (const [id, progress] of Object.entries(progressIn(life))) {
      const row = within(see(`procedure-${id}`));
      expect([
        id,
        !!row.queryByText('Done'),
        !!row.queryByText(/^Applied/),
        !!row.queryByText(/^Due/),
      ]).toEqual([id, progress === 'done', progress === 'applied', id in open]);
    }
    await tap('show-checklist');
    for (const [id, item] of Object.entries(ITEMS)) {
      expect(see(`check-${item}`).props.accessibilityState.checked).toBe(
        {open: false, applied: 'mixed', done: true}[progressIn(life)[id]],
      );
    }
  },
);
