import {screen, within} from '@testing-library/react-native';
import {PROCEDURE_IDS} from '../../src/models/procedure';
import {bundledChecklist} from '../../src/repositories/content';
import {translatorFor} from '../../src/managers/translator';
import {RandomRun, storedFacts, TABLES} from '../store/support/randomRun';
import {expectedCountdowns, isDone} from '../store/support/stayModel';
import {phone} from '../support/fakePhone';
import {absent, launchWith, see, stored, tap} from '../support/student';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

test.each(SEEDS)(
  'the drawn screens agree with the model after sequence %i',
  async seed => {
    jest.useRealTimers();
    const run = await RandomRun.start(seed);
    for (let step = 0; step < 40; step++) {
      await run.step();
    }
    const {today} = run;
    const facts = Object.fromEntries(
      TABLES.map(name => [name, storedFacts(name)]),
    );
    const {expiryWindow, entryPlus90} = expectedCountdowns(facts, today);
    phone.beforeCall = async () => {};
    jest.useFakeTimers({now: run.clock.time});
    await launchWith({...stored('profile'), onboarded: true});

    expect(absent('expiry-days')).toBe(expiryWindow === null);
    if (expiryWindow?.daysLeft > 0) {
      expect(see('expiry-days')).toHaveTextContent(`${expiryWindow.daysLeft}`);
    }
    expect(absent('registration-days')).toBe(
      entryPlus90 === null || isDone(facts, 'registration', today),
    );

    await tap('tab-procedures');
    const doneWord = translatorFor(facts.profile.language)('procedures.done');
    expect(
      PROCEDURE_IDS.filter(id =>
        within(see(`procedure-${id}`)).queryByText(doneWord),
      ),
    ).toEqual(PROCEDURE_IDS.filter(id => isDone(facts, id, today)));

    await tap('show-checklist');
    expect(
      screen
        .queryAllByRole('checkbox', {checked: true})
        .map(box => box.props.testID),
    ).toEqual(
      bundledChecklist()
        .filter(({id, procedureId}) =>
          procedureId
            ? isDone(facts, procedureId, today)
            : facts.checklistStates[id]?.checked,
        )
        .map(({id}) => `check-${id}`),
    );
  },
);
