import { expect, type Page } from '@playwright/test';

export async function requestCode(page: Page, email: string) {
  await page.getByTestId('input-email').fill(email);
  await page.getByTestId('button-send-code').click();
  await expect(page.getByTestId('screen-sign-in-code')).toBeVisible();
}

/** Signs in from Welcome with the emailed code. */
export async function signIn(
  page: Page,
  email: string,
  getSignInCode: (email: string) => Promise<string>,
) {
  await requestCode(page, email);
  await page.getByTestId('input-code').fill(await getSignInCode(email));
}
