import type { PromptContent } from '../../../types/agent';
import {
  joinWords,
  measureScreenWidth,
  type Paragraph,
  trimEmptyLines,
} from '../screen/screenLines';
import { joinWrappedLines, unwrapLines } from '../screen/unwrapLines';
import { DIALOG_INDENT } from './dialogParts';
import { parseFileChange } from './parseFileChange';

interface RequestLayout {
  heading: Paragraph;
  /** The index of the first option's line. */
  endIndex: number;
  /** An option offers a rule for the command's prefix, which Codex omits for most scripts. */
  hasPrefixRule: boolean;
}

type Request = Pick<
  PromptContent,
  'subject' | 'detail' | 'isDetailTruncated' | 'description' | 'preview'
> & { startIndex: number };

const FIELD_PATTERN = /^ {2}[A-Z][a-z]+( [a-z]+)?:( |$)/;
const COMMAND_PATTERN = /^ {2}\$( |$)/;
const ELISION_PATTERN = /^ *\[… \d+ lines?\]/;
const EXPLANATION_PATTERN = /^(Reason|Environment|Thread):/;
const ROUTINE_FIELD_PATTERN =
  /^(Environment: local$|Description: Apply proposed file edits$|Destination:|Chat directory:)/;

/** Joining two lines of a script would disguise a command as an argument, so it needs a full row. */
const MIN_SCRIPT_ROW_FILL = 0.8;

export function startsRequest(line: string): boolean {
  return FIELD_PATTERN.test(line) || COMMAND_PATTERN.test(line) || ELISION_PATTERN.test(line);
}

/** Returns each `Name: value` field with its wrapped lines joined. */
function parseFields(lines: string[], width: number): string[] {
  const fields: string[][] = [];
  for (const line of lines.filter((text) => text !== '')) {
    if (FIELD_PATTERN.test(line) || fields.length === 0) fields.push([]);
    fields.at(-1)?.push(line.slice(DIALOG_INDENT));
  }
  return fields.map((fieldLines) => joinWrappedLines(fieldLines, width));
}

function describeFields(fields: string[]): string {
  return fields
    .filter((field) => !ROUTINE_FIELD_PATTERN.test(field))
    .map((field) => field.replace(/^(Reason|Description): /, ''))
    .join('\n');
}

export function parseApprovalRequest(lines: string[], layout: RequestLayout): Request {
  const { heading, endIndex, hasPrefixRule } = layout;
  const linesAboveDialog = lines.slice(0, heading.startIndex);
  const allBodyLines = trimEmptyLines(
    lines.slice(heading.startIndex + heading.lines.length, endIndex),
  );
  const isElided = ELISION_PATTERN.test(allBodyLines.at(-1) ?? '');
  const bodyLines = isElided ? allBodyLines.slice(0, -1) : allBodyLines;
  // No rule gives the pane's width, so the widest line stands in for it.
  const width = Math.max(
    measureScreenWidth(lines) - 2 * DIALOG_INDENT,
    measureScreenWidth(bodyLines) - DIALOG_INDENT,
  );
  const commandIndex = bodyLines.findIndex((line) => COMMAND_PATTERN.test(line));
  const fields = parseFields(
    commandIndex < 0 ? bodyLines : bodyLines.slice(0, commandIndex),
    width,
  );
  const request = {
    description: describeFields(fields),
    isDetailTruncated: isElided,
    startIndex: heading.startIndex,
  };
  const headingText = joinWords(heading.lines);

  if (commandIndex >= 0 || /\brun\b/.test(headingText)) {
    const commandLines = commandIndex < 0 ? [] : bodyLines.slice(commandIndex);
    // The activity line ends in an ellipsis if the first line of a script fits in the pane.
    const hasFittingFirstLine = /^ *[▸•◦] Running .* …$/.test(
      trimEmptyLines(linesAboveDialog).at(-1) ?? '',
    );
    const detail = unwrapLines(
      commandLines.map((line) => line.slice(DIALOG_INDENT)),
      hasFittingFirstLine ? Infinity : width,
      hasPrefixRule ? 0 : MIN_SCRIPT_ROW_FILL * width,
    );
    return { ...request, subject: 'command', detail: detail.slice('$ '.length) };
  }
  if (/\b(edits?|make the)\b/.test(headingText)) {
    const change = parseFileChange(linesAboveDialog, fields);
    return {
      ...request,
      ...change,
      isDetailTruncated: isElided || change.isDetailTruncated,
      startIndex: change.startIndex ?? heading.startIndex,
    };
  }
  return {
    ...request,
    subject: 'tool',
    detail: fields.filter((field) => !EXPLANATION_PATTERN.test(field)).join('\n'),
    description: describeFields(fields.filter((field) => EXPLANATION_PATTERN.test(field))),
  };
}
