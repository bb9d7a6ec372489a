import { addEntry, expect, test } from '../support';
import { downloadExport, openExport, selectRoleFilter } from './exportActions';

test('a purchase continues with the export as it was set up', async ({ page, openAccount }) => {
  await openAccount({ entries: [{ procedure: 'Žlčník', role: 'operator' }, {}] });
  await openExport(page);
  await page.getByTestId('option-format-csv').click();
  await selectRoleFilter(page, 'operator');
  await expect(page.getByTestId('text-export-count')).toContainText('1 of 2');
  await page.getByTestId('input-document-language-sk').click();
  await page.getByTestId('button-export').click();

  const csv = await downloadExport(page, 'button-purchase');

  expect(csv).toMatch(/^\ufeff"Dátum";.*\r\n.*"Žlčník";"";"Operatér".*\r\n$/);
});

test('the PDF asks for a missing name once, and has notes only on request', async ({
  page,
  device,
  openAccount,
}) => {
  await openAccount({ entitlement: 'trial', entries: [{ notes: 'Difficult access' }] });
  await openExport(page);
  await page.getByTestId('option-format-pdf').click();
  await page.getByTestId('input-document-language-cs').click();
  await page.getByTestId('button-export').click();
  await page.getByTestId('input-display-name').fill('MUDr. Jiří Růžička');
  await page.getByRole('button', { name: 'Save and export' }).click();

  const html = await device.getPrintedHtml();
  expect(html).toContain('Deník výkonů – MUDr. Jiří Růžička');
  expect(html).not.toContain('Difficult access');

  await expect(page.getByTestId('state-exporting')).toBeHidden();
  await page.getByTestId('input-include-notes').click();
  await page.getByTestId('button-export').click();
  await expect.poll(() => device.getPrintedHtml()).toContain('Difficult access');
});

test('regression (Export): an expired session still gives a file with the pending entry', async ({
  page,
  device,
  preview,
  openAccount,
}) => {
  await openAccount();
  device.allowNetworkFailure(preview.apiServer.url);
  await page.route('**/sync', (route) => route.abort());
  await addEntry(page, { procedure: 'Pending biopsy' });
  await page.route(/\/(export|auth\/refresh)$/, (route) =>
    route.fulfill({ status: 401, json: { error: { code: 'unauthorized', message: 'Expired.' } } }),
  );
  await openExport(page);

  const file = JSON.parse(await downloadExport(page));

  expect(file).toMatchObject({ origin: 'device', entries: [{ procedure: 'Pending biopsy' }] });
  await expect(page.getByTestId('screen-welcome')).toBeVisible();
  await expect(page.getByTestId('dialog')).toContainText('Exported from this phone only');
});

test('a slow export shows progress, can be cancelled and can be started again', async ({
  page,
  openAccount,
}) => {
  await openAccount({ entries: [{}] });
  await openExport(page);
  await page.route('**/export', () => {}, { times: 1 });
  await page.getByTestId('button-export').click();
  await expect(page.getByTestId('state-exporting')).toContainText('from the server');

  await page.getByTestId('button-cancel-export').click();

  await expect(page.getByTestId('state-exporting')).toBeHidden();
  expect(JSON.parse(await downloadExport(page)).origin).toBe('server_and_device');
});
