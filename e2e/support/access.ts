import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

/** The themes differ in colour alone, so the other rules need run only once. */
const THEMES = {
  dark: { background: 'rgb(18, 20, 26)', runOnly: ['color-contrast', 'link-in-text-block'] },
  light: { background: 'rgb(250, 248, 244)', runOnly: undefined },
};
const MOST_TABS = 80;

/** Runs axe's default rules on what is in view, in both themes. */
export async function audit(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  for (const colorScheme of isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const)) {
    const { background, runOnly } = THEMES[colorScheme];
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('#app > div')).toHaveCSS('background-color', background);

    // The only frame is Wikipedia's own page.
    const violations = await page.evaluate(
      async (options) =>
        (await (window as unknown as { axe: typeof axe }).axe.run(options)).violations,
      { runOnly, iframes: false, resultTypes: ['violations'] } satisfies axe.RunOptions,
    );
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${page.url()} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** A control shows its focus by a ring, and a text field by its caret and border. */
export async function expectFocusShown(page: Page) {
  const isShown = () =>
    page.evaluate(() => {
      const element = document.querySelector(':focus-visible');
      if (!element || element.closest('[aria-hidden=true]')) return false;

      const { top, bottom, left, right } = element.getBoundingClientRect();
      const inView = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      // An article's ring is drawn over it by its frame.
      const rings = [
        getComputedStyle(element),
        getComputedStyle(element.parentElement!, '::after'),
      ];
      const marked = element.matches('input') || rings.some((ring) => ring.outlineStyle === 'auto');
      return (inView && marked) || element.outerHTML;
    });

  if ((await isShown()) !== true) await expect.poll(isShown, { intervals: [20] }).toBe(true);
}

/** Presses Tab until the control has the focus, which must show at every stop on the way. */
export async function tabTo(control: Locator) {
  const page = control.page();
  await expect(control).toBeEnabled();
  // Finding it by role again at each stop would take most of a journey's time.
  const found = (await control.elementHandle())!;

  const backwards = await found.evaluate(
    (element) =>
      document.activeElement?.compareDocumentPosition(element) === Node.DOCUMENT_POSITION_PRECEDING,
  );

  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    const { arrived, leftPage } = await found.evaluate((element) => ({
      arrived: element === document.activeElement,
      leftPage: document.activeElement === document.body,
    }));
    if (tabs > 0 && !leftPage) await expectFocusShown(page);
    if (arrived) break;
    await page.keyboard.press(backwards ? 'Shift+Tab' : 'Tab');
  }
  await expect(control).toBeFocused();
}

/** Presses a control by keyboard. Whatever that opens or closes, the focus must still show. */
export async function press(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
  await expectFocusShown(control.page());
}

/** Opens a sheet, audits it and closes it by Escape. The focus goes in, and then back. */
export async function visitSheet(opener: Locator, content?: Locator) {
  const page = opener.page();
  await press(opener);
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
  if (content) await expect(content).toBeVisible();
  await audit(page);

  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}
