import {phone} from '../support/fakePhone';
import {
  absent,
  launch,
  pendingTimes,
  see,
  tap,
  tapText,
} from '../support/student';
import format1 from '../fixtures/format1.json';

test('format 1 opens whole and unchanged', async () => {
  Object.entries(format1).forEach(([key, text]) =>
    phone.storage.set(key, text),
  );
  await launch();
  expect(absent('damage-banner')).toBe(true);
  expect(see('expiry-day')).toHaveTextContent(/30 tháng 9, 2027/);
  expect(absent('registration-days')).toBe(true);
  expect(pendingTimes()).toMatchObject({
    'expiry-90': '2027-07-02T11:30:00.000Z',
    'expiry-30': '2027-08-31T11:30:00.000Z',
    'expiry-7': '2027-09-23T11:30:00.000Z',
  });
  expect(pendingTimes()).not.toHaveProperty('extensionOpen-0');
  await tap('tab-procedures', 'show-checklist');
  expect(see('check-get-visa')).toBeChecked();
  expect(see('check-get-work-permit')).toBeChecked();
  expect(see('item-report-address')).toHaveTextContent(
    /Phòng 302호.*19 tháng 1, 2027/,
  );
  await tap('tab-info', 'open-terms');
  await tapText('Term 1');
  expect(see('course-name')).toHaveDisplayValue('한국어');
  expect(see('term-gpa')).toHaveTextContent('3.50');
  expect(Object.fromEntries(phone.storage)).toEqual(format1);
});
