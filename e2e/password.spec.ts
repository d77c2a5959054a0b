import { startMailServer } from '@mandarin/api/test-support/mail-server';
import { createAccount, expectSynced, PASSWORD, submit, test as base } from './support/account';
import { button } from './support/controls';
import { startApp } from './support/server';
import { expect } from './support/test';

const test = base.extend<{ mail: Awaited<ReturnType<typeof startMailServer>> }>({
  async mail({}, run) {
    const mail = await startMailServer();
    await run(mail);
    await mail.close();
  },
  async baseURL({ mail }, run) {
    const app = await startApp({ env: { SMTP_URL: mail.settings.url, MAIL_FROM: mail.settings.from } });
    await fetch(`${app.address}/health`);
    await run(app.address);
    await app.stop();
  },
});

test.use({ expectedLogs: /Failed to load resource/ });

test('a password is changed, then forgotten and reset with a mailed code', async ({ page, tablet, email, mail }) => {
  test.slow();
  await createAccount(page, email);
  await button(page, 'Change password').click();
  await page.getByLabel('Current password').fill('a wrong one');
  await page.getByLabel('New password').fill('the second password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('Your current password is wrong.');
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByText('Your password was changed')).toBeVisible();

  await tablet.goto('/');
  await button(tablet, /^I have an account/).click();
  await submit(tablet, 'Sign in', email);
  await expect(tablet.getByRole('alert')).toHaveText('The email or password is wrong.');
  await button(tablet, 'Forgot your password?').click();
  await button(tablet, 'Get a code').click();
  await expect.poll(() => mail.codesFor(email)).toHaveLength(1);
  await tablet.getByLabel('Code').fill(mail.codesFor(email)[0]);
  await tablet.getByLabel('New password').fill('the third password');
  await button(tablet, 'Save and sign in').click();
  await expect(tablet.getByRole('heading', { name: '1 card due' })).toBeVisible();

  await button(page, 'Sync now').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await submit(page, 'Sign in', email, 'the third password');
  await expectSynced(page);
});
