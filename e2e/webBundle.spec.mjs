import {expect, test} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';

const FOLDER = 'dist/_expo/static/js/web';

// It comes through a hook that Expo marks unstable, and counts only on the first line.
test('the web bundle starts with its compile hint', () => {
  const bundle = readFileSync(`${FOLDER}/${readdirSync(FOLDER)[0]}`, 'utf8');
  expect(bundle.split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
});
