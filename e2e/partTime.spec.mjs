import {expect} from '@playwright/test';
import {LANGUAGES, seed, shown, tap, test, wordingOf} from './support.mjs';

for (const language of LANGUAGES) {
  test(`the notice is in view with every kind of answer in ${language}`, async ({
    page,
  }) => {
    const {answer, notice} = wordingOf(language).work;
    const hours = count => answer.hours.replace('{{count}}', count);
    await seed(page, {language});
    await page.goto('/part-time');
    for (const [taps, headline] of [
      [[], answer.chooseProgram],
      [['program-bachelor'], answer.chooseLevel],
      [['level-unsure'], answer.unknown],
      [['level-met'], hours(25)],
      [['period-vacation'], answer.unlimited],
      [['level-not-met'], hours(10)],
      [['program-language', 'level-not-met'], answer.unknown],
      [['period-semesterWeekday'], hours(10)],
      [
        ['program-bachelor', 'work-situation', 'situation-lowGrades'],
        answer.notPermitted,
      ],
    ]) {
      await tap(page, ...taps);
      await expect(shown(page, 'work-result')).toHaveText(headline);
      await expect(shown(page, 'work-notice')).toContainText(notice.verify);
      await expect(shown(page, 'work-notice')).toBeInViewport({ratio: 1});
    }
  });
}

test('the field being typed in stays in view when a keyboard takes room', async ({
  page,
}) => {
  await seed(page, {program: 'bachelor'});
  await page.goto('/part-time');
  await tap(page, 'level-met', 'offer-weekend');
  await page.setViewportSize({width: 360, height: 380});
  const field = shown(page, 'offer-weekend');
  const uncovered = () =>
    field.evaluate(input => {
      const {left, width, top, bottom} = input.getBoundingClientRect();
      return [top + 2, bottom - 2].every(
        y =>
          input.ownerDocument.elementFromPoint(left + width / 2, y) === input,
      );
    });
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport({ratio: 1});
  await expect.poll(uncovered).toBe(true);
});

for (const language of LANGUAGES) {
  test(`a graduate sees the thesis limit with her answer in ${language}`, async ({
    page,
  }) => {
    await seed(page, {language, program: 'graduate'});
    await page.goto('/part-time');
    await tap(page, 'level-met', 'period-vacation');
    await expect(shown(page, 'work-answer').getByText(/30/)).toBeInViewport({
      ratio: 0.95,
    });
  });
}
