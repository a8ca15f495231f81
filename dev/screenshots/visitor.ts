/** One person using the preview in a phone-sized window. */
import { resolve } from 'node:path';
import type { Account } from '@stoopside/contract';
import type { Browser, Locator, Page } from 'playwright-core';
import { MAPLE_COURT_POSITION } from '../server/sample/position';
import type { TestUser } from '../testing';

export interface Stage {
  browser: Browser;
  url: string;
  outputDir: string;
  /** A small phone with text at one and a half times its size. */
  isCramped: boolean;
}

type Name = string | RegExp;

/** Long enough for a sheet to finish rising. */
const SETTLE_MS = 600;

/** A browser has no system font size, so this enlarges each piece of text as a phone would. */
function enlargeText(): void {
  for (const text of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
    if (text.dataset.enlarged || text.closest('[aria-hidden=true], [data-testid]')) continue;
    const scale = text.closest('[role=tablist]') ? 1.2 : 1.5;
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    text.dataset.enlarged = 'true';
  }
}

/** A time zone in which it is now early afternoon, so that the sample hangs fall at likely hours. */
function afternoonZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 14;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export class Visitor {
  private constructor(
    readonly page: Page,
    private readonly stage: Stage,
  ) {}

  static async arrive(
    stage: Stage,
    user: TestUser | null,
    { hasLocation = true } = {},
  ): Promise<Visitor> {
    const signIn = user && [
      { name: 'stoopside.token', value: user.token },
      { name: 'stoopside.account', value: JSON.stringify(await user.get<Account>('/me')) },
    ];
    const page = await stage.browser.newPage({
      viewport: stage.isCramped ? { width: 360, height: 720 } : { width: 390, height: 844 },
      deviceScaleFactor: 2,
      timezoneId: afternoonZone(),
      geolocation: {
        latitude: MAPLE_COURT_POSITION.lat,
        longitude: MAPLE_COURT_POSITION.lng,
        accuracy: 10,
      },
      permissions: hasLocation ? ['geolocation'] : undefined,
      storageState: { cookies: [], origins: [{ origin: stage.url, localStorage: signIn ?? [] }] },
    });
    page.setDefaultTimeout(15_000);
    page.on('pageerror', (error) => console.error(error));

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 36, bottom: 20 } });
    await page.goto(stage.url);
    await page.addStyleTag({
      content: '* { font-family: Roboto, "Noto Color Emoji", sans-serif !important }',
    });
    return new Visitor(page, stage);
  }

  control(name: Name): Locator {
    const { page } = this;
    const roles = (['radio', 'checkbox', 'switch'] as const).map((role) =>
      page.getByRole(role, { name }),
    );
    return roles.reduce((any, role) => any.or(role), page.getByRole('button', { name })).last();
  }

  /** Taps each control in turn. */
  async tap(...names: Name[]): Promise<void> {
    for (const name of names) await this.control(name).click();
  }

  async openTab(name: string): Promise<void> {
    while (await this.control(/^Back$/).isVisible()) await this.tap(/^Back$/);
    await this.page.getByRole('tab', { name }).click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async scrollTo(name: Name): Promise<void> {
    await this.control(name).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async picture(name: string): Promise<void> {
    await this.page.waitForTimeout(SETTLE_MS);
    if (this.stage.isCramped) {
      await this.page.evaluate(enlargeText);
      await this.page.waitForTimeout(SETTLE_MS);
    }
    await this.page.screenshot({ path: resolve(this.stage.outputDir, `${name}.png`) });
  }
}
