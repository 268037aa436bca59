import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import { findCursorIndex, type OptionList } from '../screen/parseOptionList';
import { createPermissionOptions } from '../screen/permissionOptions';
import { getIndent, isRule, isUnindented } from '../screen/screenLines';
import { findFocusKey, findQuestion, measurePaneWidth, parseInlineRow } from './dialogParts';
import { parsePermissionRequest } from './parsePermissionRequest';

/** Tab turns `Yes` or `No` into a feedback field, and a rule's prefix after a colon is editable. */
function isTextField(label: string, index: number): boolean {
  return (index === 0 && label.startsWith('Yes,')) || /^No,|for: /.test(label);
}

export function parsePermissionDialog(lines: string[], list: OptionList): Dialog | undefined {
  const paneWidth = measurePaneWidth(lines);
  const question = findQuestion(lines, list);
  const options = createPermissionOptions(list.rows.map((row) => parseInlineRow(row, paneWidth)));
  if (!question || !options) return undefined;

  // A request's own text is always indented, so it cannot imitate the rule that starts the dialog.
  const boundaryIndex = lines
    .slice(0, question.startIndex)
    .findLastIndex((line) => isUnindented(line) && !isRule(line, '╌'));
  const hasHeading = lines[boundaryIndex]?.startsWith('─') ?? false;
  // Without the rule, only its indent tells a dialog from one that a message quotes.
  if (!hasHeading && getIndent(lines[question.startIndex] ?? '') !== 1) return undefined;

  const { identityText, ...request } = parsePermissionRequest({
    lines: lines.slice(boundaryIndex + 1, question.startIndex),
    hasHeading,
    questionText: question.text,
    paneWidth,
  });
  const cursorIndex = findCursorIndex(list.rows);
  const acceptsDigit = options.map(({ label }, index) => !isTextField(label, index));
  // When the request is cut off, the lasting grants may be all that names it.
  const grantLabels = options.filter(({ role }) => role === 'grant').map(({ label }) => label);
  return {
    prompt: createPrompt({
      ...request,
      kind: 'permission',
      text: question.text,
      isDetailTruncated: !hasHeading,
      options,
      textDelivery: 'denyThenMessage',
    }),
    controls: {
      optionNumbers: list.rows.map((row) => row.number),
      cursorIndex,
      focusKey: findFocusKey(acceptsDigit, cursorIndex),
    },
    identity: createIdentity({
      subject: request.subject,
      command: request.subject === 'command' ? identityText : undefined,
      texts: [question.text, identityText, ...(hasHeading ? [] : grantLabels)],
      firstOptionNumber: list.rows[0]?.number,
    }),
    startIndex: hasHeading ? boundaryIndex : boundaryIndex + 1,
  };
}
