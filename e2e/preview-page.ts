import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_CODE } from '../dev/test-login';
import { API_URL, SCAN_TIME } from './settings';

/** Operates the app and the preview's controls. Each instance has an account of its own. */
export class PreviewPage {
  private readonly email = `${crypto.randomUUID()}@example.com`;

  constructor(private readonly page: Page) {}

  async openApp() {
    await this.page.goto(`/?api=${API_URL}`);
    await expect(this.getButton('Send code')).toBeVisible();
    await this.setPhoneTime(SCAN_TIME);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted but hidden. */
  getText(text: string) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getVerdictCard() {
    return this.page.getByRole('region').filter({ hasText: /YES|NO/ });
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async signIn() {
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(this.email);
    await this.getButton('Send code').click();
    await this.page.getByRole('textbox', { name: 'Sign-in code' }).fill(TEST_CODE);
    await expect(this.getButton(/of 3 left/)).toBeVisible();
  }

  async takePhoto(sampleName: string) {
    await this.pressControl(sampleName);
    await this.setPhoneTime(SCAN_TIME);
    await this.getButton('Scan sign').click();
  }

  /** Scans the two-hour sign and returns to the camera. */
  async completeScan() {
    await this.takePhoto('Two-hour limit');
    await this.getButton('Done').click();
  }

  async setPhoneTime(timestamp: string) {
    await this.page.evaluate(`preview.device.setNow('${timestamp}')`);
  }

  async pressControl(name: string) {
    await this.operateControls((controls) => controls.getByRole('button', { name }).click());
  }

  async selectControlOption(label: string, option: string) {
    await this.operateControls((controls) => controls.getByLabel(label).selectOption(option));
  }

  async setAirplaneMode(isOn: boolean) {
    await this.operateControls((controls) => controls.getByLabel('Airplane mode').setChecked(isOn));
  }

  private async operateControls(action: (controls: Locator) => Promise<unknown>) {
    await this.getButton('Controls').click();
    await action(this.page.getByRole('region', { name: 'Preview controls' }));
    await this.getButton('Controls').click();
  }
}
