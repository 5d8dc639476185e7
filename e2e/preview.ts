import type { Page } from '@playwright/test';

import type { FakeDevice } from '../dev/fakes/fakeDevice';
import type { DataSetName } from '../dev/preview/seedPreview';

export interface PreviewOptions {
  /** Omit for a first launch. */
  data?: DataSetName;
  /** Runs in the page, after seeding and before launch, so it cannot use outer variables. */
  beforeLaunch?: (device: FakeDevice) => Promise<void> | void;
}

// Shifts Date and nothing else. Playwright's clock would also replace timers and animation frames.
function shiftDate(startTime: number) {
  const offset = startTime - Date.now();
  const NativeDate = Date;
  globalThis.Date = class extends NativeDate {
    constructor(...args) {
      super(...(args.length > 0 ? args : [NativeDate.now() + offset]));
    }
    static now() {
      return NativeDate.now() + offset;
    }
  };
}

/** Opens the preview on Saturday 9 January 2027, at noon. */
export async function openPreview(page: Page, { data, beforeLaunch }: PreviewOptions = {}) {
  await page.addInitScript(shiftDate, Date.parse('2027-01-09T12:00Z'));
  if (beforeLaunch) await page.addInitScript(`window.beforePreviewLaunch = ${beforeLaunch}`);
  await page.goto(data ? `/?data=${data}` : '/');
  await page.waitForFunction(() => window.previewDevice?.system.isSplashScreenVisible === false);
}

/** A string must be the whole name. Use a pattern for a row, whose name is all of its text. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function pressRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function enterText(page: Page, label: string | RegExp, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDate(page: Page, fieldLabel: string, date: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await enterText(page, 'Date as YYYY-MM-DD', date);
  await pressButton(page, 'Done');
}

/** Opens Inspection Detail as a tap on its notification does. */
export async function tapReminder(page: Page, inspectionId: string) {
  await page.evaluate((id) => window.previewDevice.reminderScheduler.tapReminder(id), inspectionId);
}
