import { Transcript } from '../../agents/transcripts/Transcript';
import { parsePage } from '../parsePage';
import {
  listProcessArguments,
  readLabeledValues,
  runLocateCommand,
  type TranscriptLocation,
  type TranscriptLocator,
  validateSessionId,
} from './TranscriptLocator';
import { createCodexLocateCommand } from './codexLocateCommand';
import { isNewThreadScreen, selectCandidate, type TranscriptCandidate } from './codexScreenMatch';

const TITLE_SEPARATOR = ' | ';
const TITLE_STATUS = /^(?:[\u2800-\u28ff] |\[ . \] Action Required \| )/;
/** With `thread-id` in `tui.terminal_title`, the title shows the beginning of the id. */
const TITLE_THREAD_ID = /\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{4,12}/;
const CANDIDATE_HEADER = /^(named|other) (\/.*)/;

export const codexLocator: TranscriptLocator = {
  async locateTranscript(transport, target) {
    const { agentSessionId, terminalTitle, path: directory } = target.snapshot;
    const threadId = validateSessionId(agentSessionId) ?? TITLE_THREAD_ID.exec(terminalTitle)?.[0];
    const threadName = getThreadName(terminalTitle);
    const { agentStatus, prompt, isMenuOpen } = target.pane;
    // A menu can hide the conversation, or show a preview of another thread.
    const screenText = isMenuOpen ? '' : target.snapshot.screenText;
    const isNewThread =
      prompt?.subject === 'trust' || (agentStatus === 'idle' && isNewThreadScreen(screenText));
    if (!threadId && isNewThread) return { status: 'empty' };

    const processIds = threadId ? [] : await listProcessArguments(target);
    const command = createCodexLocateCommand({ threadId, threadName, directory, processIds });
    const output = await runLocateCommand(transport, command);
    if (!threadId) return chooseTranscript(output, screenText);
    const [path] = readLabeledValues(output, 'path');
    return path ? { status: 'found', path, evidence: 'sessionId' } : { status: 'empty' };
  },
  getSessionName: (terminalTitle) =>
    TITLE_THREAD_ID.exec(terminalTitle)?.[0] ?? getThreadName(terminalTitle),
};

/** The default title is `[status] thread name | project`, without the name before the first turn. */
function getThreadName(terminalTitle: string): string | undefined {
  const fields = terminalTitle.replace(TITLE_STATUS, '').split(TITLE_SEPARATOR);
  return fields.slice(0, -1).join(TITLE_SEPARATOR) || undefined;
}

function chooseTranscript(output: string, screenText: string): TranscriptLocation {
  const candidates = `\n${output}`.split('\ncandidate ').flatMap(parseCandidate);
  const isHeldOpen = readLabeledValues(output, 'source').includes('process');
  const isOnlyOpenFile = isHeldOpen && candidates.length === 1;
  const candidate = isOnlyOpenFile ? candidates[0] : selectCandidate(candidates, screenText);
  if (!candidate) return { status: 'unknown' };
  return { status: 'found', path: candidate.path, evidence: isOnlyOpenFile ? 'process' : 'screen' };
}

function parseCandidate(section: string): TranscriptCandidate[] {
  const [, naming, path] = CANDIDATE_HEADER.exec(section) ?? [];
  if (!path) return [];
  const transcript = new Transcript('codex');
  transcript.appendLines(parsePage(section)?.lines ?? []);
  const messageTexts = transcript.getConversation().messages.map((message) => message.text);
  return [{ path, isNamed: naming === 'named', messageTexts }];
}
