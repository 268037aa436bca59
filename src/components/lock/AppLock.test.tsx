import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { fillFields, openTab, pressButton } from '../../../test/screens/interactions';
import { renderWithStores } from '../../../test/screens/renderWithStores';
import { spyOnBackButton } from '../../../test/screens/spyOnBackButton';
import type { AppVisibility } from '../../types/dependencies';

beforeEach(() => jest.useFakeTimers());

/** The launch's check ends in `firstResult`, and every later one fails. */
async function renderLockedApp(firstResult: 'success' | 'failure' | 'unavailable') {
  const { dependencies } = await renderWithStores(async ({ settingsStore }, fakes) => {
    await settingsStore.getState().updateSettings({ biometricLock: true });
    fakes.deviceAuthenticator.queuedResults.push(firstResult);
    fakes.deviceAuthenticator.result = 'failure';
  });
  await screen.findByText(firstResult === 'failure' ? 'Unlock' : 'No hosts yet');

  async function setVisibility(...visibilities: AppVisibility[]) {
    for (const visibility of visibilities) {
      await act(async () => dependencies.visibilityMonitor.setVisibility(visibility));
    }
  }
  return { ...dependencies, setVisibility };
}

test('a locked app hides its content from screen readers', async () => {
  await renderLockedApp('failure');

  expect(screen.queryByText('No hosts yet')).toBeNull();
  expect(screen.getByText('No hosts yet', { includeHiddenElements: true })).toBeTruthy();
});

test('Unlock shows the content after a successful check', async () => {
  const { deviceAuthenticator } = await renderLockedApp('failure');
  deviceAuthenticator.result = 'success';

  await pressButton('Unlock');

  expect(screen.getByText('No hosts yet')).toBeOnTheScreen();
});

test('a cancelled check is not repeated when its prompt closes', async () => {
  const { deviceAuthenticator, setVisibility } = await renderLockedApp('failure');

  await setVisibility('inactive', 'active');

  expect(deviceAuthenticator.promptTexts).toHaveLength(1);
});

test('the app opens on a device whose passcode was removed', async () => {
  await renderLockedApp('unavailable');

  expect(screen.queryByText('Unlock')).toBeNull();
});

test('the content is covered in the app switcher and returns without a check', async () => {
  const { setVisibility } = await renderLockedApp('success');

  await setVisibility('inactive');
  expect(screen.queryByText('No hosts yet')).toBeNull();

  await setVisibility('active');
  expect(screen.getByText('No hosts yet')).toBeOnTheScreen();
});

test('returning from the background asks for a check', async () => {
  const { deviceAuthenticator, setVisibility } = await renderLockedApp('success');

  await setVisibility('background', 'active');

  expect(screen.getByText('Unlock')).toBeOnTheScreen();
  expect(deviceAuthenticator.promptTexts).toHaveLength(2);
});

test('locking closes the keyboard', async () => {
  const { setVisibility } = await renderLockedApp('success');
  jest.mocked(KeyboardController.dismiss).mockClear();

  await setVisibility('background');

  expect(KeyboardController.dismiss).toHaveBeenCalled();
});

test('the lock covers an open dialog, whose text survives', async () => {
  const { deviceAuthenticator, setVisibility } = await renderLockedApp('success');
  await openTab('Keys');
  await pressButton('Generate');
  await fillFields({ 'Key name': 'laptop' });

  await setVisibility('background', 'active');
  expect(screen.queryByLabelText('Key name')).toBeNull();

  deviceAuthenticator.result = 'success';
  await pressButton('Unlock');
  expect(screen.getByLabelText('Key name')).toHaveDisplayValue('laptop');
});

test('the back button of Android leaves the app and not the screen under the lock', async () => {
  const pressBackButton = spyOnBackButton();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const { setVisibility } = await renderLockedApp('success');
  await pressButton('Add host');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await setVisibility('background', 'active');
  platform.restore();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
  expect(screen.getByText('New host', { includeHiddenElements: true })).toBeTruthy();
});

test('unmounting withdraws the preview protection, so that a new activity can request it', async () => {
  const { deviceControls } = await renderLockedApp('success');

  screen.unmount();

  expect(deviceControls.isPreviewProtectionEnabled).toBe(false);
});

test('the file picker does not lock the app', async () => {
  const { filePicker, setVisibility } = await renderLockedApp('success');
  await openTab('Keys');
  await pressButton('Import');
  filePicker.keyFileResult = new Promise(() => undefined);

  await pressButton('Choose file');
  await setVisibility('background', 'active');

  expect(screen.getByText('Import key')).toBeOnTheScreen();
});
