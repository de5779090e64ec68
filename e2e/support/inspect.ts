import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from 'vitest';

/** Waits for fonts, and for sheets and menus to finish moving. */
const settled = page =>
  page.evaluate(async () => {
    const ending = document
      .getAnimations()
      .filter(animation => animation.effect.getTiming().iterations !== Infinity);
    await Promise.allSettled([document.fonts.ready, ...ending.map(each => each.finished)]);
  });

/** Saves `e2e/screenshots/NAME.png`, which git ignores. */
export async function screenshot(page, name) {
  await settled(page);
  const path = fileURLToPath(new URL(`../screenshots/${name}.png`, import.meta.url));
  await page.screenshot({ path });
}

/** Fails on any WCAG 2.2 A or AA violation that axe finds on the page as it stands. */
export async function expectAccessible(page) {
  await settled(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  expect(faults).toEqual([]);
}
