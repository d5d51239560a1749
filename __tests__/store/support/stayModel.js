// What the app should hold and remind of, worked out without any of its code. All in Seoul time.
export const DAY = 86_400_000;
const SEOUL = 9 * 3_600_000;

const dayOf = utc => new Date(utc).toISOString().slice(0, 10);
export const dayInSeoul = time => dayOf(time + SEOUL);
export const nextMidnight = time => Date.parse(dayInSeoul(time)) + DAY - SEOUL;
export const shift = (day, days) => dayOf(Date.parse(day) + days * DAY);

function fourMonthsBefore(day) {
  const [year, month, date] = day.split('-').map(Number);
  return dayOf(
    Math.min(Date.UTC(year, month - 5, date), Date.UTC(year, month - 4, 0)),
  );
}

/** Keyed by table. A tick is the day it was made; a switch is listed only once touched. */
export const blankFacts = language => ({
  profile: {
    entryDate: null,
    expiryDate: null,
    registrationDoneDate: null,
    language,
    reminderHour: 9,
    reminderMinute: 0,
  },
  procedureStates: {},
  reminderSettings: {},
  checklistStates: {},
});

const keyed = (rows, entry) => Object.fromEntries(rows.map(entry));

/** For each table, the facts that its rows stand for. */
export const FACTS_OF = {
  profile: ({onboarded, updatedAt, program, ...facts}) => facts,
  procedureStates: rows =>
    keyed(
      rows.filter(row => row.done),
      row => [row.procedureId, dayInSeoul(Date.parse(row.doneAt))],
    ),
  reminderSettings: rows => keyed(rows, row => [row.type, row.enabled]),
  checklistStates: rows => keyed(rows, ({itemId, ...row}) => [itemId, row]),
};

export function changeProfile(facts, changes) {
  const before = facts.profile;
  facts.profile = {...before, ...changes};
  if (before.registrationDoneDate && changes.registrationDoneDate === null) {
    delete facts.procedureStates.registration;
  }
  if (
    changes.expiryDate &&
    (!before.expiryDate || changes.expiryDate > before.expiryDate)
  ) {
    delete facts.procedureStates.extension;
  }
}

export function changeTick(facts, id, done, today) {
  if (done) {
    facts.procedureStates[id] = today;
    return;
  }
  delete facts.procedureStates[id];
  if (id === 'registration') {
    facts.profile.registrationDoneDate = null;
  }
}

export function changeItem(facts, id, changes) {
  const before = facts.checklistStates[id] ?? {
    checked: false,
    note: '',
    moveInDate: null,
  };
  facts.checklistStates[id] = {...before, ...changes};
  if (changes.moveInDate && changes.moveInDate !== before.moveInDate) {
    delete facts.procedureStates['address-report'];
  }
}

export function isDone({profile, procedureStates}, id, today) {
  const tickedOn = procedureStates[id];
  if (id === 'registration') {
    return Boolean(tickedOn || profile.registrationDoneDate);
  }
  if (id === 'extension' && tickedOn && profile.expiryDate) {
    const opens = fourMonthsBefore(profile.expiryDate);
    return today < opens || tickedOn >= opens;
  }
  return Boolean(tickedOn);
}

export function expectedCountdowns({profile, checklistStates}, today) {
  const from = (start, days) =>
    start
      ? {
          date: shift(start, days),
          daysLeft: (Date.parse(start) - Date.parse(today)) / DAY + days,
        }
      : null;
  return {
    entryPlus90: from(profile.entryDate, 90),
    expiryWindow: from(profile.expiryDate, 0),
    moveInPlus15: from(checklistStates['report-address']?.moveInDate, 15),
  };
}

export function expectedReminders(facts, now) {
  const {entryDate, expiryDate, reminderHour, reminderMinute} = facts.profile;
  const reminders = [];
  const add = (type, notice, day, deadline, opens) => {
    const at =
      Date.parse(day) - SEOUL + (reminderHour * 60 + reminderMinute) * 60_000;
    if (facts.reminderSettings[type] !== false && at > now) {
      reminders.push({id: `${type}-${notice}`, at, deadline, opens});
    }
  };
  if (entryDate && !isDone(facts, 'registration')) {
    const deadline = shift(entryDate, 90);
    add('registration', 7, shift(entryDate, 83), deadline, 'registration');
    add('registration', 1, shift(entryDate, 89), deadline, 'registration');
  }
  if (expiryDate) {
    add(
      'extensionOpen',
      0,
      fourMonthsBefore(expiryDate),
      expiryDate,
      'extension',
    );
    for (const notice of [90, 30, 7]) {
      add(
        'expiry',
        notice,
        shift(expiryDate, -notice),
        expiryDate,
        'extension',
      );
    }
  }
  return reminders;
}
