import type { AgentRequest, ConversationEntry, RecordContext } from '../agentTypes';
import { createHunks, type FileChange } from '../fileChanges';
import { resolvePath } from '../textLayout';
import { formatReadCommand } from './codexLayout';

export const CODEX_VERSION = '0.183.0';

type EntryOfType<Type> = Extract<ConversationEntry, { type: Type }>;

const TURN_ABORTED = createEvent({ type: 'turn_aborted', reason: 'interrupted' });

function createEvent(payload: object): object {
  return { type: 'event_msg', payload };
}

function createItem(type: string, id: string, fields: object): object {
  return createEvent({ type: 'item_completed', item: { type, id, ...fields } });
}

function createResponseItem(type: string, callId: string, fields: object): object {
  return { type: 'response_item', payload: { type, call_id: `call_${callId}`, ...fields } };
}

function createUserMessage(id: string, text: string, imagePaths: string[] = []): object {
  const images = imagePaths.map((path) => ({ type: 'local_image', path }));
  return createItem('UserMessage', id, {
    content: [...images, { type: 'text', text, text_elements: [] }],
  });
}

function createAgentMessage(id: string, text: string, fields: object = {}): object {
  return createItem('AgentMessage', id, {
    content: [{ type: 'Text', text }],
    phase: 'final_answer',
    ...fields,
  });
}

function formatChange(change: FileChange): object {
  if (change.type === 'create') return { type: 'add', content: `${change.content}\n` };
  const hunks = createHunks(change).map(
    ({ oldStart, oldLines, newStart, newLines, lines }) =>
      `@@ -${oldStart},${oldLines} +${newStart},${newLines} @@\n${lines.join('\n')}\n`,
  );
  return { type: 'update', unified_diff: hunks.join(''), move_path: null };
}

function createCallRecords({ callId, request }: EntryOfType<'call'>): object[] {
  switch (request.type) {
    case 'questions': {
      const questions = request.questions.map(({ header, text, options }) => ({
        id: header.toLowerCase(),
        header,
        question: text,
        options,
      }));
      return [
        createResponseItem('function_call', callId, {
          name: 'request_user_input',
          arguments: JSON.stringify({ questions }),
        }),
      ];
    }
    case 'asyncQuestion': {
      const title = request.question.text;
      const options = request.question.options.map((option) => option.label);
      const text = [title, ...options].join('\n- ');
      return [
        createAgentMessage(`call_${callId}`, text, {
          delivery: 'async',
          questions: [{ title, options }],
        }),
      ];
    }
    case 'plan':
      return [
        createItem('Plan', callId, { text: request.plan }),
        createEvent({ type: 'task_complete' }),
      ];
    case 'command': {
      const input = `text(await tools.exec_command(${JSON.stringify({ cmd: request.command })}));`;
      return [createResponseItem('custom_tool_call', callId, { name: 'exec', input })];
    }
    default:
      return [];
  }
}

function createToolItems(
  id: string,
  request: AgentRequest,
  isDenied: boolean,
  directory: string,
): object[] {
  switch (request.type) {
    case 'command':
    case 'read': {
      const [cmd, output, parsedCommand] =
        request.type === 'read'
          ? [
              formatReadCommand(request.path),
              request.content,
              { type: 'read', name: request.path, path: request.path },
            ]
          : [request.command, request.output, { type: 'unknown' }];
      const result = isDenied
        ? { status: 'declined' }
        : { status: 'completed', aggregated_output: output ?? '', exit_code: 0 };
      return [
        createItem('CommandExecution', id, {
          command: ['/bin/bash', '-lc', cmd],
          cwd: `file://${directory}`,
          parsed_cmd: [{ ...parsedCommand, cmd }],
          ...result,
        }),
      ];
    }
    case 'edit':
    case 'create': {
      const changes = { [resolvePath(directory, request.path)]: formatChange(request) };
      return isDenied ? [] : [createItem('FileChange', id, { changes, status: 'completed' })];
    }
    case 'tool': {
      const result = isDenied
        ? { status: 'failed', error: { message: 'user cancelled MCP tool call' } }
        : {
            status: 'completed',
            result: { content: [{ type: 'text', text: request.output ?? 'Done' }] },
          };
      return [
        createItem('McpToolCall', id, {
          server: request.serverName,
          tool: request.toolName,
          arguments: request.input,
          ...result,
        }),
      ];
    }
    default:
      return [];
  }
}

function createResultRecords(
  { callId, request, outcome }: EntryOfType<'result'>,
  directory: string,
): object[] {
  const isDenied = outcome.type === 'denied';
  const answers = outcome.type === 'answered' ? outcome.answers : [];
  if (request.type === 'plan') {
    return isDenied
      ? []
      : [
          createEvent({ type: 'task_started' }),
          createUserMessage(`${callId}-reply`, 'Implement the plan.'),
        ];
  }
  if (request.type === 'asyncQuestion') {
    const reply = JSON.stringify([{ answer: answers[0], question: request.question.text }]);
    return [
      createUserMessage(
        callId,
        `<send_user_message_question_reply>\n${reply}\n</send_user_message_question_reply>`,
      ),
    ];
  }
  const records = createToolItems(`exec-${callId}`, request, isDenied, directory);
  if (request.type === 'command')
    records.push(createResponseItem('custom_tool_call_output', callId, { output: [] }));
  if (request.type === 'questions') {
    const pairs = request.questions.map(({ header }, index) => [
      header.toLowerCase(),
      { answers: [answers[index] ?? ''] },
    ]);
    const output = isDenied
      ? 'aborted by user'
      : JSON.stringify({ answers: Object.fromEntries(pairs) });
    records.push(createResponseItem('function_call_output', callId, { output }));
  }
  return isDenied && request.type !== 'tool' ? [...records, TURN_ABORTED] : records;
}

function createEntryRecords(entry: ConversationEntry, context: RecordContext): object[] {
  switch (entry.type) {
    case 'user': {
      const message = createUserMessage(
        context.createUuid(),
        entry.text,
        entry.images?.map((image) => image.path),
      );
      const turnStart = createEvent({
        type: 'task_started',
        collaboration_mode_kind: context.mode === 'Plan' ? 'plan' : 'default',
      });
      return entry.isDuringTurn ? [message] : [turnStart, message];
    }
    case 'agent':
      return [createAgentMessage(`msg_${context.createUuid()}`, entry.text)];
    case 'call':
      return createCallRecords(entry);
    case 'result':
      return createResultRecords(entry, context.directory);
    case 'slashCommand':
      return [];
    case 'interrupt':
      return [TURN_ABORTED];
    case 'turnEnd':
      return [createEvent({ type: 'task_complete' })];
  }
}

export function createCodexRecords(entry: ConversationEntry, context: RecordContext): object[] {
  const timestamp = new Date(context.time).toISOString();
  const records = createEntryRecords(entry, context);
  if (!context.hasTranscript && records.length > 0) {
    const payload = {
      id: context.sessionId,
      timestamp,
      cwd: context.directory,
      originator: 'codex-tui',
      cli_version: CODEX_VERSION,
    };
    records.unshift({ type: 'session_meta', payload });
  }
  return records.map((record) => ({ timestamp, ...record }));
}
