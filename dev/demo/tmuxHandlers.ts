import { WRITE_EXIT_CODES } from '../../src/services/multiplexers/screenGuard';
import { DIRECTORY_NOT_FOUND_EXIT_CODE } from '../../src/services/multiplexers/startDirectory';
import { PANE_CLOSED_EXIT_CODE } from '../../src/services/multiplexers/tmux/terminalScripts';
import type { ExecResult } from '../../src/services/ssh/SshTransport';
import type { KeyName } from '../../src/types/paneWrite';
import { attachPane } from './attachPane';
import { checkGuard } from './checkGuard';
import type { DemoHost } from './DemoHost';
import type { PaneLocation } from './DemoMultiplexer';
import { runWatcher } from './runWatcher';
import { formatPaneId, formatRecordChanges, readTmuxRecords } from './tmuxRecords';

const KEYS_BY_TMUX_NAME: Record<string, KeyName> = {
  BTab: 'ShiftTab',
  'S-Left': 'ShiftLeft',
  'C-u': 'CtrlU',
};

/** `args` are the arguments after the binary path and the pane id. */
type PaneHandler = (location: PaneLocation, args: string[]) => Partial<ExecResult> | void;

function findLocation(host: DemoHost, paneId = ''): PaneLocation | undefined {
  return host.multiplexers.tmux.findLocation(Number(paneId.slice(1)));
}

function createPane(
  host: DemoHost,
  groupName: string,
  windowName: string,
  path: string,
): Partial<ExecResult> {
  const directory = host.resolveDirectory(path);
  if (!directory) return { exitCode: DIRECTORY_NOT_FOUND_EXIT_CODE };
  const { pane } = host.multiplexers.tmux.addPane(groupName, windowName, { directory });
  return { stdout: `${formatPaneId(pane)}\n` };
}

const PANE_HANDLERS: Record<string, PaneHandler> = {
  'tmux-capture': ({ pane }, [historyLineCount]) => ({
    stdout: `${pane.replyToken}\n${pane.capture(Number(historyLineCount))}`,
  }),
  'tmux-list-processes': ({ pane }) => ({ stdout: `${pane.processId}\n` }),
  'tmux-resolve-write': ({ pane }, [expectedToken, cancelledToken = '']) => {
    if (pane.replyToken === expectedToken) pane.replyToken = cancelledToken;
    return { stdout: `${pane.replyToken}\n` };
  },
  'tmux-scroll': ({ pane }, [, direction, lineCount]) =>
    pane.scroll((direction === 'up' ? -1 : 1) * Number(lineCount)),
  'tmux-leave-copy-mode': ({ pane }) => pane.scroll(pane.scrollOffset),
  'tmux-rename-pane': ({ pane }, [title = '']) => pane.rename(title),
  'tmux-close-pane': ({ pane }) => pane.close(),
  'tmux-create-pane': ({ group, window, pane }, [path]) =>
    createPane(pane.host, group.name, window.name, path || pane.getDirectory()),
};

function writeToPane(host: DemoHost, args: readonly string[], stdin = ''): Partial<ExecResult> {
  const [, paneId, expectedToken, newToken = '', inputType, keyName = '', ...guardArguments] = args;
  const pane = findLocation(host, paneId)?.pane;
  if (!pane || !checkGuard(pane.capture(), guardArguments))
    return { exitCode: WRITE_EXIT_CODES.screenChanged };
  if (pane.replyToken !== expectedToken) return { exitCode: WRITE_EXIT_CODES.conflict };
  pane.replyToken = newToken;
  if (inputType === 'paste') pane.paste(stdin);
  else pane.sendKey(KEYS_BY_TMUX_NAME[keyName] ?? (keyName as KeyName));
  return {};
}

export function installTmuxHandlers(host: DemoHost): void {
  const { execHandlers, channelHandlers } = host.sshHost;
  for (const [name, handler] of Object.entries(PANE_HANDLERS)) {
    execHandlers.set(name, ({ args: [, paneId, ...args] }) => {
      const location = findLocation(host, paneId);
      if (!location) return { exitCode: 1, stderr: `can't find pane: ${paneId}\n` };
      return handler(location, args) ?? {};
    });
  }
  execHandlers.set('tmux-write', ({ args, stdin }) => writeToPane(host, args, stdin));
  execHandlers.set('tmux-snapshot', () => ({
    stdout: [...readTmuxRecords(host).values()].join(''),
  }));
  execHandlers.set('tmux-remove-stale-clients', () => ({}));
  execHandlers.set('tmux-create-session', ({ args: [, path = ''] }) => {
    const groups = new Set(host.multiplexers.tmux.listLocations().map(({ group }) => group));
    return createPane(host, `${groups.size}`, 'zsh', path);
  });

  channelHandlers.set('tmux-watch', ({ args: [, , nonce = ''] }, channel) => {
    let printedRecords = new Map<string, string>();
    return runWatcher(host, channel, nonce, () => {
      const previousRecords = printedRecords;
      printedRecords = readTmuxRecords(host);
      return formatRecordChanges(previousRecords, printedRecords);
    });
  });
  channelHandlers.set('tmux-attach', ({ args: [, paneId] }, channel) => {
    const pane = findLocation(host, paneId)?.pane;
    if (pane) return attachPane(pane, channel, PANE_CLOSED_EXIT_CODE);
    channel.exit(PANE_CLOSED_EXIT_CODE);
    return {};
  });
}
