import { addDays, getToday } from '@shared/date';
import { expect, fillEntryForm, openEntryForm, saveEntryForm, test } from '../support';
import { expectServerEntries } from './entryActions';

const PAST_ENTRY = {
  procedure: 'Open appendectomy (McBurney)',
  role: 'operator',
  date: '2024-05-02',
  diagnosis: 'Acute appendicitis',
  supervisorName: 'Dr Kováč',
  durationMin: 45,
  notes: 'Retrocaecal',
} as const;

test('a routine case takes add, Add manually, chip and Save', async ({ page, openAccount }) => {
  const account = await openAccount({ entries: [PAST_ENTRY] });
  await expect(page.getByTestId('row-entry')).toBeVisible();

  await page.getByTestId('button-add').click();
  await page.getByTestId('button-add-manual').click();
  await page
    .getByRole('button', { name: `${PAST_ENTRY.procedure}, Operator`, exact: true })
    .click();
  await page.getByTestId('button-save-entry').click();

  await expect(page.getByTestId('toast-xp')).toHaveText('+15 XP');
  await expectServerEntries(account).toContainEqual(
    expect.objectContaining({
      procedure: PAST_ENTRY.procedure,
      role: 'operator',
      date: getToday(),
    }),
  );
});

test('a repeated case takes row, Log again and Save', async ({ page, openAccount }) => {
  const account = await openAccount({ entries: [PAST_ENTRY] });

  await page.getByTestId('row-entry').click();
  await page.getByTestId('button-log-again').click();
  await page.getByTestId('button-save-entry').click();

  await expect(page.getByTestId('row-entry').filter({ visible: true })).toHaveCount(2);
  await expectServerEntries(account).toContainEqual(
    expect.objectContaining({ ...PAST_ENTRY, date: getToday(), durationMin: null, notes: null }),
  );
});

test('suggests own values before the catalog, without moving Save', async ({
  page,
  openAccount,
}) => {
  await openAccount({ entries: [PAST_ENTRY] });
  await openEntryForm(page);
  const saveButtonBox = await page.getByTestId('button-save-entry').boundingBox();
  const suggestions = page.getByTestId('button-suggestion');

  await page.getByTestId('input-procedure').pressSequentially('APPE');
  await expect(suggestions).toContainText([PAST_ENTRY.procedure, 'Appendectomy']);
  expect(await page.getByTestId('button-save-entry').boundingBox()).toEqual(saveButtonBox);
  await page.getByRole('button', { name: 'Appendectomy', exact: true }).click({ delay: 100 });
  await expect(page.getByTestId('input-procedure')).toHaveValue('Appendectomy');

  await page.getByTestId('input-supervisor').fill('kovac');
  await suggestions.click({ delay: 100 });
  await expect(page.getByTestId('input-supervisor')).toHaveValue('Dr Kováč');
});

test('"Save and add another" keeps only the date and setting, and a duplicate is allowed', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount();
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Gastroscopy', role: 'operator', setting: 'Endoscopy' });
  await page.getByTestId('button-yesterday').click();
  await page.getByTestId('button-save-and-add').click();

  await expect(page.getByTestId('input-procedure')).toHaveValue('');
  await expect(page.getByTestId('input-role-assist')).toBeChecked();
  await fillEntryForm(page, { procedure: 'gastroscopy' });
  await expect(page.getByTestId('warning-duplicate')).toBeVisible();
  await saveEntryForm(page);

  const keptFields = { date: addDays(getToday(), -1), setting: 'Endoscopy' };
  await expectServerEntries(account).toMatchObject([keptFields, keptFields]);
});

test('offers an unfinished form after a restart, and removes its birth number', async ({
  page,
  device,
  openAccount,
}) => {
  await page.clock.install();
  const account = await openAccount();
  await openEntryForm(page);
  await fillEntryForm(page, { procedure: 'Tracheostomy', notes: 'Patient 780123/3540, ICU' });
  await page.clock.runFor(1000);
  // Database operations run in order, so a read that has returned proves that the autosave has.
  await page.getByTestId('input-procedure').focus();
  await expect(page.getByTestId('button-suggestion').first()).toBeVisible();

  await device.openApp();
  await page.getByTestId('button-continue-entry').click();
  await expect(page.getByTestId('input-procedure')).toHaveValue('Tracheostomy');
  await page.getByTestId('button-close').click();
  await page.getByTestId('button-dialog-cancel').click();
  await page.getByTestId('button-save-entry').click();
  await page.getByRole('button', { name: 'Remove and save' }).click();

  await expectServerEntries(account).toMatchObject([{ notes: 'Patient […], ICU' }]);
  await expect(page.getByTestId('banner-unfinished-entry')).toHaveCount(0);
});
