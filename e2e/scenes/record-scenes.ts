import { expect } from '@playwright/test';

import { createAccount } from '../support/fixtures';
import { generateDemoHistory, type Scene } from './scene';

export const recordScenes: Record<string, Scene> = {
  async money({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory(426)) });
    await phone.openTab('Money');
    await capture(phone, 'month');
    await phone.tap(/^Fuel −/);
    await capture(phone, 'filtered');
    await phone.tap('Show all categories', 'Add earning or expense');
    await phone.fillFields({ Amount: '118.40' });
    await capture(phone, 'entry-form');
    await phone.fillFields({ Amount: '1.250' });
    await phone.choose('Earning');
    await phone.page
      .getByRole('radiogroup', { name: 'Category' })
      .getByRole('radio', { name: 'Other' })
      .click();
    await phone.tap('Save earning');
    await capture(phone, 'entry-form-error');
    await phone.tap('Close');
    await capture(phone, 'discard-dialog');
    await phone.tap('Discard');
    await phone
      .getButton(/^Transport .*Transfer/)
      .first()
      .click();
    await capture(phone, 'entry-form-linked');
    await phone.tap('Close', 'Statistics');
    await capture(phone, 'statistics-month');
    await phone.tap('Wednesday, January 13');
    await capture(phone, 'statistics-bar');
    await phone.choose('Yearly');
    await phone.tap('Previous year');
    await capture(phone, 'statistics-year');
    await phone.getHeading('Expenses by category').evaluate((element) => element.scrollIntoView());
    await capture(phone, 'statistics-year-scrolled');
    await phone.tap('Back to this year', 'Next year');
    await expect(phone.getText('No records this period.')).toBeVisible();
    await capture(phone, 'statistics-empty');
  },

  async cargo({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await phone.openTab('Cargo');
    await capture(phone, 'log');
    await phone.choose(/^Unpaid/);
    await phone.fillFields({ 'Search place, client or cargo': 'cement' });
    await expect(phone.getText('No matching trips')).toBeVisible();
    await capture(phone, 'no-match');
    await phone.tap('Clear', 'Add trip');
    await capture(phone, 'form');
    await phone.setDate('Unloading date', '01/13/2027');
    await phone.tap('Save trip');
    await capture(phone, 'form-errors');
    await phone.tap('Close', 'Discard');
    await phone
      .getButton(/Unpaid/)
      .first()
      .click();
    await phone.getButton('Delete trip').scrollIntoViewIfNeeded();
    await capture(phone, 'form-scrolled');
    await phone.tap('Delete trip');
    await capture(phone, 'delete-dialog');
  },

  async maintenance({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory(200)) });
    await phone.openTab('Maintenance');
    await capture(phone, 'list');
    await phone.tap('Update');
    await capture(phone, 'odometer-form');
    await phone.fillFields({ 'Current odometer': '1,423,500' });
    await phone.tap('Save reading');
    await expect(phone.getHeading(/right\?$/)).toBeVisible();
    await capture(phone, 'odometer-query');
    await phone.tap('Correct it', 'Close', 'Discard', /^Engine oil/);
    await capture(phone, 'item');
    await phone.tap('Add record');
    await capture(phone, 'record-form');
    await phone.tap('Close', 'Edit item');
    await capture(phone, 'item-form');
    await phone.tap('Close', 'Back', /^Brake pads/);
    await capture(phone, 'item-without-history');
  },

  async export({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount(generateDemoHistory()) });
    await phone.openTab('Money');
    await phone.tap('Export records');
    await capture(phone, 'screen');
    await phone.shareFile('Export PDF');
    await expect(phone.getText('Backed up')).toBeVisible();
    await phone.updateDevice({ isOnline: false });
    await phone.choose('Last month');
    await phone.shareFile('Export PDF');
    await capture(phone, 'saved-offline');
    await phone.updateDevice({ storage: 'full' });
    await phone.tap('Export PDF');
    await expect(phone.getText('The export did not finish')).toBeVisible();
    await capture(phone, 'failed');
    await phone.setDate('From', '01/01/2025');
    await capture(phone, 'range-too-long');
  },

  async empty({ openPhone, capture }) {
    const phone = await openPhone({ account: await createAccount() });
    for (const tab of ['Cargo', 'Maintenance', 'Money']) {
      await phone.openTab(tab);
      await capture(phone, tab.toLowerCase());
    }
    await phone.tap('Export records');
    await capture(phone, 'export');
  },
};
