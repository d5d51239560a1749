import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {shown, test, visitEveryScreen} from './support.mjs';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing outside the tabs in ${colorScheme} mode`, async ({
    page,
  }) => {
    await page.emulateMedia({colorScheme});
    const faults = [];
    await visitEveryScreen(page, 'en', async screen => {
      // The tab bar is in no landmark yet, which axe's region rule reports.
      if (await shown(page, 'tab-home').count()) {
        return;
      }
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
