import { expect, test } from './support/test';

test('an unknown address gets a not-found screen', async ({ page }) => {
  await page.goto('/no/such/place');
  await expect(page.getByText('There is nothing at this address.')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByText('There is nothing at this address.')).toBeHidden();
});
