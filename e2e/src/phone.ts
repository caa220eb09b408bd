/** A phone-sized browser with the web app in it, driven as a person would. */
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Locator,
  Page,
} from 'playwright-core';
import { accessibilityFaults } from './accessibility';
import { contactSheet } from './contact-sheet';
import { SIZES } from './sizes';

export interface PhoneOptions {
  /** Signs in through the form. Without it the phone stops at Sign in. */
  as?: { email: string; password: string };
  size?: keyof typeof SIZES;
  scheme?: 'light' | 'dark';
  /** The device's zone, which is not the shop's. */
  timezone?: string;
  /** What `navigator.share` does; `missing` is a browser without it. */
  share?: ShareMode;
  /** Anything else, such as `permissions`, `locale` or `serviceWorkers`. */
  context?: BrowserContextOptions;
}

type ShareMode = 'shared' | 'dismissed' | 'missing';
type Role = Parameters<Page['getByRole']>[0];
type Words = string | RegExp;

const WAIT_MS = Number(process.env.E2E_WAIT_MS ?? 20_000);
const TAPPABLE: Role[] = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
  'option',
  'menuitem',
];
/** Screens beneath the top one stay in the page, hidden only from readers. */
const ON_TOP = ':not([aria-hidden="true"] *):visible';

const probes = (share: ShareMode) => `
  addEventListener('pointerdown', () => reportTap(), true);
  addEventListener('securitypolicyviolation', (event) => {
    // A caught eval is a library's feature test; an uncaught one is a page error.
    if (event.blockedURI !== 'eval') reportBlocked(event.blockedURI);
  });
  navigator.share = ${share === 'missing'} ? undefined : async ({ text }) => {
    if (!(await reportShare(text))) throw new DOMException('', 'AbortError');
  };`;

export class Phone {
  /** The text of each share sheet that opened, oldest first. */
  readonly shares: string[] = [];
  /** Page errors, and requests to any host but the server. */
  readonly faults: string[] = [];
  /** Touches since it was last set to 0. */
  taps = 0;

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    private readonly serverUrl: string,
    /** May be switched between `shared` and `dismissed` at any time. */
    public shareMode: ShareMode,
  ) {}

  static async open(
    browser: Browser,
    serverUrl: string,
    options: PhoneOptions = {},
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: SIZES[options.size ?? 'usual'],
      colorScheme: options.scheme ?? 'light',
      timezoneId: options.timezone ?? 'America/New_York',
      locale: 'en-US',
      hasTouch: true,
      isMobile: true,
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options.context,
    });
    context.setDefaultTimeout(WAIT_MS);
    const page = await context.newPage();
    const phone = new Phone(
      context,
      page,
      serverUrl,
      options.share ?? 'shared',
    );
    await phone.watch();
    return phone;
  }

  /** Loads a screen by its path under `/app`. */
  async goto(path = ''): Promise<void> {
    await this.page.goto(`${this.serverUrl}/app${path}`);
  }

  async signIn(user: { email: string; password: string }): Promise<void> {
    await this.fill('E-mail', user.email);
    await this.fill('Password', user.password);
    await this.tap(this.role('button', 'Sign in'));
    await this.field('Password').waitFor({ state: 'detached' });
    this.taps = 0;
  }

  /** A string must be the whole name; a pattern may match a part. */
  role(role: Role, name?: Words): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Anything tappable with this accessible name. */
  control(name: Words): Locator {
    return TAPPABLE.map((role) => this.role(role, name)).reduce((a, b) =>
      a.or(b),
    );
  }

  /** Text on the top screen. A string may be a part, in any case. */
  text(words: Words): Locator {
    return this.page.getByText(words).and(this.page.locator(ON_TOP));
  }

  field(label: Words): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(`:is(input, textarea)${ON_TOP}`));
  }

  /** Of several controls with one name, the last is in the topmost sheet. */
  async tap(target: Words | Locator): Promise<void> {
    const named = typeof target === 'string' || target instanceof RegExp;
    await (named ? this.control(target).last() : target).tap();
  }

  async fill(label: Words, value: string): Promise<void> {
    await this.field(label).last().fill(value);
  }

  /** Waits for the text, and fails if it does not come. */
  async see(words: Words): Promise<void> {
    await this.text(words).first().waitFor();
  }

  async seeNo(words: Words): Promise<void> {
    await this.text(words).first().waitFor({ state: 'detached' });
  }

  clipboard(): Promise<string> {
    return this.page.evaluate('navigator.clipboard.readText()');
  }

  setOffline(offline: boolean): Promise<void> {
    return this.context.setOffline(offline);
  }

  /** Leaves the app and comes back, which makes it sync. */
  async resume(): Promise<void> {
    await this.page.evaluate(`
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }`);
  }

  /** What axe finds serious or critical, in light and in dark. */
  axe(): Promise<string[]> {
    return accessibilityFaults(this.page);
  }

  /** Saves one picture of this screen at both sizes, in light and in dark. */
  look(path: string): Promise<void> {
    return contactSheet(this.page, path);
  }

  private async watch(): Promise<void> {
    const { context, faults } = this;
    context.on('weberror', (event) => {
      const error = event.error();
      faults.push(error.stack || error.message);
    });
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (/^(http|ws)/.test(protocol) && origin !== this.serverUrl) {
        faults.push(`A request to ${origin}`);
      }
    });
    await context.exposeFunction('reportTap', () => (this.taps += 1));
    await context.exposeFunction('reportBlocked', (what: string) =>
      faults.push(`The content security policy blocked ${what}`),
    );
    await context.exposeFunction('reportShare', (text: string) => {
      this.shares.push(text);
      return this.shareMode === 'shared';
    });
    await context.addInitScript(probes(this.shareMode));
  }
}
