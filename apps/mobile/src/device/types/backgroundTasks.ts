/**
 * Schedules the handler that the phone entry point passes to `defineBackgroundTask`. The OS runs
 * it every 15 minutes at best, possibly without mounting React. Both functions are idempotent.
 */
export interface BackgroundTasksAdapter {
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}
