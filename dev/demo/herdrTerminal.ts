import { Buffer } from 'buffer';

import type { FakeHostChannel, FakeProcess } from '../fakes/FakeSshHost';
import { formatJsonLine } from '../herdr/herdrResponses';
import { parseTerminalInput } from '../herdr/parseTerminalInput';
import { attachPane } from './attachPane';
import type { DemoPane } from './DemoPane';
import { parseKeyName } from './herdrKeys';

const KEY_LINE_PREFIX = 'key ';

/** Does what the attach script does. `args` end with the options of `terminal session control`. */
export function attachHerdrPane(
  pane: DemoPane | undefined,
  args: readonly string[],
  channel: FakeHostChannel,
): FakeProcess {
  const close = (reason: string) =>
    channel.write(formatJsonLine({ type: 'terminal.closed', reason }));
  if (!pane) {
    close('terminal target not found');
    return {};
  }

  const getOption = (name: string) => Number(args[args.indexOf(name) + 1]);
  const terminal = attachPane(pane, {
    size: { columnCount: getOption('--cols'), rowCount: getOption('--rows') },
    write(text) {
      const bytes = Buffer.from(text).toString('base64');
      channel.write(formatJsonLine({ type: 'terminal.frame', encoding: 'ansi', bytes }));
    },
    exit: () => close('terminal exited'),
  });

  const handleLine = (line: string): void => {
    if (line.startsWith(KEY_LINE_PREFIX)) {
      return pane.sendKey(parseKeyName(line.slice(KEY_LINE_PREFIX.length)));
    }
    const message = parseTerminalInput(line);
    switch (message.type) {
      case 'terminal.input':
        return terminal.onInput(Buffer.from(message.bytes, 'base64').toString());
      case 'terminal.resize':
        return terminal.onResize({ columnCount: message.cols, rowCount: message.rows });
      case 'terminal.scroll':
        return pane.scroll(message.direction === 'up' ? -message.lines : message.lines);
      case 'terminal.release':
        return close('detached');
    }
  };

  return {
    onInput: (text) => text.split('\n').filter(Boolean).forEach(handleLine),
    onClose: terminal.onClose,
  };
}
