import { createHandheld } from '@port-tally/sync';
import { handheldPorts } from '@/shared/device/handheld-ports';
import { allowScanner } from '@/shared/device/scanner';
import { pageOrigin } from './page-origin';

/** The app's one store, queue and server client. */
export const handheld = createHandheld(handheldPorts, { serverAddress: pageOrigin });

handheld.power.subscribe(() => allowScanner(handheld.power.get().policy.scannerAllowed));

/** The system may start the app for this alone, with no screen. */
export async function sendQueued(): Promise<void> {
  await handheld.launch();
  await handheld.queue.sendQueued();
}
