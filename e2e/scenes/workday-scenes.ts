import { expect } from '@playwright/test';

import { createAccount, createCredentials } from '../support/fixtures';
import { generateDemoHistory, type Scene } from './scene';

export const workdayScenes: Record<string, Scene> = {
  async 'sign-in'({ openPhone, capture }) {
    const phone = await openPhone();
    await expect(phone.getHeading('Roadtally')).toBeVisible();
    await capture(phone, 'empty');
    await phone.submitCredentials('Sign in', createCredentials());
    await expect(phone.getText('don’t match')).toBeVisible();
    await capture(phone, 'wrong-password');
    await phone.updateDevice({ isOnline: false });
    await phone.submitCredentials('Create account', createCredentials());
    await expect(phone.getText('Cannot reach the server')).toBeVisible();
    await capture(phone, 'offline');
  },

  async workday({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await capture(phone, 'home');
    await phone.startRecording();
    await capture(phone, 'waiting-for-gps');
    await phone.move(90, 16);
    await phone.move(38, 0);
    await phone.move(110, 18);
    await phone.addEntry('earning', '640');
    await phone.addEntry('expense', '142.30');
    await capture(phone, 'recording');
    await phone.move(12, 20, { hasSignal: false });
    await expect(phone.getText('No GPS signal')).toBeVisible();
    await capture(phone, 'signal-lost');
    await phone.updateDevice({ storage: 'full' });
    await phone.move(5, 15);
    await capture(phone, 'write-failed');
    await phone.updateDevice({ storage: 'ok' });
    await phone.move(40, 15);
    await phone.tap('Finish day');
    await capture(phone, 'finish-dialog');
    await phone.tap('Finish');
    await expect(phone.getText('GPS missed part')).toBeVisible();
    await capture(phone, 'report-with-gap');
    await phone.tap('Edit workday');
    await capture(phone, 'report-edit-sheet');
    await phone.tap(/AM –/);
    await capture(phone, 'form');
    await phone.tap(/^Finished time/);
    await capture(phone, 'time-picker');
    await phone.tap('Cancel', /^Finished date/);
    await capture(phone, 'date-picker');
    await phone.tap('Type instead');
    await capture(phone, 'date-picker-typing');
    await phone.tap('Done', 'Delete workday');
    await capture(phone, 'delete-dialog');
    await phone.tap('Cancel', 'Close', 'Back');
    await capture(phone, 'home-after-finish');
    await phone.tap(/^Yesterday/);
    await expect(phone.page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
    await capture(phone, 'report');
    await phone.getText(/^Net$/).scrollIntoViewIfNeeded();
    await capture(phone, 'report-scrolled');
  },

  async location({ openPhone, capture }) {
    const device = { locationAccess: 'undetermined', promptResult: 'denied' } as const;
    const phone = await openPhone({ account: await createAccount(), device });
    await capture(phone, 'home-empty');
    await phone.tap('Start day');
    await expect(phone.getHeading('Record your route?')).toBeVisible();
    await capture(phone, 'explanation');
    await phone.tap('Continue');
    await expect(phone.getHeading('Location is not allowed')).toBeVisible();
    await capture(phone, 'denied-dialog');
    await phone.tap('Start without route');
    await expect(phone.getText('Route off')).toBeVisible();
    await capture(phone, 'route-off');
    await phone.updateDevice({ locationAccess: 'approximate' });
    await capture(phone, 'approximate');
    await phone.updateDevice({ locationAccess: 'servicesOff' });
    await capture(phone, 'services-off');
    await phone.tap('Open daily report');
    await capture(phone, 'report-active-without-route');
    await phone.tap('Back');
    await phone.updateDevice({ locationAccess: 'granted' });
    await phone.waitForLocationUpdates();
    await phone.move(60, 15);
    await phone.move(45, 0);
    await phone.advanceClock(25);
    await expect(phone.getHeading('Did you forget to finish?')).toBeVisible();
    await capture(phone, 'forgotten-finish');
    await phone.tap(/^When parked/, 'Back');
    await phone.getDay('January 12').click();
    await phone.tap('Open daily report');
    await expect(phone.getText('No workday recorded')).toBeVisible();
    await capture(phone, 'report-empty');
  },

  async calendar({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await phone.tap(/^Shift: /);
    await capture(phone, 'shift-chip-sheet');
    await phone.closeSheet();
    await phone.openTab('Calendar');
    await capture(phone, 'month');
    await phone.getDay('January 10').click();
    await capture(phone, 'day-sheet');
    await phone.closeSheet();
    await phone.tap('Next month');
    await phone.choose('Night');
    await phone.getDay('February 2').click();
    await phone.getDay('February 3').click();
    await capture(phone, 'fill-mode');
    await phone.tap('Done', 'Cycle', 'Day 4: Night');
    await capture(phone, 'cycle-editor');
    await phone.tap('End this cycle');
    await capture(phone, 'end-cycle');

    const newPhone = await openPhone({ account: await createAccount() });
    await newPhone.openTab('Calendar');
    await capture(newPhone, 'empty');
    await newPhone.tap('Set up a cycle', 'Save cycle');
    await capture(newPhone, 'cycle-editor-empty');
  },
};
