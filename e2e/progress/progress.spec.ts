import { addDays, getToday } from '@shared/date';
import { expect, test } from '../support';

test('199 of 200 shows 99% and leaves the badge locked', async ({ page, openAccount }) => {
  await openAccount({
    milestones: [{ keywords: ['appendectomy'], targetCount: 200, initialCount: 198 }],
    entries: [{ procedure: 'Appendectomy' }],
  });
  await page.getByTestId('tab-progress').click();
  await expect(page.getByTestId('card-milestone')).toHaveText(/99%.*199 \/ 200.*1 to go/);
  await expect(page.getByTestId('card-overall')).toHaveText(/99%.*199 of 200.*0 of 1 milestone/);
  await page.getByTestId('button-achievements').click();
  await page.getByTestId('badge-locked').filter({ hasText: 'Appendectomies' }).click();
  await expect(page.getByTestId('sheet-badge')).toContainText('Locked · 199 of 200');
});

test('the timeline leads from a year to the entries of a month', async ({ page, openAccount }) => {
  await openAccount({
    entries: [
      { date: '2005-02-28', procedure: 'Colectomy' },
      { date: '2005-03-01', procedure: 'Appendectomy', role: 'operator', durationMin: 60 },
      { date: '2005-03-31', procedure: 'Hernia repair', durationMin: 30 },
      { date: '2005-04-01', procedure: 'Thyroidectomy' },
    ],
  });
  await page.getByTestId('tab-progress').click();
  await expect(page.getByText('Create your first milestone')).toBeVisible();
  await expect(page.getByTestId('metric-hours')).toHaveText('1.5');

  const panel = page.getByTestId('panel-period');
  await page.getByTestId('chip-timeline-all').click();
  await expect(page.getByRole('img', { name: '4 entries. The most in 2005: 4.' })).toBeVisible();
  await page.getByTestId('button-period-2005').click();
  await expect(panel).toContainText('4 entries');
  await page.getByTestId('button-show-months').click();
  await page.getByTestId('button-period-2005-02').click();
  await page.getByTestId('button-next-period').click();
  await expect(panel).toHaveText(/March 2005.*2 entries · 1.5 h.*Operator 1.*Assist 1/);

  await page.getByTestId('button-show-period-entries').click();
  const rows = page.getByTestId('screen-period-entries').getByTestId('row-entry');
  await expect(rows).toContainText(['Hernia repair', 'Appendectomy']);
  await expect(rows).toHaveCount(2);
});

test('40 milestones show the most urgent first and filter by type', async ({
  page,
  openAccount,
}) => {
  await openAccount({
    milestones: [
      { name: 'Finished', type: 'portfolio', initialCount: 10 },
      ...Array.from({ length: 37 }, (_, index) => ({ name: `Undated ${index}` })),
      { name: 'Soon', type: 'portfolio', dueDate: addDays(getToday(), 10) },
      { name: 'Late', dueDate: addDays(getToday(), -10) },
    ],
  });
  const cards = page.getByTestId('card-milestone');
  await page.getByTestId('tab-progress').click();
  await expect(cards.first()).toHaveText(/Late.*Overdue/);
  await page.getByTestId('button-expand-milestones').click();
  await expect(cards).toHaveCount(40);
  await page.getByTestId('chip-type-portfolio').click();
  await expect(cards).toHaveText([/Soon.*Needs 10 by/, /Finished.*Completed/]);
});

test('a false match is removed and restored, and a tag completes the milestone', async ({
  page,
  openAccount,
}) => {
  await openAccount({
    milestones: [{ keywords: ['append'], targetCount: 3 }],
    entries: [
      'Appendectomy',
      'Atrial appendage closure',
      'Ileocaecal resection',
      'Tracheostomy',
    ].map((procedure) => ({ procedure })),
  });
  const count = page.getByTestId('text-milestone-count');
  const matchingRows = page.getByTestId('screen-milestone-detail').getByTestId('row-entry');
  const checkboxes = page.getByTestId('screen-tag-entries').getByRole('checkbox');
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('card-milestone').click();
  await expect(count).toHaveText('2 of 3');

  await page.getByRole('button', { name: 'Stop counting Atrial appendage closure' }).click();
  await page.getByTestId('button-dialog-confirm').click();
  await expect(count).toHaveText('1 of 3');
  await expect(matchingRows).toHaveText([/Appendectomy/]);

  await page.getByTestId('button-removed-entries').click();
  await checkboxes.click();
  await page.getByRole('button', { name: 'Restore 1 entry' }).click();
  await expect(count).toHaveText('2 of 3');
  await expect(page.getByTestId('button-removed-entries')).toBeHidden();

  await page.getByTestId('button-tag-entries').click();
  await expect(checkboxes).toHaveCount(2);
  await page.getByTestId('input-search-entries').fill('ileo');
  await expect(checkboxes).toHaveCount(1);
  await checkboxes.click();
  await page.getByTestId('button-save-tags').click();
  await expect(page.getByTestId('celebration')).toContainText('Milestone completed');
  await expect(count).toHaveText('3 of 3');
  await expect(matchingRows.filter({ hasText: 'tagged by you' })).toHaveText([/Ileocaecal/]);
});
