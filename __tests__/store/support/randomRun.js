import {LANGUAGES} from '../../../src/models/language';
import {
  clearAllData,
  editProfile,
  markProcedure,
  tickItem,
} from '../../../src/redux/editTasks';
import {
  minutePassed,
  openStoredData,
  returnedToApp,
} from '../../../src/redux/lifecycle';
import {tableEdits} from '../../../src/redux/reducers/tablesSlice';
import {askForReminders} from '../../../src/redux/reminderTasks';
import {whenSaved} from '../../../src/redux/storageTasks';
import {bundledChecklist} from '../../../src/repositories/content';
import {phone, resetPhone} from '../../support/fakePhone';
import {createDice} from './dice';
import {
  createClock,
  DEVICE_LANGUAGE,
  launch,
  nextTurn,
  settle,
  storedTable,
} from './launch';
import {
  blankFacts,
  changeItem,
  changeProfile,
  changeTick,
  DAY,
  dayInSeoul,
  FACTS_OF,
  nextMidnight,
  shift,
} from './stayModel';

const PERMISSIONS = {
  granted: {status: 'granted', granted: true, canAskAgain: true},
  askable: {status: 'undetermined', granted: false, canAskAgain: true},
  denied: {status: 'denied', granted: false, canAskAgain: false},
};
export const TABLES = Object.keys(FACTS_OF);
const STORAGE_CALLS = ['read', 'write', 'list', 'remove'];
const STEPS = {
  edit: 10,
  permission: 1,
  prompt: 1,
  midnight: 3,
  restart: 2,
  crash: 1,
  retry: 2,
  clearAll: 1,
};
const WEIGHTED_STEPS = Object.entries(STEPS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);

const copy = value => JSON.parse(JSON.stringify(value));

export function storedFacts(name) {
  const table = storedTable(name);
  return table ? FACTS_OF[name](table) : blankFacts(DEVICE_LANGUAGE)[name];
}

/** Puts the real store and the model through the same random steps, on an unreliable phone. */
export class RandomRun {
  log = [];
  clock = createClock();
  facts = blankFacts(DEVICE_LANGUAGE);
  /** For each table, its last acknowledged facts and all that it has held since. */
  mayBeStored = Object.fromEntries(
    TABLES.map(name => [name, [storedFacts(name)]]),
  );
  /** After clear-all the language stays on screen, but is stored only with the next profile. */
  profileErased = false;
  permissionNow = 'granted';
  failing = {storage: 0, scheduling: 0};
  poweredOff = false;
  /** What was pending when the stay last failed to load. */
  pendingAtLaunch = null;

  static async start(seed) {
    resetPhone();
    const run = new RandomRun();
    run.dice = createDice(seed);
    phone.beforeCall = operation => run.interfere(operation);
    await run.restart();
    return run;
  }

  get today() {
    return dayInSeoul(this.clock.time);
  }

  isOpen(table) {
    const group = table === 'checklistStates' ? 'checklist' : 'stay';
    return this.store?.getState().storage.groups[group] === 'ready';
  }

  async interfere(operation) {
    for (let wait = this.dice.pick([0, 0, 3, 40]); wait > 0; wait--) {
      await null;
    }
    if (this.poweredOff) {
      await new Promise(() => {});
    }
    const kind = STORAGE_CALLS.includes(operation) ? 'storage' : 'scheduling';
    if (this.dice.chance(this.failing[kind])) {
      throw new Error(`${operation} failed`);
    }
  }

  async step() {
    const rate = () => this.dice.pick([0, 0, 0, 0, 0.2, 0.5, 1]);
    this.failing = {storage: rate(), scheduling: rate()};
    const name = this.dice.pick(WEIGHTED_STEPS);
    this.log.push([name, this.failing]);
    await this[name]();
    await settle(this.store);
    // The app's own way back from failed scheduling.
    this.store.dispatch(minutePassed());
    await settle(this.store);
    if (await this.store.dispatch(whenSaved())) {
      for (const table of TABLES.filter(each => this.isOpen(each))) {
        this.mayBeStored[table] = [this.toStore(table)];
      }
    }
  }

  toStore(table) {
    return table === 'profile' && this.profileErased
      ? blankFacts(DEVICE_LANGUAGE).profile
      : copy(this.facts[table]);
  }

  noteUnsaved() {
    for (const table of TABLES.filter(each => this.isOpen(each))) {
      this.mayBeStored[table].push(this.toStore(table));
    }
  }

  /** A few edits in quick succession, leaving their writes under way. */
  async edit() {
    // The screens offer Retry in place of what has not loaded.
    if (!this.isOpen('profile')) {
      return;
    }
    for (let left = this.dice.between(1, 3); left > 0; left--) {
      this.store.dispatch(this.randomEdit());
      this.noteUnsaved();
      for (let wait = this.dice.between(0, 40); wait > 0; wait--) {
        await null;
      }
    }
  }

