import { expect, test } from '../support';

test('at phone width the app runs alone, in Inter', async ({ page, device }) => {
  await device.openApp();
  await expect(page.locator('iframe')).toHaveCount(0);
  const usedFontFamilies = await page
    .locator('#root *')
    .evaluateAll((elements) => elements.map((element) => getComputedStyle(element).fontFamily));
  expect([...new Set(usedFontFamilies)]).toEqual(['"Inter Variable", sans-serif']);
  const loadedFontFamilies = await page.evaluate(() =>
    [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family),
  );
  expect(loadedFontFamilies.join()).toContain('Inter Variable');
});

test('a second tab waits with a message until the first one closes', async ({
  page,
  context,
  openAccount,
}) => {
  await openAccount();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Sutura is open in another tab')).toBeVisible();

  await page.close();
  await expect(secondTab.getByTestId('screen-logbook')).toBeVisible();
});

test('Tab skips suggestions, and Space selects an option', async ({ page, openAccount }) => {
  await openAccount();
  await page.getByTestId('button-add-manual').click();
  await page.getByTestId('input-procedure').fill('append');
  await expect(page.getByTestId('button-suggestion').first()).toBeVisible();

  await page.keyboard.press('Tab');
  await expect(page.getByTestId('input-date')).toBeFocused();

  await page.getByRole('radio', { name: 'Operator' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Operator' })).toBeChecked();
});
