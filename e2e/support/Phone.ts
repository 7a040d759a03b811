import { expect, type Locator, type Page } from '@playwright/test';

import type { Fault } from '../../dev/fakes/FaultyApiClient';
import { getLogin, type LoginName } from './Server';

const SCREENSHOT_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** One browser, running the preview. Use `page.evaluate` and `window.putlog` for the other fakes. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Matches visible text only: screens lower in the stack stay in the page. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** A string must be the whole name; use a pattern for a row with several lines. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  getInput(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  get syncBar(): Locator {
    return this.getButton(/^Outbox:/);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async selectChoice(groupLabel: string, name: string): Promise<void> {
    const group = this.page.getByRole('radiogroup', { name: groupLabel, exact: true });
    await group.getByRole('radio', { name, exact: true }).click();
  }

  /** Opens a picker field and picks the option that starts with `optionLabel`. */
  async pickOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    const sheet = this.page.getByRole('dialog');
    await sheet.waitFor();
    const search = sheet.getByRole('textbox');
    if (await search.isVisible()) await search.fill(optionLabel);
    await sheet.getByText(optionLabel).first().click();
  }

  /** Draws on the open signature pad, without saving. */
  async drawSignature(): Promise<void> {
    const pad = this.page.getByLabel('Signature pad').filter({ visible: true });
    await pad.hover();
    const { x, y } = (await pad.boundingBox())!;
    await this.page.mouse.move(x + 40, y + 90);
    await this.page.mouse.down();
    for (const [dx, dy] of [
      [70, 30],
      [85, 100],
      [120, 50],
      [150, 95],
      [230, 60],
    ]) {
      await this.page.mouse.move(x + dx, y + dy);
    }
    await this.page.mouse.up();
  }

  /** Presses the button that opens the signature sheet, then draws and saves. */
  async addSignature(buttonName: string | RegExp = 'Tap to sign'): Promise<void> {
    await this.pressButton(buttonName);
    await this.drawSignature();
    await this.pressButton('Save signature');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async submitCredentials(loginName: LoginName): Promise<void> {
    const { username, password } = getLogin(loginName);
    await this.getInput('Email or employee number').fill(username);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.pressButton('Sign in');
  }

  /** Signs in and waits for the first pull. */
  async signIn(loginName: LoginName, projectName = 'Eastbank Refinery'): Promise<void> {
    await this.submitCredentials(loginName);
    await this.getText(/^(Choose a project|PUTLOG)$/).waitFor();
    if (await this.getText('Choose a project').isVisible()) await this.getText(projectName).click();
    await expect(this.syncBar).toContainText('Updated', { timeout: 90_000 });
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate((value) => window.putlog.setConnected(value), isConnected);
  }

  async setFault(fault: Fault): Promise<void> {
    await this.page.evaluate((value) => window.putlog.network.setFault(value), fault);
  }

  /** Leaves every later request unanswered. */
  async holdRequests(): Promise<void> {
    await this.page.evaluate(() => {
      XMLHttpRequest.prototype.send = () => undefined;
    });
  }

  /** Opens `putlog://<path>`, such as `hazardDetail/hazard-1`. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate((url) => window.putlog.device.links.emit(url), `putlog://${path}`);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.syncBar.waitFor();
  }

  async waitUntilAllSent(): Promise<void> {
    await expect(this.syncBar).toContainText('All sent');
  }

  /** Lists and maps lay out again after they mount or resize, and signal no completion. */
  async waitForLayout(): Promise<void> {
    await this.page.waitForTimeout(350);
  }

  /** Writes `screenshots/<width>/<name>.png` at each size. */
  async captureScreen(name: string, sizes = SCREENSHOT_SIZES): Promise<void> {
    for (const size of sizes) {
      await this.page.setViewportSize(size);
      await this.waitForLayout();
      await this.page.screenshot({ path: `screenshots/${size.width}/${name}.png` });
    }
  }
}
