import type * as handheld from './background';

// A browser runs nothing for a closed page. What is queued goes when the page is next open.

export const defineBackgroundSend: typeof handheld.defineBackgroundSend = () => undefined;

export const scheduleBackgroundSend: typeof handheld.scheduleBackgroundSend = () => Promise.resolve();
