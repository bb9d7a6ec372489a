export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export type { Account, AccountSeed } from './account';
export type { Device } from './device';
export * from './entryForm';
export { test } from './fixtures';
export { getSamplePhotoPath } from './launchOptions';
export { createEmail, requestCode, signIn } from './signIn';
