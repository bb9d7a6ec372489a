import { generateEntries, generateMilestones } from '@dev/sampleData';
import { getToday } from '@shared/date';
import {
  AMBIGUOUS_CSV,
  chooseFile,
  createLogbookWorkbook,
  mapColumn,
  suspendNextFileRead,
} from '../import/importActions';
import { expect, test } from './fixtures';

test('import', async ({ page, language, openAccount, captureScreen }) => {
  const options = { seed: 8, endDate: getToday(), monthCount: 24, locale: language };
  await openAccount({ milestones: generateMilestones({ ...options, count: 3 }) });
  await page.getByTestId('button-import-logbook').click();
  await captureScreen('import-choose');
  const resumeFileRead = await suspendNextFileRead(page);
  await chooseFile(page, 'log.csv', Buffer.from('Dátum;Výkon', 'latin1'));
  await expect(page.getByTestId('state-reading')).toBeVisible();
  await captureScreen('import-reading');
  await resumeFileRead();
  await expect(page.getByTestId('state-file-error')).toBeVisible();
  await captureScreen('import-error');

  await chooseFile(page, 'elogbook.csv', AMBIGUOUS_CSV);
  await expect(page.getByTestId('banner-missing-columns')).toBeVisible();
  await captureScreen('import-unmapped');
  await mapColumn(page, 1, 'procedure');
  await expect(page.getByTestId('input-role-value')).toBeAttached();
  await captureScreen('import-questions');
  await page.getByTestId('button-edit-roles').click();
  await captureScreen('import-roles');
  await page.getByTestId('button-show-preview').click();

  const entries = generateEntries({ ...options, count: 412 });
  const invalidEntry = { ...entries[0], durationMin: 2700 };
  await chooseFile(
    page,
    'Operačný denník.xlsx',
    await createLogbookWorkbook([...entries, invalidEntry]),
  );
  await expect(page.getByTestId('metric-new')).toHaveText('412');
  await captureScreen('import-preview');
  await page.getByTestId('chip-rejected-rows').click();
  await page.getByTestId('row-rejected').scrollIntoViewIfNeeded();
  await captureScreen('import-rejected');
  await page.getByTestId('button-edit-columns').click();
  await captureScreen('import-columns');
  await page.getByTestId('button-show-preview').click();
  await page.getByTestId('button-start-import').click();
  await expect(page.getByTestId('state-import-summary')).toBeVisible();
  await captureScreen('import-summary');
  await page.getByTestId('row-rejected').scrollIntoViewIfNeeded();
  await captureScreen('import-summary-rejected');
});
