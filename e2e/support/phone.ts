import { readFile } from 'node:fs/promises';

import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/preview-controls';
import type { DeviceState } from '../../dev/stand-ins/simulated-device';

type Name = string | RegExp;

/** The preview in one browser context, driven as a driver would. Elements are found by role and label. */
export class Phone {
  constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Finds a labelled figure, such as "Net: $180.00". */
  getFigure(name: Name): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Finds a calendar cell by its date, such as "January 4". */
  getDay(date: string): Locator {
    return this.getButton(new RegExp(`, ${date},`));
  }

  async tap(...names: Name[]) {
    for (const name of names) await this.getButton(name).click();
  }

  choose(name: Name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Picks a radio button of the open sheet, and waits until the sheet has closed. */
  async chooseInSheet(name: Name) {
    await this.page.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async closeSheet() {
    await this.page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  async fillFields(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.getField(name).fill(value);
  }

  /** Types `text`, in the locale's numeric format, into the date picker of the field `label`. */
  async setDate(label: string, text: string) {
    await this.tap(new RegExp(`^${label}: `), 'Type instead');
    await this.page.getByRole('dialog').getByRole('textbox').fill(text);
    await this.tap('Done');
  }

  /** Types a time into the picker of the field `label`. `period` applies to a 12-hour clock. */
  async setTime(label: string, hour: number, minute: number, period?: 'AM' | 'PM') {
    await this.tap(new RegExp(`^${label} time: `), 'Type instead');
    const inputs = this.page.getByRole('dialog').getByRole('textbox');
    for (const [index, value] of [hour, minute].entries()) {
      // The input drops its leading zero on focus, which would cancel the selection of `fill`.
      await inputs.nth(index).focus();
      await inputs.nth(index).fill(String(value));
    }
    if (period) await this.tap(period);
    await this.tap('Done');
  }

  async submitCredentials(
    mode: 'Sign in' | 'Create account',
    { email, password }: { email: string; password: string },
  ) {
    await this.choose(mode);
    await this.fillFields({ 'E-mail': email, Password: password });
    await this.tap(mode);
  }

  async waitUntilRestored() {
    await this.openTab('Money');
    await expect(this.getText('All changes synced')).toBeVisible({ timeout: 120_000 });
    await this.openTab('Home');
  }

  waitForPush() {
    return this.page.waitForResponse('**/sync/push');
  }

  async addEntry(kind: 'earning' | 'expense', amount: string, date?: string) {
    await this.tap(`Add ${kind}`);
    await this.fillFields({ Amount: amount });
    if (date) await this.setDate('Date', date);
    await this.tap(`Save ${kind}`);
  }

  /** Starts a workday and waits until the phone delivers locations. */
  async startRecording() {
    await this.tap(/^Start (day|again)$/);
    await this.waitForLocationUpdates();
  }

  waitForLocationUpdates() {
    return this.page.waitForFunction(
      () => window.previewControls.device.getState().isUpdatingLocation,
    );
  }

  move(
    minutes: number,
    speedMps: number,
    options: Partial<Parameters<PreviewControls['fastForward']>[0]> = {},
  ) {
    const leg = { durationSeconds: minutes * 60, speedMps, intervalSeconds: 5, ...options };
    return this.page.evaluate((driveLeg) => window.previewControls.fastForward(driveLeg), leg);
  }

  updateDevice(changes: Partial<DeviceState>) {
    return this.page.evaluate((state) => window.previewControls.updateDevice(state), changes);
  }

  advanceClock(hours: number) {
    return this.page.evaluate(
      (durationMs) => window.previewControls.advanceClock(durationMs),
      hours * 3_600_000,
    );
  }

  /** Taps the button and returns the file that reaches the share sheet. */
  async shareFile(buttonName: Name): Promise<{ fileName: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.tap(buttonName),
    ]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
