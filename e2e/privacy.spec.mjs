import {expect} from '@playwright/test';
import {
  GRADES,
  LINKS,
  PROCEDURES,
  seed,
  shown,
  STUDENT,
  tap,
  test,
} from './support.mjs';

// The page fixture fails the test on any outside request or logged error.
test('walking every screen asks nothing of the outside and logs no error', async ({
  page,
}) => {
  await seed(page, {...STUDENT, onboarded: false}, GRADES);
  await page.goto('/');
  await tap(page, 'setup-next', 'setup-next', 'setup-next');
  await tap(page, 'edit-dates', 'back', 'tab-procedures');
  for (const {id} of PROCEDURES) {
    await tap(page, `procedure-${id}`, 'back');
  }
  await tap(page, 'show-checklist', 'check-register');
  await tap(page, 'tab-part-time', 'level-met', 'open-work-rules', 'back');
  await tap(page, 'tab-info', 'open-converter', 'back');
  await tap(page, 'open-terms', 'term-spring', 'back', 'back');
  await tap(page, 'open-guides', 'guide-cards', 'back', 'back');
  await tap(page, 'open-contacts', 'back', 'open-settings', 'back');
  await tap(page, 'open-links', `link-${LINKS[0].id}`);
  await expect(shown(page, 'open-in-browser')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => globalThis.openedSites))
    .toEqual([new URL(LINKS[0].url).href]);
});
