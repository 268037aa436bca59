import type { PromptContent } from '../../../types/agent';
import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import type { OptionList } from '../screen/parseOptionList';
import { createPermissionOptions } from '../screen/permissionOptions';
import {
  getIndent,
  joinWords,
  measureScreenWidth,
  type Paragraph,
  splitParagraphs,
  trimEmptyLines,
} from '../screen/screenLines';
import { unwrapLines } from '../screen/unwrapLines';
import { createListControls, DIALOG_INDENT, findRegionStart, joinProse } from './dialogParts';
import { parseFileChange } from './parseFileChange';

type Request = Pick<PromptContent, 'subject' | 'detail' | 'description' | 'preview'> & {
  isDetailTruncated?: boolean;
  startIndex?: number;
};

const HOTKEY_PATTERN = / ?\((\w|esc|(ctrl|alt|shift) ?\+ ?\w+)\)$/;
const FIELD_PATTERN = /^ {2}([A-Z][a-z]+(?: [a-z]+)?):(?: |$)/;
const COMMAND_PATTERN = /^ {2}\$( |$)/;
const ELISION_PATTERN = /^ *\[… \d+ lines?\]/;
const USUAL_HEADING_PATTERN = /^ {2}(Would you like|Do you want) to /;

function startsRequest(line: string): boolean {
  return FIELD_PATTERN.test(line) || COMMAND_PATTERN.test(line) || ELISION_PATTERN.test(line);
}

/**
 * The heading is a question that is followed by fields, a command or the options. A command can
 * contain such a question at the same indent, so the topmost one counts and nothing is hidden.
 */
function findHeading(paragraphs: Paragraph[]): Paragraph | undefined {
  const candidates = paragraphs.filter(({ lines: [firstLine = ''] }, index) => {
    const nextLine = paragraphs[index + 1]?.lines[0];
    return (
      getIndent(firstLine) === DIALOG_INDENT &&
      !startsRequest(firstLine) &&
      (nextLine === undefined || startsRequest(nextLine))
    );
  });
  return (
    candidates.find(({ lines }) => USUAL_HEADING_PATTERN.test(lines[0] ?? '')) ??
    candidates.find(({ lines }) => lines.at(-1)?.endsWith('?'))
  );
}

/** Returns each `Name: value` field with its wrapped lines joined. */
function parseFields(lines: string[]): string[] {
  const fields: string[][] = [];
  for (const line of trimEmptyLines(lines)) {
    if (FIELD_PATTERN.test(line) || fields.length === 0) fields.push([]);
    fields.at(-1)?.push(line);
  }
  return fields.map(joinProse);
}

function describeFields(fields: string[]): string {
  return fields
    .filter((field) => !/^(Environment: local|Description: Apply proposed file edits)$/.test(field))
    .map((field) => field.replace(/^(Reason|Description): /, ''))
    .join('\n');
}

/** No rule gives the pane's width, so the widest line stands in for it. */
function parseCommand(commandLines: string[], screenLines: string[]): string {
  const width = Math.max(
    measureScreenWidth(screenLines) - 2 * DIALOG_INDENT,
    measureScreenWidth(commandLines) - DIALOG_INDENT,
  );
  const textLines = trimEmptyLines(commandLines).map((line) => line.slice(DIALOG_INDENT));
  return unwrapLines(textLines, width).slice('$ '.length);
}

function parseRequest(lines: string[], heading: Paragraph, bodyLines: string[]): Request {
  const commandIndex = bodyLines.findIndex((line) => COMMAND_PATTERN.test(line));
  const fields = parseFields(commandIndex < 0 ? bodyLines : bodyLines.slice(0, commandIndex));
  const headingText = joinWords(heading.lines);
  if (commandIndex >= 0 || /\brun\b/.test(headingText)) {
    const detail = commandIndex < 0 ? '' : parseCommand(bodyLines.slice(commandIndex), lines);
    return { subject: 'command', detail, description: describeFields(fields) };
  }
  if (/\b(edits?|make the)\b/.test(headingText)) {
    const change = parseFileChange(lines.slice(0, heading.startIndex), fields);
    return { ...change, description: describeFields(fields) };
  }
  const isExplanation = (field: string) => /^(Reason|Environment|Thread):/.test(field);
  return {
    subject: 'tool',
    detail: fields.filter((field) => !isExplanation(field)).join('\n'),
    description: describeFields(fields.filter(isExplanation)),
  };
}

/** Parses the requests to run a command, edit files, reach the network or widen permissions. */
export function parseApprovalDialog(lines: string[], list: OptionList): Dialog | undefined {
  const rowTexts = list.rows.map((row) => joinProse(row.lines));
  const options = createPermissionOptions(
    rowTexts.map((text) => ({ label: text.replace(HOTKEY_PATTERN, '') })),
  );
  // The pickers that a user opens have no hotkeys, and go back instead of cancelling.
  const isApproval =
    rowTexts.some((text) => text.endsWith(' (y)')) ||
    /to confirm or \S+ to cancel/.test(joinWords(lines.slice(list.endIndex)));
  const regionStart = findRegionStart(lines, list.startIndex);
  const heading = findHeading(splitParagraphs(lines, regionStart, list.startIndex));
  if (!options || !isApproval || !heading) return undefined;

  const bodyLines = lines.slice(heading.startIndex + heading.lines.length, list.startIndex);
  const isElided = ELISION_PATTERN.test(bodyLines.findLast((line) => line !== '') ?? '');
  const { startIndex, ...request } = parseRequest(
    lines,
    heading,
    isElided ? trimEmptyLines(bodyLines).slice(0, -1) : bodyLines,
  );
  const text = joinProse(heading.lines);
  const { subject, detail, description, preview } = request;
  return {
    prompt: createPrompt({
      ...request,
      kind: 'permission',
      text,
      isDetailTruncated: isElided || request.isDetailTruncated === true,
      options,
      textDelivery: 'denyThenMessage',
    }),
    controls: createListControls(list),
    identity: createIdentity({
      subject,
      command: subject === 'command' ? detail : undefined,
      // Older versions clip the heading, which names the request only for the `tool` subject.
      texts: [
        subject === 'tool' ? text : '',
        detail,
        description,
        preview,
        isElided ? rowTexts[1] : '',
      ],
      firstOptionNumber: list.rows[0]?.number,
    }),
    startIndex: startIndex ?? heading.startIndex,
  };
}
