import { generateEntries } from '@dev/sampleData';
import { addDays, getToday } from '@shared/date';
import { expect, expectAccessible, test } from '../support';

test('regression (Search): "zaludka" finds "žalúdka"', async ({ page, openAccount }) => {
  await openAccount({ entries: [{ procedure: 'Resekcia žalúdka' }, { procedure: 'APPE' }] });

  await page.getByTestId('input-search').fill('zaludka');
  await expect(page.getByTestId('row-entry')).toHaveText([/Resekcia žalúdka/]);

  await page.getByTestId('input-search').fill('pecene');
  await page.getByTestId('button-show-all').click();
  await expect(page.getByTestId('row-entry')).toHaveCount(2);
  await expectAccessible(page);
});

test('combines the role, milestone and date filters', async ({ page, openAccount }) => {
  const { milestones } = await openAccount({
    milestones: [{ keywords: ['append'] }],
    entries: [
      { procedure: 'Open appendectomy', role: 'operator' },
      { procedure: 'Appendectomy', role: 'operator', date: addDays(getToday(), -400) },
      { procedure: 'Chest drain', role: 'operator' },
      { procedure: 'Appendectomy', role: 'observer' },
    ],
  });
  const rows = page.getByTestId('row-entry');
  await expect(page.getByTestId('metric-month')).toHaveText('3');
  await expect(page.getByTestId('metric-operator')).toHaveText('75%');

  await page.getByTestId('chip-filter-role').click();
  await page.getByTestId('option-operator').click();
  await page.getByTestId('button-apply-filter').click();
  await expect(rows).toHaveCount(3);

  await page.getByTestId('chip-filter-milestone').click();
  await page.getByTestId(`option-${milestones[0].id}`).click();
  await expect(rows).toHaveCount(2);

  await page.getByTestId('chip-filter-dates').click();
  await page.getByTestId('chip-range-thisYear').click();
  await page.getByTestId('button-apply-filter').click();
  await expect(rows).toHaveText([/Open appendectomy/]);
  await expect(page.getByTestId('text-match-count')).toHaveText('1 entry found');

  await page.getByTestId('chip-filter-all').click();
  await expect(rows).toHaveCount(4);
});

test('pages to the oldest entry while few rows stay mounted', async ({ page, openAccount }) => {
  const entries = generateEntries({
    count: 180,
    seed: 1,
    endDate: getToday(),
    monthCount: 6,
    locale: 'en',
  });
  await openAccount({ entries: [...entries, { procedure: 'Oldest case', date: '2001-02-03' }] });

  await expect(async () => {
    await page.getByTestId('list-entries').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Oldest case')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('row-entry').count()).toBeLessThanOrEqual(60);
});
