// Regenerates the README's pictures from the web export in dist/.
import {chromium} from '@playwright/test';
import {existsSync} from 'node:fs';
import {launchOptions} from './browser.mjs';

const PROFILE = {
  entryDate: '2026-12-01',
  expiryDate: '2027-03-31',
  program: 'bachelor',
  language: 'en',
  onboarded: true,
};

const PICTURES = [
  {name: 'home', route: '/'},
  {name: 'part-time', route: '/part-time', tap: 'level-met'},
  {name: 'procedure', route: '/procedures/registration'},
];

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  viewport: {width: 360, height: 720},
  deviceScaleFactor: 2,
  timezoneId: 'Asia/Seoul',
});
await page.route('**/*', route => {
  const file = `dist${new URL(route.request().url()).pathname}`;
  return route.fulfill({
    path: /\.\w+$/.test(file) && existsSync(file) ? file : 'dist/index.html',
  });
});
await page.clock.setFixedTime('2027-01-06T10:00:00+09:00');
await page.addInitScript(
  profile => localStorage.setItem('v1:profile', JSON.stringify(profile)),
  PROFILE,
);
for (const {name, route, tap} of PICTURES) {
  await page.goto(`http://localhost${route}`, {waitUntil: 'networkidle'});
  if (tap) {
    await page.getByTestId(tap).click();
  }
  await page.screenshot({path: `docs/screenshots/${name}.png`});
}
await browser.close();
