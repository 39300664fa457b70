import type { Unsubscribe } from '../ports';
import type { Live } from './live';
import type { Incidents, ReviewList, Shifts, Weighbridge } from './quay';
import type { Notice, PowerStatus, Queue } from './queue';
import type { Drivers, Photos, Scanning } from './scanning';
import type { ServerClient, Session } from './session';

export interface HandheldOptions {
  /** Used until the user sets another: in a browser, the page's own origin. */
  serverAddress?: string;
}

export interface Handheld {
  /** Restores the sign-in and open shift with no network, and starts syncing. Safe to call again. */
  launch(): Promise<void>;
  /** Resolves when nothing is in flight. Timers may still be set. */
  settled(): Promise<void>;
  /** Cancels timers and requests, and closes the database. */
  stop(): Promise<void>;
  session: Session;
  client: ServerClient;
  shifts: Shifts;
  scanning: Scanning;
  drivers: Drivers;
  photos: Photos;
  weighbridge: Weighbridge;
  incidents: Incidents;
  review: Live<ReviewList>;
  queue: Queue;
  power: Live<PowerStatus>;
  onNotice(listener: (notice: Notice) => void): Unsubscribe;
}
