import BackgroundFetch from 'react-native-background-fetch';

const FETCH_CONFIG = {
  // In minutes. It is the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

// The system gives less background time to an app that leaves a task unfinished.
async function runTask(task, taskId) {
  try {
    await task();
  } catch (error) {
    console.warn(`background fetch task ${taskId} failed: ${error.message}`);
  }
  BackgroundFetch.finish(taskId);
}

export const backgroundFetch = {
  async scheduleTask(task) {
    try {
      await BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects while Background App Refresh is off. The app still syncs in the foreground.
      console.warn(`background fetch is unavailable: status ${error.message}`);
    }
  },
};

/** On Android, runs `task` without a component tree after the app has been terminated. */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout: isTimedOut}) =>
    isTimedOut ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}
