import { getButton, getRow } from '../../e2e/support/locators';
import { dragTouch } from '../../e2e/support/touch';
import type { ScreenState, Step } from '../ScreenState';
import { fillField, showText, tapButton, tapControl, waitForText } from '../userSteps';

const LONG_PRESS_DURATION_MS = 800;

function openHostMenu(hostName: string): Step {
  return (page) => getRow(page, hostName).click({ delay: LONG_PRESS_DURATION_MS });
}

function openHostEditor(hostName: string): Step[] {
  return [openHostMenu(hostName), tapButton('Edit')];
}

const swipeHost: Step = async (page) => {
  await dragTouch(getRow(page, 'Build box'), { x: -150 });
  await getButton(page, 'Edit Build box').waitFor();
};

function watchHost(hostName: string): Step[] {
  return [
    openHostMenu(hostName),
    tapControl('switch', 'Watch from Hosts'),
    (page) => getButton(page, 'Close').tap({ position: { x: 1, y: 1 } }),
  ];
}

export const HOST_STATES: ScreenState[] = [
  { name: 'hosts', isMain: true, steps: [waitForText('Home lab')] },
  { name: 'hosts-empty', scenario: 'empty', isMain: true, steps: [waitForText('No hosts yet')] },
  { name: 'hosts-overflow', scenario: 'overflow', steps: [waitForText('Runner 1')] },
  { name: 'hosts-watched', scenario: 'watched', isMain: true, steps: [waitForText('6 need you')] },
  {
    name: 'hosts-one-watched',
    isMain: true,
    steps: [...watchHost('Workstation'), showText('2 need you')],
  },
  {
    name: 'hosts-failing',
    scenario: 'failures',
    steps: [
      ...['Changed key', 'Refuses login', 'Times out'].flatMap(watchHost),
      waitForText('Connecting'),
    ],
  },
  { name: 'hosts-swiped', steps: [swipeHost] },
  { name: 'hosts-menu', steps: [openHostMenu('Workstation'), waitForText('Watch from Hosts')] },
  {
    name: 'hosts-delete',
    steps: [openHostMenu('Workstation'), tapButton('Delete'), waitForText('Delete Workstation?')],
  },
  {
    name: 'host-editor-new',
    isMain: true,
    steps: [tapButton('Add host'), waitForText('New host')],
  },
  {
    name: 'host-editor-errors',
    scenario: 'empty',
    steps: [
      tapButton('Add host'),
      fillField('Port', '70000'),
      tapButton('Save'),
      waitForText(/1 to 65535/),
    ],
  },
  {
    name: 'host-editor-password',
    steps: [...openHostEditor('Home lab'), waitForText('Edit host')],
  },
  {
    name: 'host-editor-overflow',
    scenario: 'overflow',
    steps: [...openHostEditor('Continuous integration runner'), waitForText('Edit host')],
  },
  {
    name: 'host-editor-trusted',
    steps: [...openHostEditor('Workstation'), showText('Forget host key')],
  },
  {
    name: 'host-editor-forget-key',
    steps: [...openHostEditor('Workstation'), tapButton('Forget host key'), waitForText('Forget')],
  },
  {
    name: 'host-editor-discard',
    steps: [
      tapButton('Add host'),
      fillField('Name', 'Laptop'),
      tapButton('Cancel'),
      waitForText('Discard changes?'),
    ],
  },
];
