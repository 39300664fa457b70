import type { Incident, WriteKind } from '@port-tally/domain';
import type { RequestFailureKind } from './failures';
import type { Live } from './live';

/** `held` waits on the server for a manager. Neither it nor `refused` is counted in the tally. */
export type SyncState = 'queued' | 'synced' | 'failed' | 'refused' | 'held';

export interface QueueStatus {
  /** Captures that the server has not acknowledged in full, failed and refused ones included. */
  unsynced: number;
  failed: number;
  refused: number;
  held: number;
  /** `online` until an attempt says otherwise. */
  connection: 'online' | RequestFailureKind;
  /** True only during a Retry, so that routine syncs cause no rendering. */
  retrying: boolean;
}

export type WaitReason =
  | RequestFailureKind
  | 'its-turn'
  | 'saving-battery'
  | 'photos-to-follow'
  | 'depends-on-refused'
  | 'author-must-sign-in'
  | 'held';

/** One capture with everything that belongs to it: a scan with its driver and photos is one item. */
export interface QueueItem {
  id: string;
  kind: WriteKind;
  /** The VIN, code or plate. Empty when there is none, or when the site is not the user's. */
  label: string;
  /** Null for the signed-in user's own work, and for a site that is not theirs. */
  authorName: string | null;
  queuedAt: string;
  state: Exclude<SyncState, 'synced'>;
  reason: WaitReason;
  /** With a refusal or hold: the server's code, or `photo_missing`. */
  code: string | null;
  photosWaiting: number;
}

export interface Queue {
  status: Live<QueueStatus>;
  /** Oldest first. */
  items: Live<QueueItem[]>;
  /** Sends now, whatever the battery. None of these three rejects: `status` tells how it went. */
  retry(itemId: string): Promise<void>;
  retryAll(): Promise<void>;
  /** For the system's background task, and for benchmarks: one pass, leaving refused work aside. */
  sendQueued(): Promise<void>;
}

export interface PowerPolicy {
  mode: 'normal' | 'saving' | 'nearly-flat';
  /** How long a capture may wait for others to share its request. Null: make no attempt. */
  sendWithinMs: number | null;
  /** How long after its last exchange an idle handheld asks for changes. Null: never. */
  askEveryMs: number | null;
  /** For the dashboard. Null: do not poll. */
  deskPollMs: number | null;
  cameraAllowed: boolean;
  cameraIdleMs: number;
  scannerAllowed: boolean;
  bluetoothAllowed: boolean;
  bluetoothRetryMs: number;
}

export interface PowerStatus {
  policy: PowerPolicy;
  batteryPercent: number | null;
  charging: boolean;
  /** While saving with work queued: when it goes. */
  nextBatchAt: string | null;
  /** Set when, at the drain so far, the battery will be flat before a 12-hour shift ends. */
  flatAt: string | null;
}

export type Notice =
  /** `label` is the held cargo's VIN, mark or description. */
  | { kind: 'hold-placed' | 'hold-released'; userId: string; incident: Incident; label: string }
  | { kind: 'sync-failed' | 'work-refused'; userId: string; count: number };
