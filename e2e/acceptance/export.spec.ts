import { downloadExport, openExport } from '../export/exportActions';
import { expect, expectAccessible, test } from '../support';

test('acceptance 11: a free user exports all data as JSON, and the PDF shows the Paywall', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount({
    entries: [{ date: '2024-01-02' }, { date: '2024-05-02', notes: 'Žlčník\n"a"' }],
    milestones: [{}],
  });
  await openExport(page);
  await expectAccessible(page);

  expect(JSON.parse(await downloadExport(page))).toMatchObject({
    origin: 'server_and_device',
    entries: account.entries,
    milestones: account.milestones,
  });

  await page.getByTestId('option-format-pdf').click();
  await page.getByTestId('button-export').click();
  await expect(page.getByTestId('paywall-reason-export')).toBeVisible();
});
