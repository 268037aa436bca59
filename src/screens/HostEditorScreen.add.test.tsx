import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl, sendEvent } from '../../test/screens/interactions';
import { renderWithStores } from '../../test/screens/renderWithStores';
import { spyOnBackButton } from '../../test/screens/spyOnBackButton';

beforeEach(() => jest.useFakeTimers());

async function openEditor() {
  const app = await renderWithStores();
  await pressButton('Add host');
  return app;
}

async function fillPasswordHost(changes: Record<string, string> = {}) {
  await pressControl('radio', 'Password');
  const texts = { Name: 'Workstation', Hostname: 'studio.local', Username: 'dev' };
  await fillFields({ ...texts, Password: 'secret', ...changes });
}

async function typeHostname(text: string) {
  for (const character of text) {
    await fillFields({ Hostname: screen.getByLabelText('Hostname').props.value + character });
  }
}

function getAddressFieldValues(): string[] {
  return ['Username', 'Hostname', 'Port'].map((label) => screen.getByLabelText(label).props.value);
}

test('saving with port 70000 shows an inline error and saves nothing', async () => {
  const { dependencies, readStoredData } = await openEditor();
  await fillPasswordHost({ Port: '70000' });

  await pressButton('Save');

  expect(await screen.findByText('Enter a port from 1 to 65535.')).toBeOnTheScreen();
  expect((await readStoredData()).hosts).toEqual([]);
  expect(dependencies.secretStorage.listValues()).toEqual([]);
});

test('saving an empty form shows an error for each required field', async () => {
  await openEditor();

  await pressButton('Save');

  expect(await screen.findAllByRole('alert')).toHaveLength(4);
});

test('saving a valid host lists it on Hosts', async () => {
  await openEditor();
  await fillPasswordHost({ Name: ' Lab ', Hostname: ' [fd00::12] ' });

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Lab, dev@\[fd00::12\]:22/ })).toBeTruthy();
});

test.each(['ssh -p 2222 dev@box', 'dev@box:2222', 'ssh://dev@box:2222'])(
  'pasting %s into Hostname fills the address fields',
  async (text) => {
    await openEditor();

    await fillFields({ Hostname: text });

    expect(getAddressFieldValues()).toEqual(['dev', 'box', '2222']);
  },
);

test('an address that is typed key by key stays whole until the field loses focus', async () => {
  await openEditor();

  await typeHostname('dev@box:2222');
  expect(getAddressFieldValues()).toEqual(['', 'dev@box:2222', '22']);

  await sendEvent(screen.getByLabelText('Hostname'), 'blur');
  expect(getAddressFieldValues()).toEqual(['dev', 'box', '2222']);
});

test('saving splits a typed address whose field still has the focus', async () => {
  const { readStoredData } = await openEditor();
  await fillPasswordHost({ Hostname: '', Username: '' });
  await typeHostname('ci@box:2222');

  await pressButton('Save');

  expect((await readStoredData()).hosts).toMatchObject([
    { username: 'ci', hostname: 'box', port: 2222 },
  ]);
});

test('a key generated inside the form becomes the key of the host', async () => {
  const { readStoredData } = await openEditor();
  await fillFields({ Name: 'Workstation', Hostname: 'dev@box' });
  await pressButton('Generate a new key');
  await fillFields({ 'Key name': 'phone' });
  await pressButton('Generate key');

  await pressButton('Save');

  const { hosts, keys } = await readStoredData();
  expect(hosts).toMatchObject([{ name: 'Workstation', keyId: keys[0]?.id }]);
});

test('a failed keychain write is reported and keeps the form open', async () => {
  const { dependencies, readStoredData } = await openEditor();
  await fillPasswordHost();
  dependencies.secretStorage.shouldFailWrites = true;

  await pressButton('Save');

  expect(await screen.findByText(/The keychain refused it/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workstation');
  expect((await readStoredData()).hosts).toEqual([]);
});

describe('leaving', () => {
  test('an untouched form closes without a question', async () => {
    await openEditor();

    await pressButton('Cancel');

    expect(await screen.findByText('No hosts yet')).toBeOnTheScreen();
  });

  test('the back button asks before it discards changes', async () => {
    const pressBackButton = spyOnBackButton();
    await openEditor();
    await fillFields({ Name: 'Workstation' });

    await pressBackButton();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    await openEditor();
    await fillFields({ Name: 'Workstation' });
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workstation');
  });

  test('Discard returns to Hosts', async () => {
    await openEditor();
    await fillFields({ Name: 'Workstation' });
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(await screen.findByText('No hosts yet')).toBeOnTheScreen();
  });
});
