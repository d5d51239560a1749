import {expect} from '@playwright/test';
import {seed, tap, test} from './support.mjs';

// Chromium denies every permission that is not listed.
async function copyNumber(page, permissions) {
  await page.context().grantPermissions(permissions);
  await seed(page);
  await page.goto('/contacts');
  await tap(page, 'copy-112');
}

test('a number is copied', async ({page}) => {
  await copyNumber(page, ['clipboard-read', 'clipboard-write']);
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('112');
});

test('a browser’s refusal is shown', async ({page}) => {
  await copyNumber(page, []);
  await expect(page.getByText('Could not copy')).toBeVisible();
});
