import type { AgentMode } from '../../../src/types/agent';
import type { AgentRequest, ConversationEntry, RecordContext, RequestOutcome } from '../agentTypes';
import { createHunks } from '../fileChanges';
import { resolvePath } from '../textLayout';

export const CLAUDE_CODE_VERSION = '2.1.362';

const PERMISSION_MODES: Record<AgentMode, string> = {
  Manual: 'default',
  Edits: 'acceptEdits',
  Plan: 'plan',
  Auto: 'auto',
  Bypass: 'bypassPermissions',
};
const REJECTION_TEXT =
  "The user doesn't want to proceed with this tool use. The tool use was rejected.";

type EntryOfType<Type> = Extract<ConversationEntry, { type: Type }>;

function createToolUse(request: AgentRequest, directory: string): { name: string; input: object } {
  switch (request.type) {
    case 'command':
      return {
        name: 'Bash',
        input: { command: request.command, description: request.description },
      };
    case 'edit': {
      const input = {
        file_path: resolvePath(directory, request.path),
        old_string: request.oldText,
        new_string: request.newText,
      };
      return { name: 'Edit', input };
    }
    case 'create':
      return {
        name: 'Write',
        input: { file_path: resolvePath(directory, request.path), content: request.content },
      };
    case 'read':
      return { name: 'Read', input: { file_path: resolvePath(directory, request.path) } };
    case 'tool':
      return { name: `mcp__${request.serverName}__${request.toolName}`, input: request.input };
    case 'questions': {
      const questions = request.questions.map(
        ({ text, header, options, isMultiSelect = false }) => ({
          question: text,
          header,
          options,
          multiSelect: isMultiSelect,
        }),
      );
      return { name: 'AskUserQuestion', input: { questions } };
    }
    case 'plan':
      return { name: 'ExitPlanMode', input: { plan: request.plan } };
    default:
      return { name: 'Workflow', input: {} };
  }
}

function createToolOutput(request: AgentRequest, outcome: RequestOutcome, directory: string) {
  switch (request.type) {
    case 'command': {
      const stdout = request.output ?? '';
      return { content: stdout, toolUseResult: { stdout, stderr: '', interrupted: false } };
    }
    case 'edit':
    case 'create': {
      const filePath = resolvePath(directory, request.path);
      const details =
        request.type === 'edit'
          ? {
              oldString: request.oldText,
              newString: request.newText,
              structuredPatch: createHunks(request),
            }
          : { type: 'create', content: request.content, structuredPatch: [] };
      return {
        content: `The file ${filePath} has been updated successfully.`,
        toolUseResult: { filePath, ...details },
      };
    }
    case 'read': {
      const lines = (request.content ?? '').split('\n');
      const file = {
        filePath: resolvePath(directory, request.path),
        content: request.content,
        numLines: lines.length,
      };
      return {
        content: lines.map((line, index) => `${index + 1}\t${line}`).join('\n'),
        toolUseResult: { type: 'text', file },
      };
    }
    case 'questions': {
      const answers = outcome.type === 'answered' ? outcome.answers : [];
      const pairs = request.questions.map(({ text }, index) => [text, answers[index] ?? '']);
      return {
        content: `The user answered: ${pairs.map(([text, answer]) => `"${text}"="${answer}"`).join(', ')}.`,
        toolUseResult: {
          ...createToolUse(request, directory).input,
          answers: Object.fromEntries(pairs),
        },
      };
    }
    case 'plan':
      return { content: 'User has approved your plan.', toolUseResult: { plan: request.plan } };
    default:
      return { content: (request.type === 'tool' && request.output) || 'Done', toolUseResult: {} };
  }
}

function createUserRecord(content: unknown, fields: object = {}): object {
  return { type: 'user', message: { role: 'user', content }, ...fields };
}

