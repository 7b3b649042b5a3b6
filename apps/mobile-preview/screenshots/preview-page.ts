import type { Role } from '@field-reporting/domain/permissions';
import { readSignInCode } from '@field-reporting/server/dev/read-sign-in-code';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

interface PreviewPageOptions {
  serverOutputFile: string;
  getScreenshotPath: (screenName: string) => string;
}

/** Drives the app in the preview as a user would, in either language. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly options: PreviewPageOptions,
  ) {}

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).first().click();
  }

  async chooseOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).first().click();
  }

  async typeText(label: string, text: string): Promise<void> {
    const input = this.page.getByLabel(label, { exact: true }).last();
    // The click waits for a closing modal, which would otherwise take the focus back.
    await input.click();
    await input.fill(text);
  }

  /** A closing modal takes the focus back, which cancels a press on the screen below it. */
  async waitForModalToClose(): Promise<void> {
    await this.page.locator('[aria-modal]').waitFor({ state: 'detached' });
  }

  async scrollContent(distancePx: number): Promise<void> {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distancePx);
  }

  async openTab(routeName: string): Promise<void> {
    await this.page.getByTestId(`tab-${routeName}`).click();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.context().setOffline(!isConnected);
  }

  async signIn(email: string, beforeCode?: () => Promise<void>): Promise<void> {
    await this.typeText(this.t('signIn.email'), email);
    const code = await readSignInCode(this.options.serverOutputFile, email, () =>
      this.pressButton(this.t('signIn.continue')),
    );
    await beforeCode?.();
    await this.typeText(this.t('signIn.code'), code);
  }

  /** Signs in with the role's demo account, opens the offshore demo project and waits for its first sync. */
  async openDemoProject(role: Role): Promise<void> {
    await this.signIn(`${role}@example.com`);
    await this.pressButton(/Offshore/);
    await this.page.getByText(this.t('home.lastUpdated', { time: '' })).waitFor();
  }

  /** Starts and ends on Home. */
  async submitNearMiss(description: string): Promise<void> {
    const { t } = this;
    await this.pressButton(t('home.reportEvent'));
    await this.chooseOption(t('labels.eventType.near_miss'));
    await this.pressButton(t('labels.field.location'));
    await this.chooseOption('T1');
    await this.waitForModalToClose();
    await this.chooseOption(new RegExp(t('labels.eventSeverity.2')));
    await this.typeText(t('labels.field.description'), description);
    await this.chooseOption(t('labels.no'));
    await this.pressButton(t('forms.submit'));
    await this.pressButton(t('common.done'));
  }

  async saveScreenshot(screenName: string): Promise<void> {
    const animationDurationMs = 400;
    await this.page.waitForTimeout(animationDurationMs);
    await this.page.screenshot({ path: this.options.getScreenshotPath(screenName) });
  }
}

/** Visits some screens, starting at sign-in, and saves a screenshot of each. */
export type Scenario = (preview: PreviewPage) => Promise<void>;
