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
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async openTab(routeName: string): Promise<void> {
    await this.page.getByTestId(`tab-${routeName}`).click();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.context().setOffline(!isConnected);
  }

  /** Signs in with the role's demo account, and opens the offshore demo project. */
  async openDemoProject(role: Role): Promise<void> {
    const email = `${role}@example.com`;
    await this.typeText(this.t('signIn.email'), email);
    const code = await readSignInCode(this.options.serverOutputFile, email, () =>
      this.pressButton(this.t('signIn.continue')),
    );
    const firstSync = this.page.waitForResponse(/\/reports$/);
    await this.typeText(this.t('signIn.code'), code);
    await this.pressButton(/Offshore/);
    await firstSync;
  }

  async saveScreenshot(screenName: string): Promise<void> {
    const animationDurationMs = 400;
    await this.page.waitForTimeout(animationDurationMs);
    await this.page.screenshot({ path: this.options.getScreenshotPath(screenName) });
  }
}

/** Visits some screens, starting at sign-in, and saves a screenshot of each. */
export type Scenario = (preview: PreviewPage) => Promise<void>;
