import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { syncInBackground } from "../sync/runtime.js";

const TASK = "handrail-sync";
// The least that either OS allows. Both may wait much longer.
const INTERVAL_MINUTES = 15;

/** Defines the task, and gives the function that asks the OS to run it from time to time. */
export function defineBackgroundSync(services) {
  defineTask(TASK, async () => {
    await syncInBackground(services);
    return BackgroundTaskResult.Success;
  });
  return () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
