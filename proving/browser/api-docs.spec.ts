import { expect, test } from './harness';

test('the API can be browsed and tried with no outside request and nothing blocked', async ({
  seat,
  page,
}) => {
  await seat(page);
  await page.goto('/api-docs');
  await page.getByText('Whether the server is ready').click();
  await page.getByRole('button', { name: 'Try it out' }).click();
  await page.getByRole('button', { name: 'Execute' }).click();
  await expect(page.locator('.live-responses-table')).toContainText('"status": "ok"');
});
