import type {
  AgentProfile,
  AgentRequest,
  AgentState,
  ConversationEntry,
  Dialog,
  Question,
} from '../agentTypes';
import { createUnrecognizedDialog } from '../createUnrecognizedDialog';
import { countChangedLines, formatNumberedDiff } from '../fileChanges';
import { getBaseName, resolvePath, stripMarkdown, wrapText } from '../textLayout';
import {
  createAsyncQuestionDialog,
  createCommandDialog,
  createEditDialog,
  createModelMenu,
  createPlanDialog,
  createToolDialog,
  createTrustDialog,
} from './codexDialogs';
import { formatReadCommand, renderRows, wrapIndented } from './codexLayout';
import { CODEX_VERSION, createCodexRecords } from './codexRecords';
import { QuestionDialog } from './QuestionDialog';

const DIFF_PREVIEW_LINE_COUNT = 3;
const INTERRUPTED_TEXT = 'Conversation interrupted - use /feedback if something went wrong';

function createDialog(request: AgentRequest, { directory }: AgentState): Dialog {
  switch (request.type) {
    case 'command':
      return createCommandDialog(request.command, request.description);
    case 'read':
      return createCommandDialog(formatReadCommand(request.path));
    case 'edit':
    case 'create':
      return createEditDialog(resolvePath(directory, request.path));
    case 'tool':
      return createToolDialog(request);
    case 'questions':
      return new QuestionDialog(request.questions);
    case 'asyncQuestion':
      return createAsyncQuestionDialog(request.question);
    case 'plan':
      return createPlanDialog();
    case 'trust':
      return createTrustDialog(directory);
    case 'unrecognized':
      return createUnrecognizedDialog(request.text);
  }
}

function renderCall(request: AgentRequest, columnCount: number): string[] {
  switch (request.type) {
    case 'command':
      return ['', `    ▸ Running ${request.command.split('\n')[0]}`];
    case 'read':
      return ['', `    ▸ Read ${request.path}`];
    case 'edit':
    case 'create': {
      const counts = `(+${countChangedLines(request, '+')} -${countChangedLines(request, '-')})`;
      const changedRows = formatNumberedDiff(request).filter((row) => /^\s*\d+ [+-]/.test(row));
      return [
        '',
        `• ${request.type === 'edit' ? 'Edited' : 'Added'} ${request.path} ${counts}`,
        ...changedRows.slice(0, DIFF_PREVIEW_LINE_COUNT).map((row) => `   ${row}`),
        '    + Show details',
      ];
    }
    case 'tool':
      return ['', `    ▸ Calling ${request.serverName}.${request.toolName}`];
    case 'asyncQuestion': {
      const { text, options } = request.question;
      return [
        '',
        ...wrapText(text, columnCount, '? '),
        '',
        ...options.map(({ label }) => `  • ${label}`),
      ];
    }
    case 'plan':
      return ['', '• Proposed Plan', '', ...wrapIndented(stripMarkdown(request.plan), columnCount)];
    default:
      return [];
  }
}

function renderEntry(entry: ConversationEntry, columnCount: number): string[] {
  switch (entry.type) {
    case 'user':
      return ['', ...wrapText(entry.text, columnCount, '› ')];
    case 'agent':
      return ['', ...wrapText(stripMarkdown(entry.text), columnCount, '• ')];
    case 'call':
      return renderCall(entry.request, columnCount);
    case 'result': {
      const { outcome, request } = entry;
      if (outcome.type === 'answered')
        return ['', ...wrapText(outcome.answers.join('\n'), columnCount, '• answer: ')];
      const isInterrupted = outcome.type === 'denied' && !['tool', 'plan'].includes(request.type);
      return isInterrupted ? renderEntry({ type: 'interrupt' }, columnCount) : [];
    }
    case 'slashCommand':
      return [];
    case 'interrupt':
      return ['', ...wrapText(INTERRUPTED_TEXT, columnCount, '■ ')];
    case 'turnEnd':
      return ['', '  Worked for 12s'];
  }
}

function renderUnfocusedQuestion({ text, options }: Question, columnCount: number): string[] {
  const rows = options.map(({ label }) => ({ label }));
  return [
    ...wrapIndented(`Questions · 1 of 1\n${text}`, columnCount),
    '',
    ...renderRows({ rows, cursorIndex: -1 }, columnCount, '  '),
    '',
    '  shift+← to answer',
    '',
  ];
}

function renderInputArea(state: AgentState, draftText: string, columnCount: number): string[] {
  const rule = '─'.repeat(columnCount);
  const directory = state.directory.replace(state.homeDirectory, '~');
  return [
    '',
    ...(state.asyncQuestion ? renderUnfocusedQuestion(state.asyncQuestion, columnCount) : [rule]),
    ...wrapText(draftText || 'Ask Codex to do anything', columnCount, '› '),
    rule,
    `  ${['GPT-6.3 Astra default', directory, state.title].filter(Boolean).join(' · ')}`,
    `  ← for agents · ${state.mode === 'Plan' ? 'Plan mode' : '? for shortcuts'}`,
  ];
}

export const codexProfile: AgentProfile = {
  processName: 'codex',
  usesAlternateScreen: true,
  getNextMode({ mode, turnStartedAt }) {
    if (turnStartedAt !== undefined) return mode;
    return mode === 'Plan' ? 'Manual' : 'Plan';
  },
  createDialog,
  createModelMenu,
  renderBanner: ({ directory }) => [
    '',
    `  >_ OpenAI Codex (v${CODEX_VERSION})`,
    `     ${directory}`,
  ],
  renderEntry,
  renderSpinner(elapsedMs) {
    const elapsedSeconds = Math.floor(elapsedMs / 1000);
    return `${elapsedSeconds % 2 === 0 ? '•' : '◦'} Working (${elapsedSeconds}s • esc to interrupt)`;
  },
  renderInputArea,
  formatTitle({ title, directory, turnStartedAt }, openRequest) {
    if (openRequest?.type === 'trust') return undefined;
    const idleTitle = [title, getBaseName(directory)].filter(Boolean).join(' | ');
    if (turnStartedAt === undefined || openRequest?.type === 'plan') return idleTitle;
    return openRequest ? `[ ! ] Action Required | ${idleTitle}` : `⠋ ${idleTitle}`;
  },
  getTranscriptPath({ homeDirectory, sessionId, sessionStartedAt }) {
    const timestamp = new Date(sessionStartedAt).toISOString().slice(0, 19).replaceAll(':', '-');
    const datePath = timestamp.slice(0, 10).replaceAll('-', '/');
    return `${homeDirectory}/.codex/sessions/${datePath}/rollout-${timestamp}-${sessionId}.jsonl`;
  },
  createRecords: createCodexRecords,
};
