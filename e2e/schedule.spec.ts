import { expect } from '@playwright/test';

import { createAccount, createCredentials, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function saveCycleFromFirst(phone: Phone) {
  await phone.openTab('Calendar');
  await phone.tap('Cycle');
  await phone.setDate('Starts on', '01/01/2027');
  await phone.tap('Day', 'Night', 'Off', 'Save cycle');
}

async function setDay(phone: Phone, date: string, type: string) {
  await phone.getDay(date).click();
  await phone.chooseInSheet(type);
}

const expectShift = (phone: Phone, date: string, text: string) =>
  expect(phone.getDay(date)).toHaveAccessibleName(new RegExp(`, ${text}$`));

test('acceptance 1: a cycle fills the calendar', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.submitCredentials('Create account', createCredentials());

  await saveCycleFromFirst(phone);

  await expectShift(phone, 'January 1', 'Day shift');
  await expectShift(phone, 'January 2', 'Night shift');
  await expectShift(phone, 'January 3', 'Day off');
  await expectShift(phone, 'January 4', 'Day shift');
});

test('acceptance 2: a manual day survives saving the cycle again', async ({ phone }) => {
  await saveCycleFromFirst(phone);
  await setDay(phone, 'January 4', 'All day');

  await phone.tap('Cycle', 'Save cycle');

  await expectShift(phone, 'January 4', 'All-day shift, set by you');
});

test('"Use cycle" returns a manual day to the cycle', async ({ phone }) => {
  await saveCycleFromFirst(phone);
  await setDay(phone, 'January 4', 'All day');

  await phone.getDay('January 4').click();
  await phone.tap('Use cycle');

  await expectShift(phone, 'January 4', 'Day shift');
});

test('fill mode sets ten days in eleven taps', async ({ phone }) => {
  await phone.openTab('Calendar');

  await phone.choose('Night');
  for (let day = 1; day <= 10; day += 1) await phone.getDay(`January ${day}`).click();

  await expect(phone.getText(/^10 night$/)).toBeVisible();
});

test('Undo in fill mode restores the previous manual type', async ({ phone }) => {
  await phone.openTab('Calendar');
  await setDay(phone, 'January 4', 'Off');
  await phone.choose('Night');
  await phone.getDay('January 4').click();

  await phone.tap('Undo');

  await expectShift(phone, 'January 4', 'Day off, set by you');
});

test('the chip on Home sets today’s shift everywhere', async ({ phone }) => {
  await phone.tap('Set shift');
  await phone.chooseInSheet('Night');

  await phone.openTab('Calendar');

  await expectShift(phone, 'January 14', 'today, Night shift, set by you');
});

test('a swipe changes the month', async ({ phone }) => {
  await phone.openTab('Calendar');

  const { x, y } = (await phone.getDay('January 15').boundingBox())!;
  await phone.page.mouse.move(x + 20, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x - 200, y + 20, { steps: 10 });
  await phone.page.mouse.up();

  await expect(phone.getHeading('February 2027')).toBeVisible();
});

test('refuses a 29th day in the pattern', async ({ phone }) => {
  await phone.openTab('Calendar');
  await phone.tap('Cycle', '4 on, 4 off', ...Array<string>(21).fill('Night'));

  await expect(phone.getText('A pattern holds at most 28 days.')).toBeVisible();
});

test('Home rolls over at midnight', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount(), time: '2027-01-14T23:59:50' });
  await expect(phone.getText('Friday, January 15')).toBeVisible();
});
