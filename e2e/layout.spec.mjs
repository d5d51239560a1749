import {expect} from '@playwright/test';
import {visitEveryScreen} from './screens.mjs';
import {LANGUAGES, test} from './support.mjs';

test.use({viewport: {width: 320, height: 640}});

/** Runs in the page, before the app's script. */
function setRootFontSize(size) {
  new MutationObserver((_, observer) => {
    if (document.documentElement) {
      document.documentElement.style.fontSize = size;
      observer.disconnect();
    }
  }).observe(document, {childList: true});
}

/** Runs in the page. */
function findLayoutFaults() {
  const TARGET = 48;
  const ROUNDING = 1;
  const faults = [];
  const isShown = element =>
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[aria-hidden="true"]');

  const texts = document.createTreeWalker(
    document.getElementById('root'),
    NodeFilter.SHOW_TEXT,
  );
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (!text.data.trim() || !isShown(text.parentElement)) {
      continue;
    }
    // Word by word, since a space at the end of a line may hang over the edge.
    const words = [...text.data.matchAll(/\S+/g)].map(word => {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return range.getBoundingClientRect();
    });
    const left = Math.min(...words.map(word => word.left)) + ROUNDING;
    const right = Math.max(...words.map(word => word.right)) - ROUNDING;
    let overflows = left < 0 || right > innerWidth;
    let inner = null;
    let scrolls = false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const {display, overflowY} = getComputedStyle(box);
      if (display === 'inline' || display === 'contents') {
        continue;
      }
      const edges = box.getBoundingClientRect();
      inner ??= edges;
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      overflows ||= left < edges.left || right > edges.right;
      overflows ||=
        !scrolls &&
        (inner.top + ROUNDING < edges.top ||
          inner.bottom - ROUNDING > edges.bottom);
    }
    // A glyph's own box may be taller than its line, so each word is judged by its middle.
    overflows ||= words.some(word => word.top + word.height / 2 > inner.bottom);
    if (overflows) {
      faults.push(`overflows: ${text.data.slice(0, 40)}`);
    }
  }

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  for (const target of document.querySelectorAll(
    `a, button, input, textarea, ${roles.map(role => `[role=${role}]`)}`,
  )) {
    const {width, height} = target.getBoundingClientRect();
    if (isShown(target) && Math.round(Math.min(width, height)) < TARGET) {
      const name = target.dataset.testid ?? target.textContent;
      faults.push(`${width} by ${height} target: ${name}`);
    }
  }
  return faults;
}

for (const language of LANGUAGES) {
  for (const size of ['100%', '200%']) {
    test(`text fits and targets are 48 px in ${language} at ${size}`, async ({
      page,
    }) => {
      await page.addInitScript(setRootFontSize, size);
      const faults = [];
      await visitEveryScreen(page, language, async screen => {
        const found = await page.evaluate(findLayoutFaults);
        faults.push(...found.map(fault => `${screen}: ${fault}`));
      });
      await expect(page.locator('html')).toHaveCSS(
        'font-size',
        size === '200%' ? '32px' : '16px',
      );
      expect(faults).toEqual([]);
    });
  }
}
