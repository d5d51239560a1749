import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {phone} from '../support/fakePhone';
import {absent, launchWith, restart, tap} from '../support/student';

test.each([
  ['refused', () => Linking.canOpenURL.mockResolvedValue(false)],
  ['rejected', () => Linking.openURL.mockRejectedValue(new Error('no dialer'))],
])('a %s call shows the number to copy', async (_, breakDialer) => {
  breakDialer();
  await launchWith({}, 'contacts');
  await tap('call-112', 'copy-112');
  expect(screen.getByText(/Dial 112 from a phone/)).toBeVisible();
  expect(phone.clipboard).toBe('112');
});

test('no screen makes a request', async () => {
  const request = jest.fn();
  Object.assign(global, {
    fetch: request,
    XMLHttpRequest: request,
    WebSocket: request,
  });
  await launchWith({
    entryDate: '2026-12-07',
    expiryDate: '2027-09-30',
    program: 'bachelor',
  });
  const routes =
    'stay procedures procedures/extension part-time part-time/rules info gpa/convert gpa/terms guides guides/loans contacts links settings';
  for (const route of routes.split(' ')) {
    await restart(route);
    expect(absent('crash-notice')).toBe(true);
  }
  expect(request).not.toHaveBeenCalled();
});
