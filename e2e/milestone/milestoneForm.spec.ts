import { expect, test } from '../support';

test('creates, edits and deletes a milestone with a live count', async ({ page, openAccount }) => {
  const procedures = ['Appendektomie', 'Laparoskopická apendektómia', 'APPE', 'Chest drain'];
  await openAccount({
    entries: [
      { role: 'assist' },
      ...procedures.map((procedure) => ({ procedure, role: 'operator' as const })),
    ],
  });
  const preview = page.getByTestId('card-match-preview');
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('button-new-milestone').click();

  await page.getByTestId('input-milestone-name').fill('Exam goal');
  await page.getByTestId('input-keyword').fill('apendektómia');
  await expect(preview).toContainText('1 entry counts now');
  await page.getByTestId('button-add-suggested-keywords').click();
  await expect(preview).toContainText('3 entries count now');
  await expect(preview).toContainText('because of the role: 1 entry');

  await page.getByTestId('button-save-milestone').click();
  await expect(page.getByTestId('input-target-count-error')).toBeVisible();
  await page.getByTestId('input-target-count').fill('10');
  await page.getByTestId('input-initial-count').fill('2');
  await page.getByTestId('button-save-milestone').dblclick();
  await expect(page.getByTestId('card-milestone')).toHaveText([/50%/]);

  await page.getByTestId('card-milestone').click();
  await page.getByTestId('button-edit-milestone').click();
  await page.getByTestId('input-milestone-roles-assist').click();
  await page.getByTestId('button-save-milestone').click();
  await expect(page.getByTestId('screen-milestone-detail')).toContainText('60%');

  await page.getByTestId('button-edit-milestone').click();
  await page.getByTestId('button-delete-milestone').click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(page.getByText('Create your first milestone')).toBeVisible();
});

test('an excluded word stops removals from counting', async ({ page, openAccount }) => {
  const procedures = [
    'Chest drain',
    'Chest drain removal',
    'Chest drain removal; chest drain insertion',
  ];
  const account = await openAccount({
    entries: procedures.map((procedure) => ({ procedure })),
    milestones: [{ name: 'Chest drains', keywords: ['chest drain'] }],
  });
  const preview = page.getByTestId('card-match-preview');
  const detail = page.getByTestId('screen-milestone-detail');
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('card-milestone').click();
  await page.getByTestId('button-edit-milestone').click();
  await expect(preview).toContainText('3 entries count now');

  await page.getByTestId('button-exclude-procedures').click();
  await expect(page.getByTestId('input-excluded-keyword')).toBeFocused();
  await page.keyboard.type('removal');
  await expect(preview).toContainText('2 entries count now');
  await expect(page.getByTestId('list-excluded-procedures')).toContainText('Chest drain removal');
  await page.getByTestId('button-save-milestone').click();

  await expect(detail).toContainText('20%');
  await expect(detail).toContainText('except “removal”');
  await expect
    .poll(async () => (await account.api.exportData()).milestones)
    .toMatchObject([{ excludedKeywords: ['removal'] }]);
});

test('a free user picks template rows up to the limit', async ({ page, openAccount }) => {
  await openAccount({ milestones: [{}] });
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('button-new-milestone').click();
  await page.getByTestId('button-open-templates').click();
  await page.getByTestId('button-template-cz_surgery_trunk').click();
  await expect(page.getByTestId('screen-milestone-template')).toContainText('397/2020');

  for (const rowIndex of [0, 1, 2])
    await page.getByTestId('option-template-row').nth(rowIndex).click();
  await page.getByTestId('screen-paywall').getByTestId('button-close').click();
  await page.getByRole('button', { name: 'Add 2 milestones' }).click();
  await expect(page.getByTestId('card-milestone')).toHaveCount(3);
});

test('a milestone named after a procedure is offered its keywords', async ({
  page,
  openAccount,
}) => {
  await openAccount({
    entries: ['APPE', 'Revize po APPE'].map((procedure) => ({ procedure, role: 'operator' })),
  });
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('button-new-milestone').click();
  await page.getByTestId('input-milestone-name').fill('Appendectomies');
  await page.getByTestId('input-target-count').fill('4');
  await page.getByTestId('button-save-milestone').click();
  await page.getByRole('button', { name: 'Count automatically' }).click();
  await expect(page.getByTestId('card-milestone')).toHaveText([/25%/]);
});
