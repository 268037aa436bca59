import type { ToolCall, ToolResult } from '../../../../types/chat';
import { parseJson } from '../../../common/parseJson';
import type { TranscriptEvent } from '../../transcripts/TranscriptFormat';
import { splitLines } from '../../transcripts/createDiff';
import {
  type JsonObject,
  readArray,
  readContentText,
  readObject,
  readObjects,
  readString,
} from '../../transcripts/jsonValues';
import {
  cleanOutput,
  describeCommand,
  describeGenericCall,
  describeTaskList,
} from '../../transcripts/recordText';
import { describeFileEdits, type FileEdit, readCommand } from './parseToolRun';

/** An asynchronous question is also an agent message; the others only poll a running call. */
const HIDDEN_TOOL_NAMES = ['request_user_input_async', 'write_stdin', 'wait'];

const PATCH_FILE_HEADER = /^\*\*\* (Add|Update|Delete) File: (.+)/;
const SCRIPT_TOOL_CALL = /\btools\.(\w+)\(/;
const SCRIPT_COMMAND = /\bcmd"?: ?("[^"\\]*(?:\\.[^"\\]*)*")/;
const SCRIPT_PATCH = /"\*\*\* Begin Patch[^"\\]*(?:\\.[^"\\]*)*"/;

const DENIAL_OUTPUT = /^aborted by user|rejected by user/;
const FAILURE_OUTPUT =
  /^(?:Process exited with code|Exit code:) -?[1-9]|^Script failed|verification failed/m;
const OUTPUT_HEADER_END = '\nOutput:\n';

export function parseModelCall(payload: JsonObject, directory: string): TranscriptEvent[] {
  const name = readString(payload.name);
  const callId = readString(payload.call_id);
  const input = readString(payload.input);
  const isScript = name === 'exec';
  const toolName = isScript ? (SCRIPT_TOOL_CALL.exec(input)?.[1] ?? 'Script') : name;
  if (HIDDEN_TOOL_NAMES.includes(toolName)) return [];
  const call = isScript
    ? describeScript(toolName, input, directory)
    : describeCall(
        toolName,
        readObject(parseJson(readString(payload.arguments))),
        input,
        directory,
      );
  return [{ type: 'toolCall', callId, call, isScript }];
}

export function parseCallOutput(payload: JsonObject): TranscriptEvent {
  const result = parseOutputText(readContentText(payload.output));
  return { type: 'toolResult', callId: readString(payload.call_id), result };
}

function describeCall(
  name: string,
  toolArguments: JsonObject,
  input: string,
  directory: string,
): ToolCall {
  switch (name) {
    case 'exec_command':
    case 'shell':
    case 'shell_command':
      return describeCommand(readCommand(toolArguments.cmd ?? toolArguments.command));
    case 'apply_patch':
      return describePatch(input || readString(toolArguments.input), directory);
    case 'update_plan':
      return describeTaskList(
        readObjects(toolArguments.plan).map(({ step, status }) => ({
          text: readString(step),
          status,
        })),
      );
    case 'request_user_input': {
      const questions = readObjects(toolArguments.questions).map(({ id, question }) => ({
        id: readString(id),
        text: readString(question),
      }));
      return { category: 'question', text: 'Question', questions };
    }
    default:
      return describeGenericCall(name, toolArguments);
  }
}

/**
 * The default model calls tools from JavaScript. A denied edit leaves no other record, so the
 * script's first call is described where its argument is a string literal.
 */
function describeScript(toolName: string, script: string, directory: string): ToolCall {
  const command = toolName === 'exec_command' && parseJson(SCRIPT_COMMAND.exec(script)?.[1] ?? '');
  if (typeof command === 'string') return describeCommand(command);
  const patch = toolName === 'apply_patch' && parseJson(SCRIPT_PATCH.exec(script)?.[0] ?? '');
  if (typeof patch === 'string') return describePatch(patch, directory);
  return { ...describeGenericCall(toolName, {}), input: script };
}

function describePatch(patch: string, directory: string): ToolCall {
  const edits: FileEdit[] = [];
  for (const line of splitLines(patch)) {
    const [, operation, path] = PATCH_FILE_HEADER.exec(line) ?? [];
    if (operation && path) edits.push({ path, operation: operation.toLowerCase(), lines: [] });
    else if (!line.startsWith('***')) edits.at(-1)?.lines.push(line);
  }
  return describeFileEdits(edits, directory);
}

function parseOutputText(text: string): ToolResult {
  const { answers, output: wrappedOutput } = readObject(parseJson(text));
  if (answers) {
    const entries = Object.entries(readObject(answers)).map(([id, entry]) => {
      const texts = readArray(readObject(entry).answers).map(readString);
      return [id, texts.map((answer) => answer.replace(/^user_note: /, '')).join(', ')] as const;
    });
    return { status: 'succeeded', answers: Object.fromEntries(entries) };
  }
  // The status is read from the header alone, since a command can print anything.
  const headerLength = text.indexOf(OUTPUT_HEADER_END);
  const header = headerLength < 0 ? (text.split('\n', 1)[0] ?? '') : text.slice(0, headerLength);
  if (!wrappedOutput && DENIAL_OUTPUT.test(header)) return { status: 'denied' };
  const body = headerLength < 0 ? text : text.slice(headerLength + OUTPUT_HEADER_END.length);
  return {
    status: FAILURE_OUTPUT.test(header) ? 'failed' : 'succeeded',
    output: cleanOutput(readString(wrappedOutput) || body),
  };
}
