import { existsSync } from 'node:fs';

import { runProgram } from '../sshd/programs';
import {
  formatPane,
  formatSuccess,
  formatTab,
  formatWorkspace,
  HerdrApiError,
} from './herdrResponses';
import type { PaneTree } from './PaneTree';
import type { CommandLine, CommandName } from './parseCommandLine';

/** Resolves with the command's standard output. */
type CommandHandler = (tree: PaneTree, command: CommandLine) => Promise<string>;

const TMUX_KEY_NAMES = new Map([
  ...['Enter', 'Escape', 'Tab', 'Up', 'Down', 'Left', 'Right', ...'123456789'].map(
    (name) => [name.toLowerCase(), name] as const,
  ),
  ['shift+tab', 'BTab'],
  ['shift+left', 'S-Left'],
  ['ctrl+u', 'C-u'],
]);

function getTmuxKeyName(herdrKeyName: string): string {
  const keyName = TMUX_KEY_NAMES.get(herdrKeyName.toLowerCase());
  if (!keyName) throw new HerdrApiError('invalid_key', `unsupported key ${herdrKeyName}`);
  return keyName;
}

/** herdr silently ignores a directory that does not exist. */
function getDirectory({ options }: CommandLine): string | undefined {
  const directory = options['--cwd'];
  return directory?.startsWith('/') && existsSync(directory) ? directory : undefined;
}

async function listForegroundProcesses(shellId: number | undefined) {
  const output = await runProgram('ps', ['-A', '-o', 'pid=,pgid=,tpgid=,comm=']);
  const rows = output.split('\n').map((line) => line.trim().split(/ +/));
  const foregroundGroupId = rows.find(([pid]) => Number(pid) === shellId)?.[2];
  return rows
    .filter(([, groupId]) => groupId === foregroundGroupId)
    .map(([pid, , , name]) => ({ pid: Number(pid), name }));
}

const readPane: CommandHandler = async (tree, { target, options }) => {
  const { paneId } = tree.getPane(target);
  if (options['--source'] === 'detection') return tree.backend.capturePane(paneId);
  if (options['--source'] !== 'recent' || options['--format'] !== 'ansi') {
    throw new HerdrApiError('invalid_request', 'this read could scroll the agent on the desktop');
  }
  const rows = (await tree.backend.capturePane(paneId, '-e', '-S', '-')).trimEnd().split('\n');
  return `${rows.slice(-Number(options['--lines'] ?? 80)).join('\r\n')}\r\n`;
};

const splitPane: CommandHandler = async (tree, command) => {
  const source = tree.getPane(command.target);
  const direction = command.options['--direction'];
  if (direction === 'right') source.width = Math.ceil(source.width / 2);
  else if (direction === 'down') source.height = Math.ceil(source.height / 2);
  else throw new HerdrApiError('invalid_request', `invalid direction ${direction}`);
  const { workspaceId, tabId, width, height } = source;
  await tree.backend.resizePane(source.paneId, width, height);
  const directory = getDirectory(command) ?? source.directory;
  const pane = await tree.createPane({ workspaceId, tabId, width, height, directory });
  return formatSuccess({ type: 'pane_info', pane: formatPane(pane) });
};

export const PANE_COMMAND_HANDLERS: Partial<Record<CommandName, CommandHandler>> = {
  'pane read': readPane,
  'pane split': splitPane,

  async 'pane process-info'(tree, { options }) {
    await tree.synchronize();
    const { paneId, processId } = tree.getPane(options['--pane']);
    const processInfo = {
      pane_id: paneId,
      shell_pid: processId,
      foreground_processes: await listForegroundProcesses(processId),
    };
    return formatSuccess({ type: 'pane_process_info', process_info: processInfo });
  },

  async 'pane send-keys'(tree, { target, text }) {
    await tree.backend.sendKeys(tree.getPane(target).paneId, text.map(getTmuxKeyName));
    return '';
  },

  async 'pane send-text'(tree, { target, text }) {
    await tree.backend.sendBytes(tree.getPane(target).paneId, Buffer.from(text.join(' ')));
    return '';
  },

  async 'pane rename'(tree, { target, text }) {
    const pane = tree.getPane(target);
    const label = text.join(' ');
    pane.label = label === '--clear' ? undefined : label.trim() || undefined;
    return formatSuccess({ type: 'pane_info', pane: formatPane(pane) });
  },

  async 'pane close'(tree, { target }) {
    await tree.closePane(target);
    return formatSuccess({ type: 'ok' });
  },

  async 'tab create'(tree, command) {
    const { '--workspace': workspaceId, '--label': tabLabel } = command.options;
    if (!tree.panes.some((pane) => pane.workspaceId === workspaceId)) {
      throw new HerdrApiError('workspace_not_found', `workspace ${workspaceId} not found`);
    }
    const pane = await tree.createPane({ workspaceId, tabLabel, directory: getDirectory(command) });
    const tab = formatTab(pane, tree.panes);
    return formatSuccess({ type: 'tab_created', tab, root_pane: formatPane(pane) });
  },

  async 'workspace create'(tree, command) {
    const workspaceLabel = command.options['--label'];
    const pane = await tree.createPane({ workspaceLabel, directory: getDirectory(command) });
    return formatSuccess({
      type: 'workspace_created',
      workspace: formatWorkspace(pane, tree.panes),
      tab: formatTab(pane, tree.panes),
      root_pane: formatPane(pane),
    });
  },
};
