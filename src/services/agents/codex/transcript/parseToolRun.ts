import type { ToolCall, ToolStatus } from '../../../../types/chat';
import type { TranscriptEvent } from '../../transcripts/TranscriptFormat';
import { createDiff, prefixLines, splitLines } from '../../transcripts/createDiff';
import {
  type JsonObject,
  readArray,
  readContentText,
  readObject,
  readString,
} from '../../transcripts/jsonValues';
import {
  cleanOutput,
  createSummary,
  describeCommand,
  describeGenericCall,
  getRelativePath,
} from '../../transcripts/recordText';

const MCP_DENIAL_MESSAGE = /^user (cancelled|rejected)/;

export interface FileEdit {
  path: string;
  /** `add`, `delete` or `update`. */
  operation: string;
  lines: string[];
}

/** Reads a command that is a string or an argument list, without its `bash -lc` wrapper. */
export function readCommand(command: unknown): string {
  if (typeof command === 'string') return command;
  const words = readArray(command).map(readString);
  const [, option = '', script = ''] = words;
  return words.length === 3 && /^-l?c$/.test(option) ? script : words.join(' ');
}

export function describeFileEdits(fileEdits: FileEdit[], directory: string): ToolCall {
  const edits = fileEdits.map((edit) => ({ ...edit, path: getRelativePath(edit.path, directory) }));
  const [firstEdit] = edits;
  if (firstEdit && edits.length === 1) {
    const { operation, path, lines } = firstEdit;
    const verb = operation === 'add' ? 'Create' : operation === 'delete' ? 'Delete' : 'Edit';
    return { category: 'edit', text: createSummary(`${verb} ${path}`), diff: createDiff(lines) };
  }
  const lines = edits.flatMap((edit) => [`@@ ${edit.path}`, ...edit.lines]);
  return { category: 'edit', text: `Edit ${edits.length} files`, diff: createDiff(lines) };
}

export function parseCommandRun(callId: string, run: JsonObject): TranscriptEvent {
  const output = cleanOutput(readString(run.aggregated_output));
  const call = describeCommand(readCommand(run.command));
  return { type: 'toolRun', callId, call, result: { status: readStatus(run), output } };
}

export function parseFileChange(
  callId: string,
  item: JsonObject,
  defaultDirectory: string,
): TranscriptEvent {
  const directory = readString(readObject(item.environment_cwd).path).replace(/^file:\/\//, '');
  const edits = Object.entries(readObject(item.changes)).map(([path, value]) => {
    const change = readObject(value);
    const operation = readString(change.type);
    const lines = change.unified_diff
      ? splitLines(readString(change.unified_diff))
      : prefixLines(operation === 'delete' ? '-' : '+', readString(change.content));
    return { path, operation, lines };
  });
  const result = { status: readStatus(item), output: cleanOutput(readString(item.stderr)) };
  return {
    type: 'toolRun',
    callId,
    call: describeFileEdits(edits, directory || defaultDirectory),
    result,
  };
}

export function parseMcpRun(callId: string, item: JsonObject): TranscriptEvent {
  const name = `${readString(item.server)}__${readString(item.tool)}`;
  const call = describeGenericCall(name, readObject(item.arguments));
  const errorText = readString(readObject(item.error).message);
  if (MCP_DENIAL_MESSAGE.test(errorText)) {
    return { type: 'toolRun', callId, call, result: { status: 'denied' } };
  }
  const output = cleanOutput(errorText || readContentText(readObject(item.result).content));
  return { type: 'toolRun', callId, call, result: { status: readStatus(item), output } };
}

function readStatus(run: JsonObject): ToolStatus {
  if (run.status === 'declined') return 'denied';
  return run.status === 'failed' || run.exit_code ? 'failed' : 'succeeded';
}
