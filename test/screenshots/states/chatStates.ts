import { attachImage, sendMessage } from '../../e2e/support/composer';
import {
  closePane,
  disconnectHost,
  endTurn,
  exhaustRetries,
  HOST_NAME,
  stallCommand,
} from '../hostSteps';
import type { ScreenState, Step } from '../ScreenState';
import { fillField, openPane, showText, tapButton, tapRow, waitForText } from '../userSteps';

const MARKDOWN_SAMPLE = `## Rate limits

> Each token may make **600 requests** a minute.

- [x] Document the headers
- [ ] Add a [retry example](https://example.com/retry)

\`\`\`sh
curl -i https://api.example.com/v1/projects | grep -i ratelimit
\`\`\``;

const OPEN_BLOCKED_CHAT = [tapRow(HOST_NAME), tapRow('api:migrations'), waitForText(/two things/)];
const OPEN_IDLE_CHAT = [...openPane(HOST_NAME, 'API reference'), waitForText(/It covers/)];
const OPEN_WORKING_CHAT = [
  ...openPane(HOST_NAME, 'Fix flaky tax test'),
  waitForText('Claude Code is working'),
];

/** Each row has a state name, a pane of the `chats` scenario and the text that its chat shows. */
const UNUSUAL_CHATS: [name: string, paneTitle: string, expectedText: string | RegExp][] = [
  ['empty', 'Empty chat', 'No messages yet'],
  ['no-transcript', 'No transcript', /^No transcript found/],
  ['failed', 'Unreadable transcript', 'Could not load the conversation'],
  ['bypass', 'Bypass mode', 'Claude Code is working'],
  ['exited', 'Exits', /has exited\./],
];

const attachScreenshot: Step = async (page) => attachImage(page, await page.screenshot());

function sendText(text: string): Step {
  return (page) => sendMessage(page, text);
}

const stallUploads: Step = (page) =>
  page.evaluate(
    (hostName) => (window.preview.getHost(hostName).sshHost.shouldStallUploads = true),
    HOST_NAME,
  );

const disableUploads: Step = (page) =>
  page.evaluate(
    (hostName) => (window.preview.getHost(hostName).sshHost.isSftpAvailable = false),
    HOST_NAME,
  );

const waitForWrite: Step = (page) =>
  page.waitForFunction(
    (hostName) =>
      window.preview
        .getHost(hostName)
        .sshHost.receivedCommands.some(({ name }) => name === 'tmux-write'),
    HOST_NAME,
  );

const SEND_UNANSWERED_MESSAGE = [
  ...OPEN_IDLE_CHAT,
  stallCommand('tmux-write'),
  sendText('Add an example for curl.'),
  waitForWrite,
];

export const CHAT_STATES: ScreenState[] = [
  { name: 'chat', isMain: true, steps: OPEN_BLOCKED_CHAT },
  {
    name: 'chat-question',
    isMain: true,
    steps: [...openPane(HOST_NAME, 'Cart storage'), waitForText('Across devices')],
  },
  {
    name: 'chat-answered',
    steps: [
      ...openPane(HOST_NAME, 'Cart storage'),
      waitForText('Across devices'),
      tapButton('Redis'),
      waitForText('Codex is working'),
    ],
  },
  { name: 'chat-working', isMain: true, steps: OPEN_WORKING_CHAT },
  {
    name: 'chat-markdown',
    steps: [...OPEN_IDLE_CHAT, endTurn('API reference', MARKDOWN_SAMPLE), waitForText('sh')],
  },
  {
    name: 'chat-tools-expanded',
    steps: [
      ...OPEN_WORKING_CHAT,
      tapButton(/npm test/),
      tapButton(/tax\.ts/),
      showText(/subtotal/),
    ],
  },
  {
    name: 'chat-denied',
    steps: [...OPEN_BLOCKED_CHAT, tapButton('Deny'), waitForText('Denied')],
  },
  {
    name: 'chat-draft',
    steps: [
      ...OPEN_BLOCKED_CHAT,
      attachScreenshot,
      fillField('Message', 'Run it against the staging database first, as in this screenshot.'),
      waitForText('Denies the request, then sends this.'),
    ],
  },
  {
    name: 'chat-menu-open',
    steps: [...OPEN_IDLE_CHAT, sendText('/model'), waitForText('A menu is open')],
  },
  { name: 'chat-message-sending', steps: [...SEND_UNANSWERED_MESSAGE, waitForText('Sending')] },
  {
    name: 'chat-message-uploading',
    steps: [
      ...OPEN_IDLE_CHAT,
      attachScreenshot,
      stallUploads,
      sendText('Match this layout.'),
      waitForText('Uploading 50%'),
    ],
  },
  {
    name: 'chat-message-not-sent',
    steps: [
      ...OPEN_IDLE_CHAT,
      disableUploads,
      attachScreenshot,
      sendText('Match this layout.'),
      waitForText('Not sent'),
    ],
  },
  {
    name: 'chat-message-unknown',
    steps: [...SEND_UNANSWERED_MESSAGE, disconnectHost, waitForText('Delivery unknown')],
  },
  {
    name: 'chat-loading',
    steps: [
      stallCommand('locate-codex-transcript'),
      ...openPane(HOST_NAME, 'API reference'),
      waitForText('Loading the conversation'),
    ],
  },
  {
    name: 'chat-reconnecting',
    steps: [...OPEN_BLOCKED_CHAT, disconnectHost, waitForText(/^Reconnecting…/)],
  },
  { name: 'chat-connection-lost', steps: [...OPEN_BLOCKED_CHAT, exhaustRetries] },
  {
    name: 'chat-pane-closed',
    steps: [...OPEN_IDLE_CHAT, closePane('API reference'), waitForText('This pane has closed.')],
  },
  ...UNUSUAL_CHATS.map(([name, paneTitle, expectedText]): ScreenState => ({
    name: `chat-${name}`,
    scenario: 'chats',
    steps: [...openPane('Chat states', paneTitle), waitForText(expectedText)],
  })),
  {
    name: 'chat-overflow',
    scenario: 'overflow',
    steps: [
      ...openPane('Continuous integration runner', 'Migrate the billing service to version 3'),
      waitForText(/Batch 150/),
    ],
  },
];
