import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without ending it, when axe finds a serious or critical violation on `page`. */
export async function expectAccessible(page: Page) {
  // Legacy mode skips the extra page that axe opens to reach cross-origin frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(descriptions, 'axe violations').toEqual([]);
}
