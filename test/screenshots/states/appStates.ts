import type { ScreenState, Step } from '../ScreenState';
import { tapButton, tapControl, tapRow, waitForText } from '../userSteps';

const openSettings = tapControl('tab', 'Settings');

const failStorageWrites: Step = (page) =>
  page.evaluate(() => (window.preview.dependencies.keyValueStorage.shouldFailWrites = true));

/** Opening a session then throws in the effect that keeps the screen awake. */
const breakDeviceControls: Step = (page) =>
  page.evaluate(() => void Object.freeze(window.preview.dependencies.deviceControls));

export const APP_STATES: ScreenState[] = [
  { name: 'app-locked', scenario: 'locked', steps: [waitForText('Unlock')] },
  { name: 'app-storage-unreadable', scenario: 'unreadable', steps: [waitForText('Try again')] },
  {
    name: 'app-storage-reset',
    scenario: 'unreadable',
    steps: [tapButton('Reset hosts'), waitForText('Reset your hosts?')],
  },
  {
    name: 'app-error-boundary',
    steps: [
      waitForText('Workstation'),
      breakDeviceControls,
      tapRow('Workstation'),
      waitForText('Something went wrong'),
    ],
  },
  { name: 'settings', isMain: true, steps: [openSettings, waitForText('Version')] },
  {
    name: 'settings-not-saved',
    steps: [
      openSettings,
      failStorageWrites,
      tapControl('switch', 'Keep screen awake'),
      waitForText('The change was not saved'),
    ],
  },
  {
    name: 'settings-notice',
    steps: [
      openSettings,
      tapButton('Open-source notice'),
      tapRow('@gorhom/portal'),
      waitForText(/Permission is hereby granted/),
    ],
  },
];