function createAssistantRecord(block: object, context: RecordContext): object {
  const id = `msg_${context.createUuid()}`;
  const message = {
    id,
    type: 'message',
    role: 'assistant',
    model: 'claude-opus-5-6',
    content: [block],
  };
  return { type: 'assistant', message };
}

function createPromptRecords(
  { text, images = [], isDuringTurn }: EntryOfType<'user'>,
  mode: AgentMode,
): object[] {
  const imageBlocks = images.map(({ base64Data }) => ({
    type: 'image',
    source: { type: 'base64', media_type: 'image/png', data: base64Data },
  }));
  const content = images.length > 0 ? [{ type: 'text', text }, ...imageBlocks] : text;
  const origin = { kind: 'human' };
  if (isDuringTurn) {
    return [
      { type: 'queue-operation', operation: 'enqueue', content: text },
      { type: 'queue-operation', operation: 'remove', reason: 'absorbed_mid_turn' },
      {
        type: 'attachment',
        attachment: { type: 'queued_command', commandMode: 'prompt', prompt: content, origin },
      },
    ];
  }
  return [
    createUserRecord(content, {
      permissionMode: PERMISSION_MODES[mode],
      origin,
      promptSource: 'typed',
    }),
    ...images.map(({ path }) =>
      createUserRecord([{ type: 'text', text: `[Image: source: ${path}]` }], { isMeta: true }),
    ),
  ];
}

function createResultRecords(
  { callId, request, outcome }: EntryOfType<'result'>,
  directory: string,
): object[] {
  const block = { type: 'tool_result', tool_use_id: `toolu_${callId}` };
  if (outcome.type !== 'denied') {
    const { content, toolUseResult } = createToolOutput(request, outcome, directory);
    return [createUserRecord([{ ...block, content }], { toolUseResult })];
  }
  const rejection = createUserRecord([{ ...block, content: REJECTION_TEXT, is_error: true }], {
    toolUseResult: 'User rejected tool use',
    toolDenialKind: 'user-rejected',
    userFeedback: outcome.text,
  });
  const marker = createUserRecord([
    { type: 'text', text: '[Request interrupted by user for tool use]' },
  ]);
  return outcome.text
    ? [rejection]
    : [rejection, marker, { type: 'system', subtype: 'turn_duration' }];
}

function createEntryRecords(entry: ConversationEntry, context: RecordContext): object[] {
  switch (entry.type) {
    case 'user':
      return createPromptRecords(entry, context.mode);
    case 'agent':
      return [createAssistantRecord({ type: 'text', text: entry.text }, context)];
    case 'call': {
      const toolUse = createToolUse(entry.request, context.directory);
      return [
        createAssistantRecord(
          { type: 'tool_use', id: `toolu_${entry.callId}`, ...toolUse },
          context,
        ),
      ];
    }
    case 'result':
      return createResultRecords(entry, context.directory);
    case 'slashCommand': {
      const [name = '', ...args] = entry.text.split(' ');
      const tags = `<command-name>${name}</command-name>\n<command-message>${name.slice(1)}</command-message>\n<command-args>${args.join(' ')}</command-args>`;
      return [createUserRecord(tags)];
    }
    case 'interrupt':
      return [createUserRecord([{ type: 'text', text: '[Request interrupted by user]' }])];
    case 'turnEnd':
      return [{ type: 'system', subtype: 'turn_duration' }];
  }
}

export function createClaudeCodeRecords(
  entry: ConversationEntry,
  context: RecordContext,
): object[] {
  const { sessionId, title } = context;
  const records = createEntryRecords(entry, context).map((record) => ({
    parentUuid: null,
    isSidechain: false,
    ...record,
    uuid: context.createUuid(),
    timestamp: new Date(context.time).toISOString(),
    cwd: context.directory,
    sessionId,
    version: CLAUDE_CODE_VERSION,
  }));
  const hasTitleRecord = title !== undefined && entry.type === 'user';
  return hasTitleRecord ? [...records, { type: 'ai-title', aiTitle: title, sessionId }] : records;
}
