import { expect } from '@playwright/test';

import { createAccount, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function openRecordForm(phone: Phone) {
  await phone.openTab('Maintenance');
  await phone.tap('Recommended schedule', 'Add record');
  await phone.choose('Engine oil');
}

test('acceptance 9: oil serviced on 2024-03-01 is due on 2025-03-01', async ({ phone }) => {
  await openRecordForm(phone);
  await phone.setDate('Date', '03/01/2024');
  await phone.fillFields({ Odometer: '50,000' });

  await phone.tap('Save record');

  await expect(phone.getButton(/^Engine oil/)).toHaveAccessibleName(
    /overdue Due Mar 1, 2025 · 60,000 km$/,
  );
});

test('prefills the odometer with the estimate for the chosen date', async ({ phone }) => {
  await phone.getDay('January 12').click();
  await phone.tap('Open daily report', 'Add workday');
  await phone.fillFields({ Distance: '300' });
  await phone.tap('Save workday', 'Back');
  await openRecordForm(phone);
  await phone.fillFields({ Odometer: '50,000' });
  await phone.tap('Save record', 'Add record');

  await phone.setDate('Date', '01/10/2027');

  await expect(phone.getField('Odometer')).toHaveValue('49700');
});

test('keeps an own item and its record in miles', async ({ openPhone }) => {
  const preferences = [
    { id: 'preferences', currency: 'USD', distanceUnit: 'mi' as const, dailyGoalCents: null },
  ];
  const phone = await openPhone({ account: await createAccount({ preferences }) });
  await phone.openTab('Maintenance');
  await phone.tap('Add your own item');
  await phone.fillFields({ Name: 'Air filter', 'Distance between services': '5,000' });
  await phone.tap('Save item', 'Add record');

  await phone.fillFields({ Odometer: '86,420' });
  await phone.tap('Save record');

  await expect(phone.getText(/^86,420 mi$/)).toBeVisible();
  await expect(phone.getButton(/^Air filter/)).toHaveAccessibleName(
    'Air filter In 5,000 mi Due 91,420 mi',
  );
});

test('returns to the list after an item is deleted', async ({ phone }) => {
  await phone.openTab('Maintenance');
  await phone.tap('Recommended schedule', /^Tires/, 'Edit item', 'Delete item', 'Delete');
  await expect(phone.getButton(/No history/)).toHaveCount(3);
});
