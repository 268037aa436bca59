import { createPkcs8Key } from '../../support/createPkcs8Key';
import type { ScreenState, Step } from '../ScreenState';
import { fillField, tapButton, tapControl, waitForText } from '../userSteps';

const openKeys = tapControl('tab', 'Keys');
const OPEN_IMPORT = [openKeys, tapButton('Import')];
const GENERATE_KEY = [
  openKeys,
  tapButton('Generate'),
  fillField('Key name', 'Laptop'),
  tapButton('Generate key'),
  waitForText('Not used by any host'),
];

const clearKeychain: Step = (page) =>
  page.evaluate(() => {
    const { items } = window.preview.dependencies.secretStorage;
    for (const key of items.keys()) items.delete(key);
  });

export const KEY_STATES: ScreenState[] = [
  { name: 'keys', isMain: true, steps: GENERATE_KEY },
  { name: 'keys-empty', scenario: 'empty', steps: [openKeys, waitForText('No keys yet')] },
  { name: 'keys-overflow', scenario: 'overflow', steps: [openKeys, waitForText('Ed25519')] },
  { name: 'keys-missing', steps: [clearKeychain, openKeys, waitForText(/no longer in this/)] },
  { name: 'keys-copied', steps: [openKeys, tapButton(/^Copy public key/), waitForText(/copied/)] },
  { name: 'keys-generate', steps: [openKeys, tapButton('Generate'), waitForText('Key name')] },
  {
    name: 'keys-delete',
    steps: [...GENERATE_KEY, tapButton('Delete Laptop'), waitForText('Delete Laptop?')],
  },
  { name: 'keys-in-use', steps: [openKeys, tapButton('Delete Phone'), waitForText(/is in use/)] },
  { name: 'key-import', steps: [...OPEN_IMPORT, waitForText('Import key')] },
  {
    name: 'key-import-error',
    steps: [
      ...OPEN_IMPORT,
      fillField('Private key', 'ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAIEzq7fVx dev@studio'),
      waitForText(/This is a public key/),
    ],
  },
  {
    name: 'key-import-encrypted',
    steps: [
      ...OPEN_IMPORT,
      fillField('Private key', createPkcs8Key('passphrase')),
      waitForText('Passphrase'),
    ],
  },
];
