import { expect, test } from './fixtures';

test('dev panel', async ({ page, language, captureScreen }) => {
  test.skip(language !== 'en', 'The panel is in English only.');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await expect(page.frameLocator('iframe').getByTestId('screen-welcome')).toBeVisible();
  await captureScreen('dev-panel');
});
