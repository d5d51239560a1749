import {expect, test} from '@playwright/test';
import {readBundle} from '../scripts/exportedBundle.mjs';
import {startBundle} from './fakeRuntime.mjs';
import {SCREENS} from './screens.mjs';
import {GRADES} from './support.mjs';

const DAY = 86_400_000;
const SEOUL = 9 * 3_600_000;

// Modules load lazily only in these bundles, so only they can show a fault in that order.
for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle starts, reminds, and opens every screen`, async () => {
    const expiryDate = new Date(Date.now() + SEOUL + 20 * DAY)
      .toISOString()
      .slice(0, 10);
    const code = readBundle('build/phones-js', platform).toString();
    const phone = startBundle(code, {
      ...GRADES,
      reminderSettings: [{type: 'followUps', enabled: false}],
      profile: {expiryDate, program: 'bachelor', onboarded: true},
    });
    await expect.poll(() => phone.read('stay-status')).toBe('Urgent');
    await expect
      .poll(() => phone.scheduled)
      .toEqual({
        'expiry-7': {
          type: 'date',
          timestamp: Date.parse(`${expiryDate}T09:00+09:00`) - 7 * DAY,
          channelId: 'deadlines',
        },
      });
    expect(Object.keys(phone.channels)).toEqual(
      platform === 'android' ? ['deadlines'] : [],
    );
    expect(phone.splashShown).toBe(false);
    for (const [path, landmark, steps] of SCREENS) {
      phone.openLink(`staytracker:/${path}`);
      await expect
        .poll(() => phone.read(steps ? 'page-scroll' : landmark), path)
        .toBeDefined();
    }
    expect(phone.read('work-result')).toBe('Choose your Korean level');
    expect(phone.errors).toEqual([]);
  });
}
