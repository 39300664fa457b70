import type { Tone } from '@port-tally/tokens';

export interface Message {
  text: string;
  tone: Tone;
}

/** A user's id, or null for whoever holds the device. */
type Recipient = string | null;
type Handler = (userId: Recipient, message: Message) => void;

interface Notifier {
  notify(userId: Recipient, message: Message): void;
  /** Returns the function that unsubscribes. */
  subscribe(handler: Handler): () => void;
}

const handlers = new Set<Handler>();

/** Delivers inside the app only: no push service is called. */
export const notifier: Notifier = {
  notify(userId, message) {
    handlers.forEach((handler) => handler(userId, message));
  },
  subscribe(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

export function toast(text: string, tone: Tone = 'done'): void {
  notifier.notify(null, { text, tone });
}
