import type { AgentMode } from '../../../src/types/agent';
import type {
  AgentProfile,
  AgentRequest,
  AgentState,
  ConversationEntry,
  Dialog,
} from '../agentTypes';
import { createUnrecognizedDialog } from '../createUnrecognizedDialog';
import { SPINNER_INTERVAL_MS } from '../formatFrame';
import { stripMarkdown, wrapText } from '../textLayout';
import {
  createModelMenu,
  createPermissionDialog,
  createPlanDialog,
  createTrustDialog,
} from './claudeCodeDialogs';
import { CLAUDE_CODE_VERSION, createClaudeCodeRecords } from './claudeCodeRecords';
import { QuestionDialog } from './QuestionDialog';

const SPINNER_GLYPHS = '·✢✳✶✻✽';
const OUTPUT_PREVIEW_LINE_COUNT = 3;
const INTERRUPTED_TEXT = 'Interrupted · What should Claude do instead?';

const MODE_FOOTERS: Record<AgentMode, string> = {
  Manual: '⏸ manual mode on',
  Edits: '⏵⏵ accept edits on (shift+tab to cycle)',
  Plan: '⏸ plan mode on (shift+tab to cycle)',
  Auto: '⏵⏵ auto mode on (shift+tab to cycle)',
  Bypass: '⏵⏵ bypass permissions on (shift+tab to cycle)',
};
const NEXT_MODES: Record<AgentMode, AgentMode> = {
  Manual: 'Edits',
  Edits: 'Plan',
  Plan: 'Auto',
  Auto: 'Manual',
  Bypass: 'Auto',
};

function createDialog(request: AgentRequest, state: AgentState): Dialog {
  switch (request.type) {
    case 'questions':
      return new QuestionDialog(request.questions);
    case 'plan':
      return createPlanDialog(request.plan);
    case 'trust':
      return createTrustDialog(state.directory);
    case 'unrecognized':
      return createUnrecognizedDialog(request.text);
    case 'asyncQuestion':
      throw new RangeError('Claude Code has no request of type asyncQuestion');
    default:
      return createPermissionDialog(request);
  }
}

function formatCallHeading(request: AgentRequest): string | undefined {
  switch (request.type) {
    case 'command':
      return `Bash(${request.command.split('\n')[0]})`;
    case 'edit':
      return `Update(${request.path})`;
    case 'create':
      return `Write(${request.path})`;
    case 'read':
      return `Read(${request.path})`;
    case 'tool':
      return `${request.serverName} - ${request.toolName} (MCP)`;
    default:
      return undefined;
  }
}

function formatResult({
  request,
  outcome,
}: Extract<ConversationEntry, { type: 'result' }>): string {
  if (outcome.type === 'denied') return outcome.text ?? INTERRUPTED_TEXT;
  if (outcome.type === 'answered') return outcome.answers.map((answer) => `→ ${answer}`).join('\n');
  const output = ('output' in request && request.output) || 'Done';
  return output.split('\n').slice(0, OUTPUT_PREVIEW_LINE_COUNT).join('\n');
}

function renderEntry(entry: ConversationEntry, columnCount: number): string[] {
  switch (entry.type) {
    case 'user':
    case 'slashCommand':
      return ['', ...wrapText(entry.text, columnCount, '❯ ')];
    case 'agent':
      return ['', ...wrapText(stripMarkdown(entry.text), columnCount, '⏺ ')];
    case 'call': {
      const heading = formatCallHeading(entry.request);
      return heading ? ['', `⏺ ${heading}`] : [];
    }
    case 'result':
      return wrapText(formatResult(entry), columnCount, '  ⎿  ');
    case 'interrupt':
      return wrapText(INTERRUPTED_TEXT, columnCount, '  ⎿  ');
    case 'turnEnd':
      return ['', '✻ Worked for 12s'];
  }
}

export const claudeCodeProfile: AgentProfile = {
  processName: 'claude',
  usesAlternateScreen: false,
  getNextMode: ({ mode }) => NEXT_MODES[mode],
  createDialog,
  createModelMenu,
  renderBanner: ({ directory }) => [` Claude Code v${CLAUDE_CODE_VERSION}`, ` ${directory}`],
  renderEntry,
  renderSpinner(elapsedMs) {
    const glyph =
      SPINNER_GLYPHS[Math.floor(elapsedMs / SPINNER_INTERVAL_MS) % SPINNER_GLYPHS.length];
    return `${glyph} Thinking… (${Math.floor(elapsedMs / 1000)}s · ↓ 1.2k tokens)`;
  },
  renderInputArea: ({ mode, turnStartedAt }, draftText, columnCount) => [
    '',
    '─'.repeat(columnCount),
    ...wrapText(draftText, columnCount, '❯ '),
    '─'.repeat(columnCount),
    `  ${MODE_FOOTERS[mode]}${turnStartedAt === undefined ? '' : ' · esc to interrupt'}`,
  ],
  formatTitle({ title = 'Claude Code', turnStartedAt }, openRequest) {
    if (openRequest?.type === 'trust') return undefined;
    return `${turnStartedAt === undefined || openRequest ? '✳' : '◐'} ${title}`;
  },
  getTranscriptPath: ({ homeDirectory, directory, sessionId }) =>
    `${homeDirectory}/.claude/projects/${directory.replace(/[^a-zA-Z0-9]/g, '-')}/${sessionId}.jsonl`,
  createRecords: createClaudeCodeRecords,
};
