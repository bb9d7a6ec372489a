import { addDays, getToday } from '@shared/date';
import { addEntry, expect, test } from '../support';

test('acceptance 7: a second matching entry fills the bar and earns the badge', async ({
  page,
  openAccount,
}) => {
  const account = await openAccount({
    milestones: [
      { name: 'Appendectomies', keywords: ['appendectomy'], roles: ['operator'], targetCount: 2 },
    ],
    entries: [{ procedure: 'Open appendectomy', role: 'operator' }],
  });
  const card = page.getByTestId('card-milestone');
  await page.getByTestId('tab-progress').click();
  await expect(card).toContainText('50%');

  await page.getByTestId('tab-logbook').click();
  await addEntry(page, { procedure: 'Laparoscopic appendectomy', role: 'operator' });
  await expect(page.getByTestId('celebration')).toHaveText(
    /Milestone completed.*Appendectomies.*Level 2/,
  );

  await page.getByTestId('tab-progress').click();
  await expect(card).toHaveText(/100%.*2 \/ 2.*Completed/);
  await expect(card.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await page.getByTestId('button-achievements').click();
  await expect(
    page.getByTestId('badge-earned').filter({ hasText: 'Appendectomies' }),
  ).toBeVisible();
  await expect(page.getByTestId('text-xp')).toHaveText('130 XP · 70 to level 3');
  await expect
    .poll(async () => (await account.api.exportData()).badges)
    .toContainEqual(expect.objectContaining({ milestoneId: account.milestones[0].id }));
});

test('acceptance 10: an entry after a missed day restarts the streak', async ({
  page,
  openAccount,
}) => {
  await openAccount({ entries: [-3, -2].map((offset) => ({ date: addDays(getToday(), offset) })) });
  await addEntry(page);
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('button-achievements').click();
  await expect(page.getByTestId('metric-current-streak')).toHaveText('1 day');
  await expect(page.getByTestId('metric-best-streak')).toHaveText('2 days');
});
