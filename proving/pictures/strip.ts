import { fileURLToPath } from 'node:url';
import type { Browser, Page } from '@playwright/test';

/** Long enough for a list to lay itself out and a pressed button to come back up. */
const SETTLING_MS = 1_000;

export async function shoot({ page }: { page: Page }, light: 'day' | 'night' = 'day'): Promise<Buffer> {
  await page.emulateMedia({ colorScheme: light === 'day' ? 'light' : 'dark' });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLING_MS);
  return page.screenshot();
}

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: 24px; align-items: center }
  img { border: 2px solid slategray; border-radius: 16px }`;

/** Writes the screens side by side to docs/pictures, on a clear ground that suits a light or a dark page. */
export async function writeStrip(browser: Browser, name: string, screens: Buffer[]): Promise<void> {
  const path = fileURLToPath(new URL(`../../docs/pictures/${name}.png`, import.meta.url));
  const images = screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  const page = await browser.newPage();
  await page.setContent(`<style>${STYLE}</style><main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path, omitBackground: true });
  await page.close();
  console.log(path);
}
