import { createStoreFixture } from '../../test/support/createStoreFixture';

test('keeps a changed setting across a restart', async () => {
  const { settingsStore, reopenStores } = await createStoreFixture();

  await settingsStore.getState().updateSettings({ fontSize: 18 });

  expect((await reopenStores()).settingsStore.getState().settings.fontSize).toBe(18);
});

test('keeps the generated device id across a restart', async () => {
  const { settingsStore, reopenStores } = await createStoreFixture();

  const { deviceId } = (await reopenStores()).settingsStore.getState();

  expect(deviceId).toBe(settingsStore.getState().deviceId);
});

test('applies a change before it is written', async () => {
  const { settingsStore } = await createStoreFixture();

  const write = settingsStore.getState().updateSettings({ theme: 'light' });

  expect(settingsStore.getState().settings.theme).toBe('light');
  await write;
});

test.each([
  [9, 10],
  [25, 24],
  [15.4, 15],
])('stores a font size of %d as %d', async (fontSize, expectedFontSize) => {
  const { settingsStore } = await createStoreFixture();

  await settingsStore.getState().updateSettings({ fontSize });

  expect(settingsStore.getState().settings.fontSize).toBe(expectedFontSize);
});

test('returns to the stored settings when overlapping writes fail', async () => {
  const { settingsStore, keyValueStorage } = await createStoreFixture();
  const { settings, updateSettings } = settingsStore.getState();
  keyValueStorage.shouldFailWrites = true;

  const results = await Promise.allSettled([
    updateSettings({ fontSize: 18 }),
    updateSettings({ theme: 'light' }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(settingsStore.getState().settings).toEqual(settings);
});
