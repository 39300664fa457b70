import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-queued';

/** Android's shortest. The system picks the moment, and only one with a network. */
const EVERY_MINUTES = 15;

/** Call from the app's entry: when the system starts the app for this task, no route is loaded. */
export function defineBackgroundSend(send: () => Promise<void>): void {
  defineTask(TASK, () =>
    send().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** With nothing queued, pass false, and the system stops waking the app. */
export function scheduleBackgroundSend(wanted: boolean): Promise<void> {
  return wanted ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }) : unregisterTaskAsync(TASK);
}
