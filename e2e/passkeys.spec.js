import { heading, inDialog, input, signIn, tab } from './support/accounts.js';
import { button, expect, shown, test } from './support/index.js';

// A passkey needs a host name.
test.use({ signedIn: false, baseURL: ({ server }, use) => use(server.url.replace('127.0.0.1', 'localhost')) });

test.beforeEach(async ({ page, context, student }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto('/');
  await signIn(page, student);
  await page.goto('/settings/passkeys');
  await expect(shown(page, 'No passkeys yet')).toBeVisible();
  await button(page, 'Add a passkey').click();
  await input(page, 'Password').fill(student.password);
  await inDialog(page, 'Continue').click();
  await expect(shown(page, 'Not used yet')).toBeVisible();
});

async function comeBackWithPasskey(page) {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await inDialog(page, 'Sign out').click();
  await button(page, 'Use a passkey').click();
}

test('a passkey signs in with nothing typed, and confirms deleting the account', async ({ page, student }) => {
  await comeBackWithPasskey(page);
  await tab(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await inDialog(page, 'Use a passkey').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await student.get('/account')).status).toBe(401);
});

test('a device is not added twice, and a removed passkey no longer signs in', async ({ page }) => {
  await button(page, 'Add a passkey').click();
  await inDialog(page, 'Use a passkey').click();
  await expect(shown(page, /it may have one already/)).toBeVisible();
  await inDialog(page, 'Cancel').click();

  await button(page, /^Remove the passkey added/).click();
  await inDialog(page, 'Remove').click();
  await expect(shown(page, 'No passkeys yet')).toBeVisible();
  await comeBackWithPasskey(page);
  await expect(shown(page, /^That passkey wasn’t accepted/)).toBeVisible();
});
