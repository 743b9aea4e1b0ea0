import type { Entitlement } from '@drawline/core/plans';
import type { Page } from '@playwright/test';
import {
  type AutomationApi,
  DEV_STATE_STORAGE_KEY,
} from '../../apps/mobile/dev/automation/automation-api';
import type { DevState } from '../../apps/mobile/dev/dev-state';
import type { RecordSet } from '../../apps/mobile/dev/sample-data/record-set';
import { DEFAULT_NOW } from '../../apps/mobile/test/support/record-builders';

export interface LaunchOptions {
  route?: string;
  now?: string;
  plan?: Entitlement['plan'];
  records?: RecordSet[];
  /** Set to false to start as a fresh install. */
  isOnboarded?: boolean;
  devState?: Partial<DevState>;
}

/** Drives one instance of the dev entry, and collects console errors and external requests. */
export class AppDriver {
  readonly errors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      // Chromium itself requests the favicon again on navigation, which fails in offline tests.
      if (message.location().url.endsWith('/favicon.ico')) return;
      if (message.type() === 'error') this.errors.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1')
        this.errors.push(`External request: ${request.url()}`);
    });
  }

  async launchApp({
    route,
    now = DEFAULT_NOW,
    plan,
    records = [],
    isOnboarded = true,
    devState,
  }: LaunchOptions = {}) {
    const state = {
      showsPanelButton: false,
      notificationPermission: isOnboarded ? 'granted' : 'requestable',
      clockOffsetMs: Date.parse(now) - Date.now(),
      ...devState,
    };
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [DEV_STATE_STORAGE_KEY, JSON.stringify({ state, version: 0 })],
    );
    await this.loadUrl('/');
    await this.callApi('saveRecordSets', records);
    await this.setTime(now);
    if (plan) await this.callApi('grantPlan', plan);
    if (isOnboarded) {
      await this.callApi('updateSettings', {
        disclaimerAcceptedAt: Date.parse(now),
        onboardingCompleted: true,
      });
      await this.page.getByRole('tab', { name: 'Home' }).waitFor();
    }
    if (route) await this.callApi('openRoute', route);
  }

  /** Restarts the app at `url`, keeping its stored data. */
  async loadUrl(url: string) {
    await this.page.goto(url);
    await this.page.waitForFunction(() => globalThis.drawlineAutomation !== undefined);
  }

  callApi<Method extends keyof AutomationApi>(
    method: Method,
    ...args: Parameters<AutomationApi[Method]>
  ): Promise<Awaited<ReturnType<AutomationApi[Method]>>> {
    // One JSON string crosses to the page much faster than a large object graph.
    return this.page.evaluate(
      ([name, json]) => globalThis.drawlineAutomation[name](...JSON.parse(json)),
      [method, JSON.stringify(args)],
    );
  }

  setTime(isoTime: string) {
    return this.callApi('setClockTime', Date.parse(isoTime));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted behind the current one. */
  getText(text: string | RegExp, options?: { exact: boolean }) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  selectOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Sets a `TimeField` in a 24-hour locale. `time` is `HH:mm` with a multiple of five minutes. */
  async selectTime(label: string, time: string) {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.selectOption(time.slice(0, 2));
    await this.selectOption(time.slice(2));
    await this.pressButton('Done');
  }

  /** Sets a `DateField`, after paging by `monthOffset` months from the month that it opens on. */
  async selectDate(label: string, dayOfMonth: number, monthOffset = 0) {
    await this.pressButton(new RegExp(`^${label}:`));
    const sheet = this.page.getByRole('dialog', { name: label, exact: true });
    for (let step = 0; step < Math.abs(monthOffset); step++) {
      await sheet
        .getByRole('button', { name: monthOffset < 0 ? 'Previous month' : 'Next month' })
        .click();
    }
    await sheet.getByText(String(dayOfMonth), { exact: true }).click();
  }
}
