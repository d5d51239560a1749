import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Linking, Platform} from 'react-native';
import {UPLOAD_REFUSED} from '../../src/scenes/links/pageScript';
import {phone} from '../support/fakePhone';
import {absent, launchWith, restart, see, tap} from '../support/student';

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

test.each(['error', 'httpError'])(
  'a page’s %s shows No connection, and Retry reloads',
  async event => {
    await launchWith({}, 'links/hikorea');
    fireEvent(see('page-viewer'), event);
    expect(screen.getByText('No connection')).toBeVisible();
    await tap('retry-link');
    expect(see('page-viewer')).toHaveProp('source', {
      uri: 'https://www.hikorea.go.kr',
    });
  },
);

test('the viewer keeps no site data and hands nothing to other apps', async () => {
  await launchWith({}, 'links/hikorea');
  const {props} = see('page-viewer');
  expect(props).toMatchObject({
    incognito: true,
    domStorageEnabled: false,
    originWhitelist: ['*'],
  });
  act(() =>
    expect(
      props.onShouldStartLoadWithRequest({url: 'intent://x', isTopFrame: true}),
    ).toBe(false),
  );
  expect(phone.netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('a connection that Android has not yet identified is tried', async () => {
  Object.assign(phone, {connected: false, connectionType: 'unknown'});
  await launchWith({}, 'links/hikorea');
  expect(see('page-viewer')).toBeVisible();
});

test('a link to a new window opens in the viewer, each time', async () => {
  await launchWith({}, 'links/hikorea');
  for (const targetUrl of [
    'https://a.test/"',
    'https://a.test/"',
    'market://a',
  ]) {
    fireEvent(see('page-viewer'), 'openWindow', {nativeEvent: {targetUrl}});
  }
  expect(phone.viewerCalls).toEqual(
    Array(2).fill('location.assign("https://a.test/\\""); true;'),
  );
});

test.each([
  ['an upload', true, 'message', {nativeEvent: {data: UPLOAD_REFUSED}}],
  ['a download', true, 'fileDownload', {}],
  ['plain HTTP', true, 'shouldStartLoadWithRequest', {url: 'http://a.test'}],
  ['a hidden frame', false, 'shouldStartLoadWithRequest', {url: 'data:,'}],
  ['a page’s own message', false, 'message', {nativeEvent: {data: 'hello'}}],
])('%s points to the browser: %s', async (_, told, event, payload) => {
  await launchWith({}, 'links/hikorea');
  fireEvent(see('page-viewer'), event, payload);
  expect(screen.queryByText(/cannot open here/) !== null).toBe(told);
});

test('Android’s Back follows the page’s history', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchWith({}, 'links/hikorea');
  listen.mockClear();
  fireEvent(see('page-viewer'), 'navigationStateChange', {canGoBack: true});
  listen.mock.calls.forEach(([, onBack]) => onBack());
  expect(phone.viewerCalls).toEqual(
    Platform.OS === 'android' ? ['goBack'] : [],
  );
});

test('clearing all data drops Android’s cookies, and starts again from Home', async () => {
  await launchWith({program: 'bachelor'}, 'part-time');
  await tap('level-met', 'tab-home', 'edit-dates', 'stay-program-graduate');
  await tap('clear-data', 'confirm-clear');
  expect(see('add-dates')).toBeVisible();
  expect(
    screen.queryAllByTestId('cookie-eraser').map(view => view.props.incognito),
  ).toEqual(Platform.OS === 'android' ? [true] : []);
  await tap('tab-part-time');
  expect(see('level-met')).not.toBeChecked();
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
