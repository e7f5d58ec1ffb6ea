import { expect } from '@playwright/test';

import { createCredentials, test } from './support/fixtures';

test('acceptance 11: entries added offline appear on a second phone', async ({ openPhone }) => {
  const credentials = createCredentials();
  const phone = await openPhone();
  await phone.submitCredentials('Create account', credentials);
  await phone.waitUntilRestored();
  await phone.updateDevice({ isOnline: false });
  await phone.addEntry('earning', '300');
  await phone.addEntry('expense', '120');

  await Promise.all([phone.waitForPush(), phone.updateDevice({ isOnline: true })]);
  const secondPhone = await openPhone();
  await secondPhone.submitCredentials('Sign in', credentials);

  await secondPhone.openTab('Money');
  await expect(secondPhone.getButton('Transport Cash +$300.00')).toBeVisible();
  await expect(secondPhone.getButton('Fuel Card −$120.00')).toBeVisible();
});

const WEEKS = [
  {
    locale: 'en-US',
    cost: '1,250.50',
    fuel: '118.40',
    net: '$1,132.10',
    distance: /^Distance: 2(3[4-5](\.\d)?) mi$/,
  },
  {
    locale: 'ko-KR',
    cost: '350,000',
    fuel: '87,500',
    net: '₩262,500',
    distance: /^Distance: 37[78](\.\d)? km$/,
  },
];

for (const { locale, cost, fuel, net, distance } of WEEKS) {
  test(`a night shift and a forgotten day, worked offline in ${locale}, reach a second phone’s export`, async ({
    openPhone,
  }) => {
    const credentials = createCredentials();
    const phone = await openPhone({ locale, time: '2027-01-28T22:00' });
    await phone.submitCredentials('Create account', credentials);
    await phone.updateDevice({ isOnline: false });
    await phone.startRecording();
    await phone.move(240, 15, { intervalSeconds: 15 });
    await phone.tap('Add trip');
    await phone.fillFields({
      'Loading place': 'Harbour',
      'Unloading place': 'Depot',
      'Transport cost': cost,
    });
    await expect(phone.getText('This load falls in your shift')).toBeVisible();
    await phone.tap('Save trip', 'Finish day', 'Finish', 'Back');
    await phone.advanceClock(8);
    await phone.startRecording();
    await phone.move(180, 15, { intervalSeconds: 15 });
    await phone.addEntry('expense', fuel);
    await phone.advanceClock(40);
    await phone.tap(/^At last point/, 'Back');
    await phone.updateDevice({ isOnline: true });
    await phone.waitUntilRestored();

    const secondPhone = await openPhone({ locale: 'en-US', time: '2027-01-31T18:00' });
    await secondPhone.submitCredentials('Sign in', credentials);
    await secondPhone.tap('Settings', 'Export records');

    await expect(secondPhone.getFigure(`Net: ${net}`)).toBeVisible();
    await expect(secondPhone.getFigure(distance)).toBeVisible();
    await expect(secondPhone.getFigure('Days worked: 2')).toBeVisible();
  });
}
