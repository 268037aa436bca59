import type { Diff, ToolResult } from '../../../../types/chat';
import { createDiff } from '../../transcripts/createDiff';
import {
  type JsonObject,
  readArray,
  readContentText,
  readObject,
  readObjects,
  readString,
} from '../../transcripts/jsonValues';
import { cleanOutput, readTag } from '../../transcripts/recordText';

/** Versions that write no `toolDenialKind` start the result with this text. */
const REJECTION_PREFIX = "The user doesn't want to proceed";
/** "Chat about this" fills `userFeedback` with generated text. */
const GENERATED_FEEDBACK_PREFIX = 'The user wants to clarify these questions';

/** Parses a `tool_result` block together with the fields that its `record` adds. */
export function parseToolResult(block: JsonObject, record: JsonObject): ToolResult {
  const text = readContentText(block.content);
  if (block.is_error) return parseErrorResult(text, record);

  const details = readObject(record.toolUseResult);
  if (details.answers) {
    const entries = Object.entries(readObject(details.answers));
    const answers = Object.fromEntries(entries.map(([id, answer]) => [id, readString(answer)]));
    return { status: 'succeeded', answers };
  }
  if (details.structuredPatch) {
    return { status: 'succeeded', diff: parseStructuredPatch(details.structuredPatch) };
  }
  // The text of this result is an instruction to the model.
  if (details.status === 'async_launched') return { status: 'succeeded' };
  return { status: 'succeeded', output: cleanOutput(text) };
}

function parseErrorResult(text: string, record: JsonObject): ToolResult {
  if (record.toolDenialKind === 'user-rejected' || text.startsWith(REJECTION_PREFIX)) {
    const feedback = readString(record.userFeedback).trim();
    const isTyped = feedback !== '' && !feedback.startsWith(GENERATED_FEEDBACK_PREFIX);
    return { status: 'denied', feedback: isTyped ? feedback : undefined };
  }
  const output = cleanOutput(readTag(text, 'tool_use_error') ?? text);
  return { status: record.toolDenialKind ? 'denied' : 'failed', output };
}

function parseStructuredPatch(hunks: unknown): Diff | undefined {
  const formatRange = (start: unknown, count: unknown) =>
    [start, count].filter((value) => typeof value === 'number').join(',');
  const lines = readObjects(hunks).flatMap((hunk) => [
    `@@ -${formatRange(hunk.oldStart, hunk.oldLines)} +${formatRange(hunk.newStart, hunk.newLines)} @@`,
    ...readArray(hunk.lines).map(readString),
  ]);
  return createDiff(lines);
}
