import { expect, test } from '../support';
import {
  AMBIGUOUS_CSV,
  chooseFile,
  createLogbookWorkbook,
  mapColumn,
  suspendNextFileRead,
} from './importActions';

const ENTRY = { date: '2024-01-03', procedure: 'Apendektómia', role: 'operator', durationMin: 95 };

test('imports a clean workbook with one tap, undoes it, and later adds only new rows', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount({ milestones: [{ keywords: ['apendekt'], targetCount: 3 }] });
  await page.getByTestId('button-import-logbook').click();
  await chooseFile(page, 'dennik.xlsx', await createLogbookWorkbook(Array(3).fill(ENTRY)));
  await page.getByTestId('button-start-import').click();
  await expect(page.getByTestId('state-import-summary')).toContainText('+45 XP');

  await page.getByTestId('button-undo-import').click();
  await page.getByTestId('button-start-import').click();
  await expect(page.getByTestId('state-import-summary')).toContainText('+45 XP');
  expect((await account.api.exportData()).badges).toEqual([]);
  await page.getByTestId('button-finish-import').click();
  await expect(page.getByTestId('celebration')).toBeVisible();
  await expect(page.getByTestId('row-entry')).toHaveCount(3);

  await page.getByTestId('tab-profile').click();
  await page.getByTestId('button-open-import').click();
  await chooseFile(page, 'dennik.xlsx', await createLogbookWorkbook(Array(23).fill(ENTRY)));
  await expect(page.getByTestId('metric-existing')).toHaveText('3');
  await page.getByRole('button', { name: 'Import 20 entries' }).click();
  await expect(page.getByTestId('state-import-summary')).toBeVisible();
  await page.getByTestId('button-back').click();
  await expect
    .poll(async () => (await account.api.exportData()).entries)
    .toMatchObject(Array(23).fill({ ...ENTRY, source: 'import' }));
  expect(JSON.stringify(await account.api.exportData())).not.toContain('Novák');
});

test('explains a wrong encoding, then asks about a CSV file offline', async ({
  page,
  device,
  openAccount,
}) => {
  const account = await openAccount();
  await page.getByTestId('button-import-logbook').click();
  await device.goOffline();
  await chooseFile(page, 'log.csv', Buffer.from('Dátum;Výkon', 'latin1'));
  await expect(page.getByTestId('state-file-error')).toContainText('CSV UTF-8');

  await chooseFile(page, 'log.csv', AMBIGUOUS_CSV);
  await expect(page.getByTestId('button-start-import')).toBeDisabled();
  await mapColumn(page, 1, 'procedure');
  await page.getByTestId('input-dateOrder-dayFirst').click();
  await page.getByRole('button', { name: 'Import 1 entry' }).click();
  await expect(page.getByText('1 row needs your answer')).toBeVisible();
  await page.getByTestId('button-dialog-cancel').click();
  await page.getByTestId('input-role-value-first_assist').click();
  await page.getByTestId('chip-rejected-rows').click();
  await expect(page.getByTestId('row-rejected').first()).toHaveText(
    /Row4Not a valid date.*31\/02\/2024/,
  );
  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await page.getByTestId('button-finish-import').click();

  await device.goOnline();
  await expect
    .poll(async () =>
      (await account.api.exportData()).entries.map(({ date, role }) => `${date} ${role}`).sort(),
    )
    .toEqual(['2024-01-03 operator', '2024-01-04 first_assist']);
});

test('Cancel stops the reading of a large file, and another file can follow', async ({
  page,
  openAccount,
}) => {
  const createCsv = (rowCount) => `Date;Procedure;Role\n${'3.1.2024;A;Assist\n'.repeat(rowCount)}`;
  await openAccount();
  await page.getByTestId('button-import-logbook').click();
  const resumeFileRead = await suspendNextFileRead(page);

  await chooseFile(page, 'large.csv', createCsv(50_000));
  await page.getByTestId('button-cancel-import').click();
  await chooseFile(page, 'small.csv', createCsv(2));
  await expect(page.getByTestId('metric-new')).toHaveText('2');
  await resumeFileRead();

  await page.getByRole('button', { name: 'Import 2 entries' }).click();
  await page.getByTestId('button-finish-import').click();
  await expect(page.getByTestId('row-entry')).toHaveCount(2);
});