  randomEdit() {
    const {dice, facts, today} = this;
    const day = (low, high) =>
      dice.chance(0.15) ? null : shift(today, dice.between(low, high));
    const profile = changes => {
      this.log.push(changes);
      this.profileErased = false;
      changeProfile(facts, changes);
      return editProfile(changes);
    };
    const edits = [
      () => profile({entryDate: day(-95, 5), expiryDate: day(-5, 200)}),
      () => profile({entryDate: day(-92, -80)}),
      () => profile({expiryDate: day(0, 130)}),
      () => profile({registrationDoneDate: dice.chance(0.5) ? null : today}),
      () => profile({language: dice.pick(LANGUAGES)}),
      () =>
        profile({
          reminderHour: dice.pick([0, 9, 12, 23]),
          reminderMinute: dice.pick([0, 59]),
        }),
      () => {
        const setting = {
          type: dice.pick(['registration', 'expiry', 'extensionOpen']),
          enabled: dice.chance(0.6),
        };
        this.log.push(setting);
        facts.reminderSettings[setting.type] = setting.enabled;
        return tableEdits.reminderSwitched(setting);
      },
      () => {
        const id = dice.pick(['registration', 'extension', 'address-report']);
        const done = dice.chance(0.6);
        this.log.push({id, done});
        changeTick(facts, id, done, today);
        return markProcedure(id, done);
      },
    ];
    const checklistEdits = [
      () => {
        const item = dice.pick(bundledChecklist());
        const checked = dice.chance(0.6);
        this.log.push({item: item.id, checked});
        if (item.procedureId) {
          changeTick(facts, item.procedureId, checked, today);
        } else {
          changeItem(facts, item.id, {checked});
        }
        return tickItem(item, checked);
      },
      () => {
        const changes = dice.pick([{moveInDate: day(-3, 0)}, {note: today}]);
        this.log.push(changes);
        changeItem(facts, 'report-address', changes);
        return tableEdits.checklistEdited({
          itemId: 'report-address',
          ...changes,
        });
      },
    ];
    return dice.pick(
      this.isOpen('checklistStates') ? [...edits, ...checklistEdits] : edits,
    )();
  }

  permission() {
    this.permissionNow = this.dice.pick([
      'granted',
      'granted',
      'askable',
      'denied',
    ]);
    phone.permission = PERMISSIONS[this.permissionNow];
    this.store.dispatch(returnedToApp());
  }

  async prompt() {
    if (this.permissionNow !== 'askable') {
      return;
    }
    const answer = this.dice.pick(['granted', 'granted', 'denied']);
    phone.promptAnswer = PERMISSIONS[answer];
    await this.store.dispatch(askForReminders());
    if (phone.permission === phone.promptAnswer) {
      this.permissionNow = answer;
    }
  }

  midnight() {
    this.clock.time =
      nextMidnight(this.clock.time) + this.dice.pick([0, 0, 0, 6, 40]) * DAY;
    for (const [id, request] of phone.pending) {
      if (request.trigger.date <= this.clock.time) {
        phone.pending.delete(id);
        this.pendingAtLaunch?.delete(id);
        phone.delivered.push(id);
      }
    }
    this.store.dispatch(this.dice.pick([minutePassed, returnedToApp])());
  }

  async restart() {
    this.pendingAtLaunch = new Map(phone.pending);
    this.facts = blankFacts(DEVICE_LANGUAGE);
    this.profileErased = false;
    this.store = await launch({clock: this.clock});
    this.adoptStored(TABLES);
  }

  /** The app dies with writes and a rebuild under way. */
  async crash() {
    await this.edit();
    this.poweredOff = true;
    await nextTurn();
    this.poweredOff = false;
    await this.restart();
  }

  async retry() {
    const closed = TABLES.filter(table => !this.isOpen(table));
    await this.store.dispatch(openStoredData());
    this.adoptStored(closed);
  }

  /** An unacknowledged edit may have been stored or not, so the model takes whichever it was. */
  adoptStored(tables) {
    for (const table of tables.filter(each => this.isOpen(each))) {
      this.facts[table] = storedFacts(table);
      expect(this.mayBeStored[table]).toContainEqual(this.facts[table]);
    }
  }

  async clearAll() {
    if (!this.isOpen('profile')) {
      return;
    }
    await this.edit();
    this.profileErased = await this.store.dispatch(clearAllData());
    if (this.profileErased) {
      this.facts = blankFacts(this.facts.profile.language);
      await settle(this.store);
      expect(phone.storage.size).toBe(0);
    }
    this.noteUnsaved();
  }
}
