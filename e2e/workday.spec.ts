import { expect } from '@playwright/test';

import { createAccount, test } from './support/fixtures';
import type { Phone } from './support/phone';

const getRouteLine = (phone: Phone) =>
  phone.page.getByRole('img', { name: 'Map of the route' }).locator('polyline').first();
const getDistance = (phone: Phone) => phone.getFigure(/^Distance/);

test('acceptance 3: a 500 m walk draws a line and reads 0.5 km', async ({ openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(),
    device: { locationAccess: 'undetermined' },
  });
  await phone.tap('Start day', 'Continue');
  await phone.waitForLocationUpdates();

  await phone.move(6, 500 / 360, { intervalSeconds: 1 });

  await expect(getDistance(phone)).toHaveAccessibleName('Distance: 0.5 km');
  await expect(getRouteLine(phone)).toBeVisible();
});

test('acceptance 4: Finish opens the report with the end time, distance and route', async ({
  phone,
}) => {
  await phone.startRecording();
  await phone.move(30, 10);

  await phone.tap('Finish day', 'Finish');

  await expect(phone.getFigure(/^Finished: 6:3[2-4]\sAM$/)).toBeVisible();
  await expect(getDistance(phone)).toHaveAccessibleName(/^Distance: (17\.9|18) km$/);
  await expect(getRouteLine(phone)).toBeVisible();
});

test('acceptance 5: after a force-quit the day is still active with all points', async ({
  phone,
}) => {
  await phone.updateDevice({ isOnline: false });
  await phone.startRecording();
  await phone.move(1, 10);
  await expect(getDistance(phone)).toHaveAccessibleName(/0\.[56] km/);
  const drawnPoints = await getRouteLine(phone).getAttribute('points');

  await phone.page.reload();

  await expect(phone.getText('Recording route')).toBeVisible();
  await expect(getRouteLine(phone)).toHaveAttribute('points', drawnPoints!);
});

test('resumes recording after a force-quit', async ({ phone }) => {
  await phone.startRecording();
  await phone.page.reload();
  await phone.waitForLocationUpdates();

  await phone.move(10, 10);

  await expect(getDistance(phone)).toHaveAccessibleName(/^Distance: (5\.9|6) km$/);
});

test('takes a typed distance when location is denied', async ({ openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(),
    device: { locationAccess: 'denied' },
  });
  await phone.tap('Start day', 'Start without route', 'Finish day', 'Finish');
  await expect(phone.getText('No route recorded')).toBeVisible();
  await phone.tap('Enter distance');

  await phone.fillFields({ Distance: '120,5' });
  await phone.tap('Save workday');

  await expect(phone.getFigure('Distance (typed): 120.5 km')).toBeVisible();
});

test('finishes a forgotten day at its last point', async ({ phone }) => {
  await phone.startRecording();
  await phone.move(120, 10);
  await phone.advanceClock(25);
  await phone.page.reload();

  await phone.tap(/^At last point/);

  await expect(phone.getFigure(/^Working time: 2 h 0[01]$/)).toBeVisible();
});

test('opens the report after a forgotten day is finished at a chosen time', async ({ phone }) => {
  await phone.startRecording();
  await phone.advanceClock(25);

  await phone.tap('Choose the time', 'Save workday');

  await expect(phone.getFigure(/^Finished: 2:0\d\sPM$/)).toBeVisible();
});

test('corrects the end of a workday', async ({ phone }) => {
  await phone.startRecording();
  await phone.move(150, 10);
  await phone.tap('Finish day', 'Finish', 'Edit workday', /AM –/);

  await phone.setTime('Finished', 7, 3);
  await phone.tap('Save workday');

  await expect(phone.getFigure(/^Working time: 1 h 0[01]$/)).toBeVisible();
});

test('names the workday that a new one overlaps', async ({ phone }) => {
  await phone.getDay('January 12').click();
  await phone.tap(
    'Open daily report',
    'Add workday',
    'Save workday',
    'Edit workday',
    'Add workday',
    'Save workday',
  );

  await expect(phone.getText(/overlaps your workday from 8:00\sAM to 5:00\sPM/)).toBeVisible();
});

test('books money after midnight on the night shift’s date', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount(), time: '2027-01-14T22:00' });
  await phone.startRecording();
  await phone.move(240, 10, { intervalSeconds: 60 });

  await phone.addEntry('earning', '200');

  await expect(phone.getText('Thursday, January 14')).toBeVisible();
  await expect(phone.getFigure('Net this shift: $200.00')).toBeVisible();
});
