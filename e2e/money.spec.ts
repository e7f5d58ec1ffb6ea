import { expect } from '@playwright/test';

import { createAccount, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function fillTrip(phone: Phone, cost = '') {
  await phone.openTab('Cargo');
  await phone.tap('Add trip');
  await phone.fillFields({
    'Loading place': 'Harbour',
    'Unloading place': 'Depot',
    'Transport cost': cost,
  });
}

test('acceptance 6: a trip’s cost becomes an earning and follows an edit', async ({ phone }) => {
  await fillTrip(phone, '150');
  await phone.tap('Save trip');
  await phone.openTab('Money');
  await expect(phone.getHeading('Thursday, January 14')).toBeVisible();
  await expect(phone.getButton('Transport Depot · Transfer +$150.00')).toBeVisible();

  await phone.openTab('Cargo');
  await phone.tap(/^Harbour/);
  await phone.fillFields({ 'Transport cost': '180' });
  await phone.tap('Save trip');

  await phone.openTab('Money');
  await expect(phone.getButton(/^Transport Depot/)).toHaveAccessibleName(/\+\$180\.00$/);
});

test('acceptance 7: unloading before loading blocks Save', async ({ phone }) => {
  await fillTrip(phone);
  await phone.setTime('Unloading', 5, 0);

  await phone.tap('Save trip');

  await expect(phone.getText('Unloading cannot be before loading.')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getFigure('Cargo trips: 0')).toBeVisible();
});

test('acceptance 8: the May table shows income, expenses and net', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount(), time: '2027-06-02T09:00' });
  await phone.addEntry('earning', '300', '05/01/2027');
  await phone.addEntry('expense', '120', '05/31/2027');

  await phone.openTab('Money');
  await phone.tap('Previous month');

  await expect(phone.getHeading('May 2027')).toBeVisible();
  for (const figure of ['Income: $300.00', 'Expenses: $120.00', 'Net: $180.00'])
    await expect(phone.getFigure(figure)).toBeVisible();
});

test('keeps a German amount when it is saved again', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount(), locale: 'de-DE' });
  await phone.addEntry('expense', '84,35');

  await phone.tap(/^Today’s report/, /^Fuel/, 'Save expense');

  await expect(phone.getFigure(/^Expenses: 84,35\s\$$/)).toBeVisible();
});

test('picks a date with one tap on the calendar', async ({ phone }) => {
  await phone.tap('Add expense', /^Date: /);
  await phone.page.getByTestId('react-native-paper-dates-day-2027-0-5').click();
  await expect(phone.getButton('Date: Tuesday, January 5, 2027')).toBeVisible();
});

test('saves one entry on a double tap', async ({ phone }) => {
  await phone.tap('Add expense');
  await phone.fillFields({ Amount: '10' });

  await phone
    .getButton('Save expense')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);

  await expect(phone.getFigure('Net today: −$10.00')).toBeVisible();
});

test('deletes an entry from the report', async ({ phone }) => {
  await phone.addEntry('expense', '10');
  await phone.tap(/^Today’s report/, /^Fuel/, 'Delete expense', 'Delete');
  await expect(phone.getText('No earnings or expenses on this day.')).toBeVisible();
});

test('files a custom category under one name in any letter case', async ({ phone }) => {
  for (const name of ['Ferry', ' FERRY ']) {
    await phone.tap('Add expense');
    await phone.page
      .getByRole('radiogroup', { name: 'Category' })
      .getByRole('radio', { name: 'Other' })
      .click();
    await phone.fillFields({ Amount: '20', 'Your own category': name });
    await phone.tap('Save expense');
  }

  await phone.openTab('Money');

  await expect(phone.getButton('Ferry −$40.00')).toBeVisible();
});

test('repeats a trip', async ({ phone }) => {
  await fillTrip(phone, '150');
  await phone.tap('Save trip', /^Harbour/, 'Repeat this trip', 'Save trip');
  await expect(phone.page.getByRole('radio', { name: 'Unpaid · $300.00' })).toBeVisible();
});

test('keeps a loading time in the repeated hour when only unloading is edited', async ({
  openPhone,
}) => {
  const loadAt = Date.parse('2026-10-25T00:30Z');
  const trip = {
    id: 'load-1',
    date: '2026-10-25',
    loadPlace: 'Harbour',
    loadAt,
    unloadPlace: 'Depot',
    unloadAt: loadAt,
    cargoType: '',
  };
  const account = await createAccount({
    cargo_trip: [
      {
        ...trip,
        workdayId: null,
        weightKg: null,
        client: null,
        transportCostCents: 0,
        isPaid: true,
        entryId: null,
      },
    ],
  });
  const phone = await openPhone({ account, timezoneId: 'Europe/Berlin' });
  await phone.openTab('Cargo');
  await phone.tap(/^Harbour/);

  await phone.setTime('Unloading', 8, 0);
  const [response] = await Promise.all([phone.waitForPush(), phone.tap('Save trip')]);

  expect(response.request().postDataJSON().records).toMatchObject([
    { data: { loadAt: '2026-10-25T00:30:00.000Z', unloadAt: '2026-10-25T07:00:00.000Z' } },
  ]);
});

test('a bar of the monthly chart leads to that day’s report', async ({ phone }) => {
  await phone.addEntry('earning', '300', '01/05/2027');
  await phone.openTab('Money');

  await phone.tap('Statistics', 'Tuesday, January 5', 'Open daily report');

  await expect(phone.getFigure('Net for the day: $300.00')).toBeVisible();
});
