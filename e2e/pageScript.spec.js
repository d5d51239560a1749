import {expect, test} from '@playwright/test';
import {PAGE_SCRIPT, UPLOAD_REFUSED} from '../src/scenes/links/pageScript';

test.beforeEach(async ({page}) => {
  await page.setContent('<label>Photo <input type="file"></label>');
  // As Android's web view is with DOM storage off.
  await page.evaluate(() => {
    Object.defineProperty(window, 'localStorage', {
      value: null,
      configurable: true,
    });
    Object.defineProperty(window, 'sessionStorage', {
      value: null,
      configurable: true,
    });
    window.messages = [];
    window.ReactNativeWebView = {
      postMessage: text => window.messages.push(text),
    };
  });
  await page.evaluate(PAGE_SCRIPT);
});

test('a visited page gets storage that lasts only as long as it does', async ({
  page,
}) => {
  const seen = await page.evaluate(() => {
    localStorage.setItem('visits', 1);
    const whileSet = [
      localStorage.getItem('visits'),
      localStorage.key(0),
      sessionStorage.length,
    ];
    localStorage.removeItem('visits');
    return [...whileSet, localStorage.getItem('visits')];
  });
  expect(seen).toEqual(['1', 'visits', 0, null]);
});

test('a visited page cannot open the file chooser', async ({page}) => {
  const choosers = [];
  page.on('filechooser', chooser => choosers.push(chooser));
  await page.getByText('Photo').click();
  await page.evaluate(() =>
    Object.assign(document.createElement('input'), {type: 'file'}).click(),
  );
  expect(await page.evaluate(() => window.messages)).toEqual([
    UPLOAD_REFUSED,
    UPLOAD_REFUSED,
  ]);
  expect(choosers).toEqual([]);
});
