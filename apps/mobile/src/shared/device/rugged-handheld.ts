import { requireOptionalNativeModule } from 'expo';
import type { HeardBroadcast } from './scanner/maker';

interface Events {
  onBroadcast: HeardBroadcast;
  onWedgeText: { text: string; at: number };
}

interface RuggedHandheld {
  packageName: string;
  elapsedRealtime(): number;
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
