import type { DemoHost } from './DemoHost';
import type { DemoPane } from './DemoPane';
import { runWatcher } from './runWatcher';

const PAGE_LINE_COUNT = 80;

/** Does what `print_page` does, with string indexes as offsets and without shortening. */
function formatPage(text: string, startOffset: number, endOffset: number): string {
  const lines = text.slice(startOffset, endOffset).split('\n').slice(0, -1).slice(-PAGE_LINE_COUNT);
  const pageOffset = lines.reduce((offset, line) => offset - line.length - 1, endOffset);
  let offset = pageOffset;
  const records = lines.map((line) => {
    const record = `${offset} ${line}\n`;
    offset += line.length + 1;
    return record;
  });
  return `${records.join('')}page ${pageOffset} ${endOffset}\n`;
}

/** Returns a function that does what `print_changes` does. Demo transcripts are only appended to. */
function createChangeReader(host: DemoHost, args: readonly string[]): () => string {
  const [path = '', , , initialOffset, checksum] = args;
  let offset = checksum ? Number(initialOffset) : undefined;
  return () => {
    const text = host.files.get(path);
    if (text === undefined) return 'unreadable\n';
    if (text.length === offset) return '';
    const output = `${offset === undefined ? 'reset\n' : ''}${formatPage(text, offset ?? 0, text.length)}`;
    offset = text.length;
    return `${output}checksum ${offset}\n`;
  };
}

function findPane(host: DemoHost, sessionId: string, processIds: string[]): DemoPane | undefined {
  return host
    .listPanes()
    .find((pane) =>
      sessionId
        ? pane.agent?.state.sessionId === sessionId
        : processIds.includes(String(pane.processId)),
    );
}

export function installTranscriptHandlers(host: DemoHost): void {
  const { execHandlers, channelHandlers } = host.sshHost;

  execHandlers.set('locate-claude-code-transcript', ({ args: [sessionId = '', ...processIds] }) => {
    const pane = findPane(host, sessionId, processIds);
    if (!pane?.agent || !pane.getSessionFile()) return {};
    const path = pane.getTranscriptPath();
    return { stdout: `session ${pane.agent.state.sessionId}\n${path ? `path ${path}\n` : ''}` };
  });

  execHandlers.set('locate-codex-transcript', ({ args: [threadId = '', , , , ...processIds] }) => {
    const path = findPane(host, threadId, processIds)?.getTranscriptPath();
    if (!path) return {};
    return { stdout: threadId ? `path ${path}\n` : `source process\ncandidate other ${path}\n` };
  });

  execHandlers.set('read-transcript-page', ({ args: [path = '', , , endOffset] }) => {
    const text = host.files.get(path);
    return text === undefined
      ? { exitCode: 1 }
      : { stdout: formatPage(text, 0, Number(endOffset)) };
  });

  execHandlers.set('read-transcript-changes', ({ args }) => ({
    stdout: createChangeReader(host, args)(),
  }));

  channelHandlers.set('follow-transcript', ({ args }, channel) =>
    runWatcher(host, channel, args.at(-1) ?? '', createChangeReader(host, args)),
  );
}
