import { expect, type Browser, type Locator, type Page } from '@playwright/test';

import { AIRPLANE_MODE_KEY, HARDWARE_ID_KEY } from '@/dev/browser/simulatedDevice';
import { DEV_PASSWORD } from '@/dev/logins';

type Name = string | RegExp;

/** Messages of the browser build that do not come from the app's own code. */
const IGNORED_LOG_PATTERN =
  /Failed to load resource|useNativeDriver|@firebase\/|navigator\.vibrate/;

/** One simulated phone: a browser context with its own storage and device ID. */
export class Phone {
  readonly page: Page;
  readonly loggedErrors: string[] = [];

  private constructor(page: Page) {
    this.page = page;
    page.on('pageerror', (error) => this.loggedErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !IGNORED_LOG_PATTERN.test(message.text()))
        this.loggedErrors.push(message.text());
    });
  }

  static async open(browser: Browser, hardwareId: string) {
    const page = await (await browser.newContext()).newPage();
    await page.addInitScript(
      ([key, value]) => localStorage.setItem(key, value),
      [HARDWARE_ID_KEY, hardwareId],
    );
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 28, bottom: 16 } });
    const phone = new Phone(page);
    await page.goto('/');
    return phone;
  }

  /** The topmost open sheet or dialog. */
  get overlay() {
    return this.page.getByRole('dialog').or(this.page.getByRole('alertdialog')).last();
  }

  getText(text: Name) {
    return filterShown(this.page.getByText(text, { exact: true }));
  }

  /** Figures have labels such as `Total: 103.50 SAR`. */
  getLabelled(label: Name) {
    return filterShown(this.page.getByLabel(label, { exact: true }));
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Of several buttons with one name, it taps the last, which is the one in the topmost overlay. */
  async tapButton(name: Name) {
    await this.getButton(name).last().click();
  }

  async chooseOption(name: Name) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async searchFor(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async submitSignIn(email: string, password = DEV_PASSWORD) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.tapButton('Sign in');
  }

  /** Signs in, and waits for the tabs and the first pull. */
  async signIn(email: string, password = DEV_PASSWORD) {
    await this.submitSignIn(email, password);
    await expect(this.page.getByRole('tablist')).toBeVisible();
    await this.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('/replica/manifest')),
    );
  }

  async setAirplaneMode(isOn: boolean) {
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [AIRPLANE_MODE_KEY, String(isOn)],
    );
  }

  async restartApp() {
    await this.page.reload();
  }
}

/** Screens below the current one stay mounted, but are hidden from assistive technology. */
function filterShown(locator: Locator) {
  return locator.and(locator.page().locator(':visible:not([aria-hidden="true"] *)'));
}
