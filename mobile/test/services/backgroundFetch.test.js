// Only the native module is mocked, so the library's own JavaScript runs.
import {waitFor} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
};
NativeModules.RNBackgroundFetch = nativeModule;

// The library reads its native module when it is loaded.
const {backgroundFetch, registerHeadlessTask} = require('../../src/services/backgroundFetch');

const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

afterEach(() => jest.clearAllMocks());

function runHeadlessTask(task, event) {
  registerHeadlessTask(task);
  const [, provideTask] = registerTask.mock.lastCall;
  return provideTask()(event);
}

test('fetches continue after termination and reboot', async () => {
  await backgroundFetch.scheduleTask(jest.fn());

  expect(nativeModule.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('a fetch finishes only after its task', async () => {
  let resolveTask;
  await backgroundFetch.scheduleTask(() => new Promise(resolve => (resolveTask = resolve)));
  DeviceEventEmitter.emit('fetch', {taskId: 'task', timeout: false});
  expect(nativeModule.finish).not.toHaveBeenCalled();

  resolveTask();

  await waitFor(() => expect(nativeModule.finish).toHaveBeenCalledWith('task'));
});

test('a fetch finishes when its task fails', async () => {
  await backgroundFetch.scheduleTask(() => Promise.reject(new Error('storage is full')));

  DeviceEventEmitter.emit('fetch', {taskId: 'task', timeout: false});

  await waitFor(() => expect(nativeModule.finish).toHaveBeenCalledWith('task'));
});

test('a timeout finishes the fetch at once', async () => {
  await backgroundFetch.scheduleTask(jest.fn());

  DeviceEventEmitter.emit('fetch', {taskId: 'task', timeout: true});

  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('disabled background refresh is logged, not thrown', async () => {
  nativeModule.configure.mockRejectedValueOnce(new Error('1'));

  await backgroundFetch.scheduleTask(jest.fn());

  expect(warn).toHaveBeenCalledWith('background fetch is unavailable: status 1');
});

test('a headless fetch runs the task and finishes', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, {taskId: 'task', timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});

test('a headless timeout finishes without running the task', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, {taskId: 'task', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(nativeModule.finish).toHaveBeenCalledWith('task');
});
