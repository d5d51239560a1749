// What can happen to the app in a random run. Plain values, so that fast-check can shrink and print them.
import * as fc from 'fast-check';
import {LANGUAGES} from '../../../src/models/language';
import {REMINDER_TYPES} from '../../../src/models/reminder';
import {ZONES} from '../../rules/wallCalendar';

const of = fc.constantFrom;

const kind = (name, fields = {}) =>
  fc.record({name: fc.constant(name), ...fields}, {noNullPrototype: true});

const date = (field, min, max) =>
  kind('date', {field: of(field), days: fc.option(fc.integer({min, max}))});

const anyEdit = fc.oneof(
  date('entryDate', -95, -20),
  date('expiryDate', -5, 200),
  date('registrationDoneDate', -5, 0),
  date('moveInDate', -18, 3),
  date('changeDate', -18, 3),
  date('permitEndDate', -2, 40),
  date('studiesEndDate', -8, 40),
  kind('profile', {field: of('language'), value: of(...LANGUAGES)}),
  kind('profile', {field: of('reminderHour'), value: of(0, 9, 12, 23)}),
  kind('profile', {field: of('reminderMinute'), value: of(0, 59)}),
  kind('switch', {type: of(...REMINDER_TYPES), enabled: fc.boolean()}),
  kind('mark', {
    id: of('registration', 'extension', 'address-report', 'work-permit'),
    done: fc.boolean(),
  }),
  kind('note', {
    itemId: of('report-address', 'get-visa'),
    note: of('', '302호'),
  }),
  kind('addCourse'),
  kind('renameCourse', {to: of('Law', '한국어')}),
  kind('gradeCourse', {
    to: of(['B+', 3.5], ['3,0', 3], ['P', null], ['x', null]),
  }),
  kind('deleteCourse'),
  kind('deleteTerm'),
);

const edits = fc.array(anyEdit, {minLength: 1, maxLength: 3});

const failureRate = of(0, 0, 0, 0, 0.2, 0.5, 1);

const anyStep = fc.record({
  action: fc.oneof(
    {weight: 10, arbitrary: kind('edit', {edits})},
    kind('permission', {to: of('granted', 'granted', 'askable', 'denied')}),
    kind('prompt', {answer: of('granted', 'denied')}),
    {
      weight: 3,
      arbitrary: kind('later', {
        hours: of(1, 5, 24, 24 * 6, 24 * 40),
        returns: fc.boolean(),
      }),
    },
    {
      weight: 2,
      arbitrary: kind('fly', {zone: of(...ZONES), hours: fc.nat(20)}),
    },
    {weight: 2, arbitrary: kind('restart')},
    kind('crash', {edits}),
    {weight: 2, arbitrary: kind('retry')},
    kind('clearAll', {edits}),
  ),
  failing: fc.record({storage: failureRate, scheduling: failureRate}),
  /** Decides which calls are slow, and which fail. */
  luck: fc.nat(),
});

export const anySteps = fc.array(anyStep, {
  minLength: 1,
  maxLength: 24,
  size: 'max',
});
