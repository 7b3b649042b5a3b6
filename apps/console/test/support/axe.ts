import axe from 'axe-core';
import { expect } from './browser';

/** Only colours differ between the two schemes. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function listViolations(page, colorScheme, runOnly) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
  return page.evaluate(
    async (options) => {
      // Colours are measured at the end of their transitions.
      for (const animation of document.getAnimations()) animation.cancel();
      const { violations } = await window.axe.run(document.querySelector('[role=dialog]') ?? document, options);
      return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    },
    { runOnly, resultTypes: ['violations'], selectors: false },
  );
}

/** Checks the open dialog, or else the whole page. */
export async function expectNoViolations(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A tooltip under the pointer would be checked halfway through its fade.
  await page.mouse.move(0, 0);
  await expect(page.getByRole('tooltip')).toHaveCount(0);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);

  expect(await listViolations(page, 'light')).toEqual([]);
  expect(await listViolations(page, 'dark', COLOR_RULES)).toEqual([]);
}
