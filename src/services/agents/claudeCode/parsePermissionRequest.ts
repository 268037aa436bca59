import type { PromptContent, PromptSubject } from '../../../types/agent';
import { getIndent, isRule, joinWords, trimEmptyLines } from '../screen/screenLines';
import { isWrapped, unwrapLines } from '../screen/unwrapLines';
import { removeMargin } from './dialogParts';

interface RequestText {
  /** The lines between the dialog's rule, or the top of the screen, and its question. */
  lines: string[];
  hasHeading: boolean;
  questionText: string;
  paneWidth: number;
}

interface Request extends Pick<PromptContent, 'subject' | 'detail' | 'description' | 'preview'> {
  /** The part of the request that tells it from every other request. */
  identityText: string;
}

interface Sections {
  introLines: string[];
  bodyLines: string[];
  noteLines: string[];
  hasDashedRules: boolean;
}

const MARGIN_WIDTH = 2;
const PLAIN_HEADING_PATTERN = /^(Bash command|(Create|Edit|Read) file)$/;
const ROUTINE_NOTE_PATTERN =
  /This command requires approval|⚠ Claude Code will automatically deny.*/g;

function getSubject(heading: string, questionText: string): PromptSubject {
  if (/^Do you want to (create|overwrite|write)\b/.test(questionText)) return 'create';
  if (/^Do you want to make this edit\b/.test(questionText) || /^Edit\b/.test(heading))
    return 'edit';
  if (/^(Create|Overwrite|Write) file/.test(heading)) return 'create';
  if (/^Read\b/.test(heading)) return 'read';
  const isCommand =
    heading === '' ? questionText.includes('proceed') : /^(Bash|\w+ command)\b/.test(heading);
  return isCommand ? 'command' : 'tool';
}

function splitSections(lines: string[], hasHeading: boolean): Sections {
  const isDashedRule = (line: string) => isRule(line, '╌');
  const upperIndex = lines.findIndex(isDashedRule);
  const lowerIndex = lines.findLastIndex(isDashedRule);
  if (lowerIndex < 0) {
    // Older versions indent the body further than the notes and draw no dashed rules.
    const isBodyLine = (line: string) => getIndent(line) > 1;
    const hasBody = lines.some(isBodyLine);
    const startIndex = hasBody ? lines.findIndex(isBodyLine) : 0;
    const endIndex = hasBody ? lines.findLastIndex(isBodyLine) + 1 : lines.length;
    return {
      introLines: lines.slice(0, startIndex),
      bodyLines: lines.slice(startIndex, endIndex),
      noteLines: lines.slice(endIndex),
      hasDashedRules: false,
    };
  }
  const bodyIndex = upperIndex < lowerIndex || hasHeading ? upperIndex + 1 : 0;
  return {
    introLines: lines.slice(0, Math.max(bodyIndex - 1, 0)),
    bodyLines: lines.slice(bodyIndex, lowerIndex),
    noteLines: lines.slice(lowerIndex + 1),
    hasDashedRules: true,
  };
}

/** Returns the lines after the paragraph that starts at the first line. */
function skipWrappedText(lines: string[], width: number): string[] {
  const lastIndex = lines.findIndex((line, index) => {
    const nextLine = lines[index + 1] ?? '';
    return (
      /( below|\.)$/.test(line) || getIndent(nextLine) !== 1 || !isWrapped(line, nextLine, width)
    );
  });
  return lines.slice(lastIndex + 1);
}

/** Unwraps a block that has `indent` columns of padding on both sides. */
function unwrapBlock(lines: string[], indent: number, paneWidth: number): string {
  const hasMargin = lines.some((line) => line.charAt(indent) === '│');
  const width = paneWidth - 2 * indent - (hasMargin ? MARGIN_WIDTH : 0);
  const textLines = trimEmptyLines(lines).map((line) => removeMargin(line, indent));
  return unwrapLines(textLines, width);
}

/** Without dashed rules, the description follows the command at the same indent. */
function splitUnruledCommand(lines: string[], paneWidth: number): [string, string] {
  const indent = getIndent(lines[0] ?? '');
  const marginEndIndex = lines.findLastIndex((line) => line.charAt(indent) === '│') + 1;
  if (marginEndIndex > 0) {
    const command = unwrapBlock(lines.slice(0, marginEndIndex), indent, paneWidth);
    return [command, joinWords(lines.slice(marginEndIndex))];
  }
  const text = unwrapBlock(lines, indent, paneWidth);
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  // The description is optional. A last line that is no sentence stays part of the command.
  const isDescription = lastLine !== text && /^[A-Z][\w-]*[a-z] /.test(lastLine);
  return isDescription ? [text.slice(0, -lastLine.length - 1), lastLine] : [text, ''];
}

export function parsePermissionRequest(requestText: RequestText): Request {
  const { hasHeading, questionText, paneWidth } = requestText;
  const lines = trimEmptyLines(requestText.lines);
  const linesAfterHeading = hasHeading ? skipWrappedText(lines, paneWidth - 1) : lines;
  const heading = joinWords(lines.slice(0, lines.length - linesAfterHeading.length));
  const contentLines = linesAfterHeading[0]?.startsWith(' Tip:')
    ? skipWrappedText(linesAfterHeading, paneWidth - 1)
    : linesAfterHeading;
  const { introLines, bodyLines, noteLines, hasDashedRules } = splitSections(
    contentLines,
    hasHeading,
  );

  const subject = getSubject(heading, questionText);
  const intro = unwrapBlock(introLines, 1, paneWidth);
  const describe = (explanation: string) =>
    [
      PLAIN_HEADING_PATTERN.test(heading) ? '' : heading,
      explanation,
      joinWords(noteLines.map((line) => removeMargin(line, 1)))
        .replace(ROUTINE_NOTE_PATTERN, '')
        .trim(),
    ]
      .filter((part) => part !== '')
      .join('\n');

  if (subject === 'edit' || subject === 'create') {
    const preview = trimEmptyLines(bodyLines.map((line) => line.slice(1))).join('\n');
    // A wrapped diff line repeats its sign, so the signs depend on the width.
    const identityText = `${intro}\n${preview.replace(/^ +[+-]/gm, '')}`;
    return { subject, detail: intro, preview, description: describe(''), identityText };
  }
  // The same command is another request under a heading such as `Bash command (unsandboxed)`.
  const qualifier = /\(\w+\)/.exec(heading)?.[0] ?? '';
  if (subject === 'command' && !hasDashedRules) {
    const [detail, explanation] = splitUnruledCommand(bodyLines, paneWidth);
    const identityText = `${qualifier}\n${detail}\n${explanation}`;
    return { subject, detail, description: describe(explanation), identityText };
  }
  const body = unwrapBlock(
    bodyLines,
    hasDashedRules ? 1 : getIndent(bodyLines[0] ?? ''),
    paneWidth,
  );
  return {
    subject,
    detail: subject === 'read' ? body.replace(/^Read\((.*)\)$/s, '$1') : body,
    description: describe(intro),
    identityText: subject === 'command' ? `${qualifier}\n${body}` : `${heading}\n${intro}\n${body}`,
  };
}
