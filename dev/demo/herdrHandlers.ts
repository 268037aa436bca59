import { WRITE_EXIT_CODES } from '../../src/services/multiplexers/screenGuard';
import { DIRECTORY_NOT_FOUND_EXIT_CODE } from '../../src/services/multiplexers/startDirectory';
import type { ExecResult, RemoteCommand } from '../../src/services/ssh/SshTransport';
import { formatError, formatPane, formatSuccess } from '../herdr/herdrResponses';
import { checkGuard } from './checkGuard';
import type { DemoHost } from './DemoHost';
import type { PaneLocation } from './DemoMultiplexer';
import type { DemoPane } from './DemoPane';
import { parseKeyName } from './herdrKeys';
import { createModelPane, formatSnapshotResponse, readHerdrRecords } from './herdrRecords';
import { attachHerdrPane } from './herdrTerminal';
import { runWatcher } from './runWatcher';

/** `args` are the arguments after the binary path, the session name and the pane id. */
type PaneHandler = (pane: DemoPane, args: string[], stdin: string) => Partial<ExecResult> | void;

const PANE_NOT_FOUND = { exitCode: 1, stderr: formatError('pane_not_found', 'pane not found') };

function findLocation(host: DemoHost, paneId = ''): PaneLocation | undefined {
  return host.multiplexers.herdr.findLocation(Number(paneId.split(':p')[1]));
}

const PANE_HANDLERS: Record<string, PaneHandler> = {
  'herdr-read-screen': (pane) => ({ stdout: pane.capture() }),
  'herdr-read-history': (pane, [lineCount]) => ({ stdout: pane.capture(Number(lineCount)) }),
  'herdr-read-layouts': (pane) => ({ stdout: formatSnapshotResponse(pane.host) }),
  'herdr-process-info': (pane) => ({
    stdout: formatSuccess({ process_info: { shell_pid: pane.processId } }),
  }),
  'herdr-rename-pane': (pane, [title = '']) => pane.rename(title),
  'herdr-close-pane': (pane) => pane.close(),
  'herdr-write': (pane, args, stdin) => {
    if (!checkGuard(pane.capture(), args)) return { exitCode: WRITE_EXIT_CODES.screenChanged };
    const [inputType, keyName = ''] = args.slice(-2);
    return inputType === 'key' ? pane.sendKey(parseKeyName(keyName)) : pane.paste(stdin);
  },
};

/** A demo pane always has room, so the app asks for a split or a workspace and never for a tab. */
function createPane(host: DemoHost, { args }: RemoteCommand): Partial<ExecResult> {
  const [, , path, objectType, , sourcePaneId] = args;
  const source = findLocation(host, sourcePaneId);
  if (objectType === 'pane' && !source) return PANE_NOT_FOUND;
  const directory = host.resolveDirectory(path || (source?.pane.getDirectory() ?? '~'));
  if (!directory) return { exitCode: DIRECTORY_NOT_FOUND_EXIT_CODE };
  const location = host.multiplexers.herdr.addPane(
    source?.group.name ?? `workspace ${host.allocateNumber()}`,
    source?.window.name ?? '1',
    { directory },
  );
  const pane = formatPane(createModelPane(location));
  return { stdout: formatSuccess(source ? { pane } : { root_pane: pane }) };
}

export function installHerdrHandlers(host: DemoHost): void {
  const { execHandlers, channelHandlers } = host.sshHost;
  for (const [name, handler] of Object.entries(PANE_HANDLERS)) {
    execHandlers.set(name, ({ args: [, , paneId, ...args], stdin = '' }) => {
      const location = findLocation(host, paneId);
      return location ? (handler(location.pane, args, stdin) ?? {}) : PANE_NOT_FOUND;
    });
  }
  execHandlers.set('herdr-snapshot', () => ({ stdout: readHerdrRecords(host) }));
  execHandlers.set('herdr-create-pane', (command) => createPane(host, command));
  execHandlers.set('herdr-remove-stale-clients', () => ({}));

  channelHandlers.set('herdr-watch', ({ args: [, nonce = ''] }, channel) => {
    let printedRecords = '';
    // The complete records are a valid delta.
    return runWatcher(host, channel, nonce, () => {
      const previousRecords = printedRecords;
      printedRecords = readHerdrRecords(host);
      return printedRecords === previousRecords ? '' : printedRecords;
    });
  });
  channelHandlers.set('herdr-attach', ({ args }, channel) =>
    attachHerdrPane(findLocation(host, args[2])?.pane, args, channel),
  );
}
