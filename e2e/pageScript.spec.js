import {expect, test} from '@playwright/test';
import {PAGE_SCRIPT, UPLOAD_REFUSED} from '../src/scenes/links/pageScript';

test('a visited page cannot open the file chooser', async ({page}) => {
  await page.setContent('<label>Photo <input type="file"></label>');
  await page.evaluate(() => {
    window.messages = [];
    window.ReactNativeWebView = {
      postMessage: text => window.messages.push(text),
    };
  });
  await page.evaluate(PAGE_SCRIPT);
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
