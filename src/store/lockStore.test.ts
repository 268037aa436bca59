import { FakeDeviceAuthenticator, FakeVisibilityMonitor } from '../../dev/fakes/fakeDevice';
import { createStoreFixture } from '../../test/support/createStoreFixture';
import { createLockStore } from './lockStore';

const ONE_MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFixture({ biometricLock = true } = {}) {
  const { settingsStore } = await createStoreFixture();
  const deviceAuthenticator = new FakeDeviceAuthenticator();
  const visibilityMonitor = new FakeVisibilityMonitor();
  const { getState } = createLockStore({ deviceAuthenticator, visibilityMonitor }, settingsStore);
  await settingsStore.getState().updateSettings({ biometricLock });

  /** Opens a picker that covers the app, as on Android. Returns the function that closes it. */
  function openPicker(): () => Promise<void> {
    let resolvePicker = () => {};
    const picker = getState().runSystemPrompt(
      () => new Promise<void>((resolve) => (resolvePicker = resolve)),
    );
    visibilityMonitor.setVisibility('background');
    return () => {
      resolvePicker();
      return picker;
    };
  }

  return { getState, deviceAuthenticator, visibilityMonitor, settingsStore, openPicker };
}

async function createUnlockedFixture() {
  const fixture = await createFixture();
  await fixture.getState().unlock();
  return fixture;
}

describe('unlocking', () => {
  test.each([
    ['success', false],
    ['failure', true],
    ['unavailable', false],
  ] as const)('a check that ends in %s leaves isLocked %s', async (result, isLocked) => {
    const { getState, deviceAuthenticator } = await createFixture();
    deviceAuthenticator.result = result;

    await getState().unlock();

    expect(getState().isLocked).toBe(isLocked);
  });

  test('a check that throws leaves the app locked', async () => {
    const { getState, deviceAuthenticator } = await createFixture();
    deviceAuthenticator.authenticate = () => Promise.reject(new Error('No activity'));

    await getState().unlock();

    expect(getState().isLocked).toBe(true);
  });

  test('concurrent requests share one prompt', async () => {
    const { getState, deviceAuthenticator } = await createFixture();

    await Promise.all([getState().unlock(), getState().unlock()]);

    expect(deviceAuthenticator.promptTexts).toHaveLength(1);
  });

  test('a slow passcode prompt that covers the app still unlocks it', async () => {
    const { getState, visibilityMonitor } = await createFixture();
    const unlocking = getState().unlock();
    visibilityMonitor.setVisibility('background');
    jest.advanceTimersByTime(5 * ONE_MINUTE_MS);

    await unlocking;
    visibilityMonitor.setVisibility('active');

    expect(getState().isLocked).toBe(false);
  });
});

describe('turning the lock on', () => {
  test.each([
    ['success', true],
    ['failure', false],
    ['unavailable', false],
  ] as const)('a check that ends in %s leaves the setting %s', async (result, expectedSetting) => {
    const fixture = await createFixture({ biometricLock: false });
    fixture.deviceAuthenticator.result = result;

    await fixture.getState().enableLock();

    expect(fixture.settingsStore.getState().settings.biometricLock).toBe(expectedSetting);
    expect(fixture.getState().isLocked).toBe(false);
  });
});

describe('leaving the app', () => {
  test('locks on entering the background', async () => {
    const { getState, visibilityMonitor } = await createUnlockedFixture();

    visibilityMonitor.setVisibility('background');

    expect(getState()).toMatchObject({ isLocked: true, isInBackground: true });
  });

  test('covers an inactive app without locking it', async () => {
    const { getState, visibilityMonitor } = await createUnlockedFixture();

    visibilityMonitor.setVisibility('inactive');

    expect(getState()).toMatchObject({ isCovered: true, isLocked: false, isInBackground: false });
  });

  test('only reports the background while the lock is off', async () => {
    const { getState, visibilityMonitor } = await createFixture({ biometricLock: false });

    visibilityMonitor.setVisibility('background');

    expect(getState()).toMatchObject({ isCovered: false, isLocked: false, isInBackground: true });
  });
});

describe('a picker that the app opened', () => {
  test('does not count as the background', async () => {
    const { getState, openPicker } = await createUnlockedFixture();

    openPicker();

    expect(getState()).toMatchObject({ isLocked: false, isInBackground: false });
  });

  test('does not lock the app when its result arrives before the app is active', async () => {
    const { getState, openPicker, visibilityMonitor } = await createUnlockedFixture();
    const closePicker = openPicker();
    jest.advanceTimersByTime(ONE_MINUTE_MS);

    await closePicker();
    visibilityMonitor.setVisibility('active');

    expect(getState().isLocked).toBe(false);
  });

  test('locks the app when the user stays away for over two minutes', async () => {
    const { getState, openPicker, visibilityMonitor } = await createUnlockedFixture();
    const closePicker = openPicker();
    jest.advanceTimersByTime(3 * ONE_MINUTE_MS);

    await closePicker();
    visibilityMonitor.setVisibility('active');

    expect(getState().isLocked).toBe(true);
  });

  test('locks the app when it closes and the user does not return', async () => {
    const { getState, openPicker, visibilityMonitor } = await createUnlockedFixture();
    await openPicker()();

    jest.advanceTimersByTime(ONE_MINUTE_MS);
    visibilityMonitor.setVisibility('active');

    expect(getState().isLocked).toBe(true);
  });

  test('does not exempt the next departure', async () => {
    const { getState, openPicker, visibilityMonitor } = await createUnlockedFixture();
    await openPicker()();
    visibilityMonitor.setVisibility('active');

    visibilityMonitor.setVisibility('background');

    expect(getState().isLocked).toBe(true);
  });
});
