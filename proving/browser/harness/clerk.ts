import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@port-tally/server/test-support';
import type { Senses } from './senses';

/** Where a clerk signs in: a test's terminal, or the demo. */
interface Workplace {
  server: { url: string };
  organisation: { code: string };
}

/** Types as a keyboard-wedge scanner does. The keys share one time, so a busy machine cannot make them look human. */
async function typeAsWedge(keys: CDPSession, text: string): Promise<void> {
  const timestamp = Date.now() / 1000;
  const strokes = [...text].flatMap((character) => {
    const key = /[\n\r]/.test(character) ? { key: 'Enter', text: '\r' } : { key: character, text: character };
    return (['keyDown', 'keyUp'] as const).map((type) =>
      keys.send('Input.dispatchKeyEvent', { type, timestamp, ...key }),
    );
  });
  await Promise.all(strokes);
}

/** Someone using the app on one device. */
export class Clerk {
  readonly beeps: Senses['beeps'];
  readonly vibrations: Senses['vibrations'];
  /** Stays attached, since detaching would also end the page's pretence of being offline. */
  private wedge?: CDPSession;

  constructor(
    readonly page: Page,
    private readonly workplace: Workplace,
    senses: Senses,
  ) {
    this.beeps = senses.beeps;
    this.vibrations = senses.vibrations;
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog').last();
  }

  /** Screens that are covered stay in the page, so text is looked for only where it can be seen. */
  text(words: string | RegExp): Locator {
    return this.page.getByText(words).filter({ visible: true });
  }

  /** The topmost button of that name, so a dialog's outranks the screen's. */
  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  press(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  choose(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async open(path: string): Promise<void> {
    await this.page.goto(this.workplace.server.url + path);
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  async trySignIn(login: string, password = TEST_PASSWORD): Promise<void> {
    if (this.page.url() === 'about:blank') await this.open('/');
    await this.field('Organisation code').fill(this.workplace.organisation.code);
    await this.field('Username or e-mail').fill(login);
    await this.field('Password').fill(password);
    await this.press('Sign in');
  }

  /** Ends on Site & Shift. */
  async signIn(login = 'operator', password = TEST_PASSWORD): Promise<void> {
    await this.trySignIn(login, password);
    await this.page.getByRole('heading', { name: 'Site & Shift' }).waitFor();
  }

  /** From Tally Home, leaving the shift open. */
  async signOut(): Promise<void> {
    await this.press('Settings');
    await this.press('Sign out');
    await this.dialog.getByRole('button', { name: 'Sign out' }).click();
    await this.field('Organisation code').waitFor();
  }

  /** From Site & Shift to Tally Home. The vessel need be named only when several are open. */
  async startShift(vesselName?: string): Promise<void> {
    if (vesselName) await this.choose(new RegExp(vesselName));
    await this.press('Start shift');
    await this.button('Scan').waitFor();
  }

  async setPosition(deck: string, lane: string): Promise<void> {
    await this.press(/^Position/);
    await this.field('Deck').fill(deck);
    await this.field('Lane').fill(lane);
    await this.press('Save');
    await this.dialog.waitFor({ state: 'hidden' });
  }

  /** Gives the sound that answered. */
  async pullTrigger(payload: string): Promise<string | undefined> {
    const heard = this.beeps.length;
    this.wedge ??= await this.page.context().newCDPSession(this.page);
    await typeAsWedge(this.wedge, `${payload}\n`);
    await expect
      .poll(() => this.beeps.length, { intervals: [20], timeout: 30_000, message: 'a sound' })
      .toBeGreaterThan(heard);
    return this.beeps[heard];
  }

  /** Scans cargo that raises no question, and waits for its Scan Detail. */
  async tally(code: string): Promise<void> {
    expect(await this.pullTrigger(code)).toBe('success');
    await this.page.getByRole('region', { name: 'Scan result' }).filter({ hasText: code }).waitFor();
  }

  async takePhoto(): Promise<void> {
    await this.press('Add photo');
    await this.press('Take photo');
    await this.press('Use photo');
    await this.button('Use photo').waitFor({ state: 'hidden' });
  }
}
