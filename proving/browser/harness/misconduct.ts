import type { BrowserContext } from '@playwright/test';

const STAYS_IN_BROWSER = ['data:', 'blob:', 'about:'];

/** Collects what no test may let pass: a call to another host, a blocked resource or an uncaught error. */
export function watchForMisconduct(context: BrowserContext, serverUrl: string): string[] {
  const found: string[] = [];
  const ownHost = new URL(serverUrl).hostname;
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (hostname !== ownHost && !STAYS_IN_BROWSER.includes(protocol))
      found.push(`Contacted ${request.url()}`);
  });
  // The content policy stops an outside call before it becomes a request.
  context.on('console', (message) => {
    if (/Content Security Policy/i.test(message.text())) found.push(message.text());
  });
  context.on('weberror', (fault) => found.push(`Uncaught ${fault.error().stack ?? fault.error().message}`));
  return found;
}
