export { expect } from '@playwright/test';
export { createEmail } from '@dev/testing/testAccounts';
export { expectAccessible } from './accessibility';
export type { Account } from './account';
export * from './entryForm';
export { test } from './fixtures';
export { getSamplePhotoPath } from './launchOptions';
export { requestCode, signIn } from './signIn';
