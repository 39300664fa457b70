import { requireOptionalNativeModule } from 'expo';
import type { HeardBroadcast } from './scanner/maker';

interface Events {
  onAlarm: unknown;
  onBroadcast: HeardBroadcast;
  onWedgeText: { text: string; at: number };
}

export interface RuggedHandheld {
  packageName: string;
  elapsedRealtime(): number;
  /** There is one alarm, so this replaces any that is set. */
  setAlarm(inMs: number): void;
  clearAlarm(): void;
  /** With r = 8 and p = 1, giving 32 bytes as hex. */
  scrypt(password: string, salt: string, cost: number): Promise<string>;
  flushFile(uri: string): Promise<void>;
  sendBroadcast(action: string, toPackage: string | null, extrasJson: string): void;
  startListening(actions: string[], categories: string[], extraNames: string[]): void;
  stopListening(): void;
  startWedge(keyGapMs: number, pauseMs: number, shortestCode: number): void;
  stopWedge(): void;
  addListener<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): { remove(): void };
}

/** Our Kotlin module, in modules/rugged-handheld. Null on iOS and in a browser. */
export const ruggedHandheld = requireOptionalNativeModule<RuggedHandheld>('RuggedHandheld');
