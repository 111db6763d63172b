import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {createSchool} from '../../backend/test/support/fixtures';
import {describeOnPlatform} from './support/describeOnPlatform';
import {openTab, pressButton, renderApp} from './support/renderApp';
import {server} from './support/server';

beforeEach(async () => {
  await renderApp((await createSchool(server)).owner);
  await openTab('More');
  await pressButton(/My settings/);
  await pressButton(/Sign out/);
  await screen.findByText('Not now');
});

function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryByText('Not now')).not.toBeOnTheScreen());
}

test("a screen reader's escape gesture closes a sheet", async () => {
  fireEvent(screen.getByText('Not now'), 'accessibilityEscape');

  await waitForSheetToClose();
  expect(screen.getByText('Appearance')).toBeOnTheScreen();
});

describeOnPlatform('android', () => {
  test('the back button closes a sheet and stays on its screen', async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    await waitForSheetToClose();
    expect(screen.getByText('Appearance')).toBeOnTheScreen();
  });
});
