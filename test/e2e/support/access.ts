import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';

/** Fails on a serious axe violation, a control under 44 points, or content wider than the viewport. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)).toEqual([]);

  const small = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .filter((control) => {
        const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
        return Math.min(width, height) < 43.5;
      })
      .map((control) => control.getAttribute('aria-label') ?? control.textContent),
  );
  expect(small, 'controls under 44 points').toEqual([]);

  const overflowingTexts = await page.locator('[dir=auto]').evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
      .map((text) => text.textContent),
  );
  expect(overflowingTexts, 'texts past the right edge').toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
    page.viewportSize().width,
  );
}
