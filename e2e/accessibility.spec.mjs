import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {visitEveryScreen} from './screens.mjs';
import {seed, shown, STUDENT, test} from './support.mjs';

for (const [colorScheme, language] of [
  ['light', 'en'],
  ['dark', 'en'],
  ['light', 'ja'],
]) {
  test(`axe finds nothing on any screen in ${colorScheme} mode, in ${language}`, async ({
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    const faults = [];
    await visitEveryScreen(page, language, async screen => {
      // The app has no frames, so one pass in the page covers it.
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      faults.push(
        ...violations.map(
          ({id, nodes}) => `${screen}: ${id}: ${nodes[0].html.slice(0, 160)}`,
        ),
      );
    });
    expect(faults).toEqual([]);
  });
}

test('Space works a radio, a switch and a button once each', async ({page}) => {
  await seed(page, STUDENT);
  await page.goto('/part-time');
  await shown(page, 'level-met').press('Space');
  await expect(shown(page, 'level-met')).toBeChecked();
  await shown(page, 'work-situation').press('Space');
  const extraHours = shown(page, 'situation-extraHours');
  await extraHours.press('Space');
  await expect(extraHours).toBeChecked();
});
