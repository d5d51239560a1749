// A student's life as she knows it, beside what she tells the app. It uses none of the app's rules.
import * as fc from 'fast-check';
import {LEAVE_KOREA, STOP_WORKING} from '../../../src/rules/stayChanges';
import {
  changeStay,
  editStay,
  markProcedure,
} from '../../../src/redux/stayTasks';
import {stepDays, TESTED_DAYS} from '../../rules/wallCalendar';

const report = (id, field) => (life, today, size) => {
  const day = stepDays(today, (size % 25) - 20);
  if (day < life.entry || day === life.reports[id]?.day) {
    return [];
  }
  life.reports[id] = {day, done: false};
  return [editStay({[field]: day})];
};

const reported = id => life => {
  if (!life.reports[id]) {
    return [];
  }
  life.reports[id].done = true;
  return [markProcedure(id, true)];
};

function granted(life, today, size) {
  life.expiry = stepDays(life.expiry > today ? life.expiry : today, 1 + size);
  life.applied = false;
  return [editStay({expiryDate: life.expiry})];
}

function arrive(life, today, size) {
  Object.assign(life, {
    entry: today,
    expiry: stepDays(today, 20 + size),
    registered: false,
    applied: false,
    reports: {},
    permit: null,
    studiesEnd: null,
  });
  return [
    editStay({
      entryDate: life.entry,
      expiryDate: life.expiry,
      permitEndDate: null,
      studiesEndDate: null,
    }),
  ];
}

/** Each changes the life, and gives what she then does in the app. */
const EVENTS = {
  register: life => (
    (life.registered = true),
    [markProcedure('registration', true)]
  ),
  move: report('address-report', 'moveInDate'),
  reportMove: reported('address-report'),
  newPassport: report('changed-details', 'changeDate'),
  reportPassport: reported('changed-details'),
  apply: life => ((life.applied = true), [markProcedure('extension', true)]),
  granted,
  getPermit(life, today, size) {
    life.permit = stepDays(today, 1 + (size % 60));
    return [
      markProcedure('work-permit', true),
      editStay({permitEndDate: life.permit}),
    ];
  },
  stopWorking: life => ((life.permit = null), [changeStay(STOP_WORKING)]),
  graduate(life, today, size) {
    const day = stepDays(today, 1 + (size % 45));
    if (life.pastStudies.includes(day)) {
      return [];
    }
    life.studiesEnd = day;
    return [editStay({studiesEndDate: day})];
  },
  changeStatus(life, today, size) {
    if (!life.studiesEnd) {
      return [];
    }
    life.pastStudies.push(life.studiesEnd);
    life.studiesEnd = null;
    return [markProcedure('job-seeker', true), ...granted(life, today, size)];
  },
  leave(life) {
    Object.assign(life, ABROAD());
    return [changeStay(LEAVE_KOREA)];
  },
  returnOnNewVisa(life, today, size) {
    // She never told the app that she had left, so only a later day can be a new stay.
    const earlier = [
      life.lastActive,
      ...Object.values(life.reports).map(({day}) => day),
      ...life.reportDays,
    ];
    return earlier.every(day => day < today) ? arrive(life, today, size) : [];
  },
};

const ABROAD = () => ({
  entry: null,
  expiry: null,
  registered: false,
  applied: false,
  reports: {},
  permit: null,
  studiesEnd: null,
  pastStudies: [],
});

export const newLife = () => ({...ABROAD(), reportDays: [], lastActive: ''});

export function happen(life, {event, size}, today) {
  const actions = life.entry
    ? EVENTS[event](life, today, size)
    : arrive(life, today, size);
  life.reportDays.push(...Object.values(life.reports).map(({day}) => day));
  life.lastActive = today;
  return actions;
}

export const anyLife = {
  start: fc.constantFrom(
    ...TESTED_DAYS.filter(day => day >= '2027' && day < '2030'),
  ),
  chapters: fc.array(
    fc.record({
      event: fc.constantFrom(...Object.keys(EVENTS)),
      size: fc.nat(200),
      days: fc.nat(30),
    }),
    {minLength: 4, maxLength: 14},
  ),
};

const sooner = (day, other) => (day < other ? day : other);

/** The day by which each open duty must be done. */
export function openDuties({
  entry,
  expiry,
  registered,
  reports,
  permit,
  studiesEnd,
}) {
  return Object.fromEntries(
    [
      ['extension', expiry],
      [
        'registration',
        entry && !registered && sooner(stepDays(entry, 90), expiry),
      ],
      ...Object.entries(reports).map(([id, {day, done}]) => [
        id,
        !done && stepDays(day, 15),
      ]),
      ['work-permit', permit && sooner(permit, expiry)],
      ['studies-end', studiesEnd],
    ].filter(([, day]) => day),
  );
}

export const progressIn = ({registered, applied, reports}) => ({
  registration: registered ? 'done' : 'open',
  extension: applied ? 'applied' : 'open',
  'address-report': reports['address-report']?.done ? 'done' : 'open',
  'changed-details': reports['changed-details']?.done ? 'done' : 'open',
});
