import { expect } from '@playwright/test';

import { createAccount } from '../support/fixtures';
import { generateDemoHistory, type Scene } from './scene';

export const accountScenes: Record<string, Scene> = {
  async settings({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await phone.tap('Settings');
    await capture(phone, 'screen');
    await phone.tap(/^All changes synced/);
    await capture(phone, 'sync-sheet');
    await phone.closeSheet();
    await phone.tap(/^Box truck/);
    await capture(phone, 'vehicle-form');
    await phone.tap('Close', /^Daily goal/);
    await capture(phone, 'goal-form');
    await phone.tap('Close', /^Currency/);
    await capture(phone, 'currency');
    await phone.fillFields({ 'Search currencies': 'won' });
    await phone.choose(/^South Korean/);
    await capture(phone, 'currency-dialog');
    await phone.tap('Cancel', 'Back', /^Distance/);
    await capture(phone, 'distance-sheet');
    await phone.updateDevice({ isOnline: false });
    await phone.chooseInSheet('Miles');
    await capture(phone, 'offline');
    await phone.tap('Sign out');
    await expect(phone.getText('has not synced yet')).toBeVisible();
    await capture(phone, 'sign-out-dialog');
    await phone.tap('Cancel', 'Delete account');
    await capture(phone, 'delete-dialog');
    await phone.tap('Delete everything');
    await expect(phone.getHeading('Could not delete your account')).toBeVisible();
    await capture(phone, 'delete-failed');
    await phone.updateDevice({ isOnline: true });
    await phone.tap('Retry');
    await expect(phone.getText('have been deleted')).toBeVisible();
    await capture(phone, 'deleted');
  },

  async sync({ openPhone, capture }) {
    const history = generateDemoHistory();
    const account = await createAccount({ ...history, route_point: [] });
    const phone = await openPhone({ account, device: { isOnline: false } });
    await expect(phone.getText('Restoring is paused')).toBeVisible();
    await capture(phone, 'restore-paused');
    await phone.updateDevice({ isOnline: true });
    await phone.tap(/^Yesterday/);
    await expect(phone.getText('The route has not arrived yet')).toBeVisible();
    await capture(phone, 'route-pending');

    const recordingPhone = await openPhone({ account });
    await Promise.all([recordingPhone.waitForPush(), recordingPhone.startRecording()]);
    await phone.tap('Back');
    await phone.updateDevice({});
    await expect(phone.getText('Recording on another phone')).toBeVisible();
    await capture(phone, 'recording-elsewhere');

    // The forms accept only what the server does, so the refusal is injected.
    await phone.page.route('**/sync/push', (route) => {
      const [{ table, recordId }] = route.request().postDataJSON().records;
      return route.fulfill({
        json: { rejectedRecords: [{ table, recordId, reason: 'data.memo: string_too_long' }] },
      });
    });
    await phone.addEntry('expense', '12');
    await phone.tap('Settings');
    await expect(phone.getText('1 record could not sync')).toBeVisible();
    await capture(phone, 'rejected-record');
    await account.api.POST('/auth/logout');
    await phone.updateDevice({});
    await expect(phone.getText('Sign in again')).toBeVisible();
    await capture(phone, 'session-expired');
  },

  async storage({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await phone.updateDevice({ storage: 'stalled' });
    await phone.openTab('Calendar');
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await capture(phone, 'calendar-loading');
    await phone.updateDevice({ storage: 'unreadable' });
    for (const tab of ['Calendar', 'Cargo', 'Maintenance']) {
      await phone.openTab(tab);
      await expect(phone.getHeading('Could not open your records')).toBeVisible();
      await capture(phone, `${tab.toLowerCase()}-error`);
    }
    await phone.updateDevice({ storage: 'full' });
    await phone.openTab('Home');
    await phone.addEntry('expense', '118.40');
    await expect(phone.getText('Could not save')).toBeVisible();
    await capture(phone, 'save-failed');
    await phone.tap('Close', 'Discard', 'Start day');
    await expect(phone.getText('Could not save')).toBeVisible();
    await capture(phone, 'start-failed');
  },
};
