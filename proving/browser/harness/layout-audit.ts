import type { Page } from '@playwright/test';

const GLOVE = 56;

/** Lists what on the screen is too small for a glove, has no spoken name, or is cut off. */
export function auditLayout(page: Page, leastTarget = GLOVE): Promise<string[]> {
  return page.evaluate((least) => {
    const faults: string[] = [];
    const shown = [...document.querySelectorAll<HTMLElement>('#root *')].filter((each) =>
      each.checkVisibility(),
    );
    for (const element of shown) {
      const box = element.getBoundingClientRect();
      // Icons are characters in a private range, which a screen reader cannot speak.
      const name = element.ariaLabel ?? element.textContent.replace(/[\uE000-\uF8FF]/g, '').trim();
      if (element.closest('[aria-hidden=true]')) continue;
      if (
        element.matches(
          'button, input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox]',
        )
      ) {
        if (!name) faults.push(`No label: ${element.outerHTML.slice(0, 80)}`);
        if (Math.min(element.offsetWidth, element.offsetHeight) < least) faults.push(`Too small: ${name}`);
      }
      if (![...element.childNodes].some((node) => node instanceof Text) || element.matches('textarea'))
        continue;
      const overflows = element.scrollWidth > element.clientWidth + 1;
      const clamped =
        getComputedStyle(element).overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 1;
      if (overflows || clamped || box.left < 0 || box.right > innerWidth + 1) faults.push(`Cut off: ${name}`);
    }
    return faults;
  }, leastTarget);
}

/** Scales text and nothing else, as the system's font size does on a handheld. Call it after each load. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  await page.addStyleTag({ content: `[dir=auto]:not([aria-hidden], input, textarea) { zoom: ${scale} }` });
}
