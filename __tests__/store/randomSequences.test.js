// SEQUENCES sets how many are run. To replay a failure: FIRST_SEED=<seed> SEQUENCES=1.
import {PROCEDURE_IDS} from '../../src/models/procedure';
import {
  selectCountdown,
  selectHasDates,
  selectItemChecked,
  selectLanguage,
  selectNextReminder,
  selectProcedureDone,
  selectReminderObstacle,
  selectStayDetails,
  selectToday,
} from '../../src/redux/selectors';
import {bundledChecklist} from '../../src/repositories/content';
import {spellDay} from '../../src/rules/spelling';
import {phone} from '../support/fakePhone';
import {RandomRun, storedFacts, TABLES} from './support/randomRun';
import {
  expectedCountdowns,
  expectedReminders,
  FACTS_OF,
  isDone,
} from './support/stayModel';

const SEQUENCES = Number(process.env.SEQUENCES ?? 300);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const STEPS = 16;

const each = (keys, value) =>
  Object.fromEntries(keys.map(key => [key, value(key)]));

function checkStorage(run) {
  for (const table of TABLES) {
    expect(run.mayBeStored[table]).toContainEqual(storedFacts(table));
  }
}

function checkScreens({store, facts, today}) {
  const state = store.getState();
  const {entryDate, expiryDate, registrationDoneDate, language} = facts.profile;
  const countdowns = expectedCountdowns(facts, today);
  expect({
    facts: each(TABLES, table => FACTS_OF[table](state.tables[table])),
    today: selectToday(state),
    language: selectLanguage(state),
    hasDates: selectHasDates(state),
    stay: selectStayDetails(state),
    countdowns: each(Object.keys(countdowns), rule =>
      selectCountdown(state, rule),
    ),
    done: each(PROCEDURE_IDS, id => selectProcedureDone(state, id)),
    checked: bundledChecklist().map(item => selectItemChecked(state, item)),
    damageNotice: state.storage.damageNotice,
  }).toEqual({
    facts,
    today,
    language,
    hasDates: Boolean(entryDate || expiryDate),
    stay: {entryDate, expiryDate, registrationDoneDate, program: null},
    countdowns,
    done: each(PROCEDURE_IDS, id => isDone(facts, id, today)),
    checked: bundledChecklist().map(({id, procedureId}) =>
      procedureId
        ? isDone(facts, procedureId, today)
        : Boolean(facts.checklistStates[id]?.checked),
    ),
    damageNotice: false,
  });
}

/** Even while scheduling fails, Home promises only a reminder that is really pending. */
function checkPromise({store}) {
  const next = selectNextReminder(store.getState());
  if (next) {
    expect(phone.pending.get(next.id)?.trigger.date.toISOString()).toBe(
      next.fireAt,
    );
  }
}

function checkReminders({store, facts, clock, permissionNow}) {
  const state = store.getState();
  const plan =
    permissionNow === 'granted' ? expectedReminders(facts, clock.time) : [];
  const pending = [...phone.pending].map(([id, {trigger, content}]) => [
    id,
    {
      at: trigger.date.getTime(),
      opens: content.data.procedureId,
      text: `${content.title} ${content.body}`,
    },
  ]);
  const planned = plan.map(({id, at, opens, deadline}) => [
    id,
    {
      at,
      opens,
      text: expect.stringContaining(spellDay(deadline, facts.profile.language)),
    },
  ]);
  expect(Object.fromEntries(pending)).toEqual(Object.fromEntries(planned));

  const next = selectNextReminder(state);
  expect(next ? Date.parse(next.fireAt) : Infinity).toBe(
    Math.min(...plan.map(({at}) => at)),
  );
  if (permissionNow !== 'askable' || selectHasDates(state)) {
    expect(selectReminderObstacle(state) ?? 'granted').toBe(permissionNow);
  }
}

function check(run) {
  checkStorage(run);
  if (!run.isOpen('profile')) {
    expect(phone.pending).toEqual(run.pendingAtLaunch);
    return;
  }
  checkScreens(run);
  checkPromise(run);
  if (run.failing.scheduling === 0) {
    checkReminders(run);
  }
}

test(
  `storage, screens and reminders follow the model through ${SEQUENCES} random sequences`,
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCES; seed++) {
      const run = await RandomRun.start(seed);
      try {
        for (let step = 0; step < STEPS; step++) {
          await run.step();
          check(run);
        }
      } catch (error) {
        const steps = run.log.map(entry => JSON.stringify(entry)).join('\n');
        throw new Error(`Seed ${seed}, after:\n${steps}\n\n${error.stack}`);
      }
    }
  },
  120_000 + SEQUENCES * 500,
);
