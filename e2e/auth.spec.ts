import { expect } from '@playwright/test';

import { createAccount, createCredentials, test } from './support/fixtures';

test('signs in with an e-mail in capitals and with stray spaces', async ({ openPhone }) => {
  const account = await createAccount();
  const phone = await openPhone();

  await phone.submitCredentials('Sign in', {
    ...account,
    email: ` ${account.email.toUpperCase()} `,
  });

  await expect(phone.getButton('Start day')).toBeVisible();
});

test('says that an e-mail already has an account', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.submitCredentials('Create account', await createAccount());
  await expect(phone.getText('This e-mail already has an account')).toBeVisible();
});

test('opens straight to Home offline', async ({ phone }) => {
  await phone.updateDevice({ isOnline: false });
  await phone.page.reload();
  await expect(phone.getButton('Start day')).toBeVisible();
});

test('starts a new account in the phone’s currency and unit', async ({ openPhone }) => {
  const phone = await openPhone({ locale: 'ko-KR' });

  await phone.submitCredentials('Create account', createCredentials());

  await expect(phone.getFigure('Net today: ₩0')).toBeVisible();
  await expect(phone.getFigure('Distance: 0 km')).toBeVisible();
});

test('refuses to sign out during a workday', async ({ phone }) => {
  await phone.startRecording();
  await phone.tap('Settings', 'Sign out');
  await expect(phone.getHeading('Finish your day first')).toBeVisible();
});

test('deleting the account signs out its other phone', async ({ openPhone }) => {
  const account = await createAccount();
  const [phone, otherPhone] = [await openPhone({ account }), await openPhone({ account })];

  await phone.tap('Settings', 'Delete account', 'Delete everything');
  await expect(phone.getText('have been deleted')).toBeVisible();
  await otherPhone.updateDevice({});

  await expect(otherPhone.getText('have been deleted')).toBeVisible();
});
