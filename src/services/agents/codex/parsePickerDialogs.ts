import type { Dialog } from '../../../types/agentScreen';
import { createIdentity, listFixedLabels } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import type { OptionList } from '../screen/parseOptionList';
import { createPermissionOptions } from '../screen/permissionOptions';
import { joinWords, measureScreenWidth, splitParagraphs } from '../screen/screenLines';
import { unwrapLines } from '../screen/unwrapLines';
import {
  createListControls,
  DIALOG_INDENT,
  findRegionStart,
  joinProse,
  parseChoices,
} from './dialogParts';

const FORM_HEADING_PATTERN = /^ {2}Field \d+\/\d+/;
const TRUST_HEADING_PATTERN = /^( {2}Folder access$|> You are in )/;
const TRUST_QUESTION_PATTERN = /(Do you trust|Trust this) [^.?]{1,80}\?/;

/** Parses an MCP form: the approval of a tool call, or a server's question with fixed answers. */
export function parseFormDialog(lines: string[], list: OptionList): Dialog | undefined {
  const regionStart = findRegionStart(lines, list.startIndex);
  const headingOffset = lines
    .slice(regionStart, list.startIndex)
    .findIndex((line) => FORM_HEADING_PATTERN.test(line));
  if (headingOffset < 0) return undefined;
  const startIndex = regionStart + headingOffset;
  const paragraphs = splitParagraphs(lines, startIndex + 1, list.startIndex).map(
    (paragraph) => paragraph.lines,
  );
  const serverLines = paragraphs[0]?.[0]?.startsWith('  Server:') ? paragraphs.shift() : [];
  const [textLines = [], ...argumentParagraphs] = paragraphs;
  const text = joinProse(textLines);
  const argumentLines = argumentParagraphs.flat().map((line) => line.slice(DIALOG_INDENT));
  const detail = unwrapLines(argumentLines, measureScreenWidth(lines) - 2 * DIALOG_INDENT);
  const choices = parseChoices(list);
  const permissionOptions = createPermissionOptions(choices);
  const subject = permissionOptions ? 'tool' : 'question';
  return {
    prompt: createPrompt({
      kind: permissionOptions ? 'permission' : 'question',
      subject,
      text,
      detail,
      isDetailTruncated: argumentLines.some((line) => line.endsWith('...')),
      description: joinProse(serverLines ?? []),
      options: permissionOptions ?? choices,
      textDelivery: permissionOptions ? 'denyThenMessage' : 'unsupported',
    }),
    controls: createListControls(list),
    identity: createIdentity({
      subject,
      texts: [text, detail, ...listFixedLabels(choices)],
      firstOptionNumber: list.rows[0]?.number,
    }),
    startIndex,
  };
}

/** Plan approval has the layout and the key hints of a menu, so its heading decides. */
export function parsePlanDialog(lines: string[], list: OptionList): Dialog | undefined {
  const heading = splitParagraphs(lines, 0, list.startIndex).at(-1);
  const text = joinProse(heading?.lines ?? []);
  if (!heading || !/\b(this|the) plan\?$/i.test(text)) return undefined;
  const options = parseChoices(list);
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'plan',
      text,
      options,
      textDelivery: 'denyThenMessage',
    }),
    controls: createListControls(list),
    identity: createIdentity({ subject: 'plan', texts: [text, ...listFixedLabels(options)] }),
    startIndex: heading.startIndex,
  };
}

export function parseTrustDialog(lines: string[], list: OptionList): Dialog | undefined {
  const regionStart = Math.max(findRegionStart(lines, list.startIndex) - 1, 0);
  const regionLines = lines.slice(regionStart, list.startIndex);
  const headingOffset = regionLines.findLastIndex((line) => TRUST_HEADING_PATTERN.test(line));
  const dialogLines = regionLines.slice(Math.max(headingOffset, 0));
  const question = TRUST_QUESTION_PATTERN.exec(joinWords(dialogLines))?.[0];
  const hasContinueHint = /enter (to )?continue/.test(joinWords(lines.slice(list.endIndex)));
  if (!hasContinueHint || (headingOffset < 0 && !question)) return undefined;

  const [headingLines = [], ...explanations] = splitParagraphs(dialogLines).map(
    (paragraph) => paragraph.lines,
  );
  // A short pane drops the empty line between the path and the explanation.
  const explanationIndex = headingLines.findIndex((line) => /^ {2}(Note:|Trust this)/.test(line));
  const detail = headingLines
    .slice(0, explanationIndex < 0 ? undefined : explanationIndex)
    .map((line) => line.replace(TRUST_HEADING_PATTERN, '').trim())
    .join('');
  const text = question ?? joinProse(explanations.at(-1) ?? headingLines);
  return {
    prompt: createPrompt({
      kind: 'question',
      subject: 'trust',
      text,
      detail: headingOffset < 0 ? undefined : detail,
      description: explanations.map(joinProse).find((paragraph) => paragraph.startsWith('Note:')),
      options: parseChoices(list),
      textDelivery: 'unsupported',
    }),
    // A digit submits in some versions and only moves the cursor in others; Enter works in all.
    controls: { ...createListControls(list), optionNumbers: [] },
    identity: createIdentity({ subject: 'trust', texts: [text, detail] }),
    startIndex: list.startIndex - dialogLines.length,
  };
}
