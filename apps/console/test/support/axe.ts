import AxeBuilder from '@axe-core/playwright';
import { expect } from './browser';

export async function expectNoViolations(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A tooltip under the pointer would be checked halfway through its fade.
  await page.mouse.move(0, 0);
  await expect(page.getByRole('tooltip')).toHaveCount(0);
  const scope = (await page.getByRole('dialog').isVisible()) ? '[role=dialog]' : 'html';
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    const { violations } = await new AxeBuilder({ page }).include(scope).setLegacyMode().analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(findings, `in ${colorScheme}`).toEqual([]);
  }
}
