import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {test, visitEveryScreen} from './support.mjs';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    const faults = [];
    await visitEveryScreen(page, 'en', async screen => {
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
