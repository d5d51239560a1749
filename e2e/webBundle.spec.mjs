import {expect, test} from '@playwright/test';
import {readBundle} from '../scripts/exportedBundle.mjs';

// It comes through a hook that Expo marks unstable, and counts only on the first line.
test('the web bundle starts with its compile hint', () => {
  const bundle = readBundle('dist', 'web').toString();
  expect(bundle.split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
});
