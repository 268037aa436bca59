import type { Dialog } from '../../../types/agentScreen';
import { createIdentity } from '../screen/createIdentity';
import { createPrompt } from '../screen/createPrompt';
import type { OptionList } from '../screen/parseOptionList';
import { createPermissionOptions } from '../screen/permissionOptions';
import { getIndent, joinWords, type Paragraph, splitParagraphs } from '../screen/screenLines';
import { createListControls, DIALOG_INDENT, findRegionStart, joinProse } from './dialogParts';
import { parseApprovalRequest, startsRequest } from './parseApprovalRequest';

const HOTKEY_PATTERN = / ?\((\w|esc|(ctrl|alt|shift) ?\+ ?\w+)\)$/;
const USUAL_HEADING_PATTERN = /^ {2}(Would you like|Do you want) to /;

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

  const { startIndex, ...request } = parseApprovalRequest(lines, {
    heading,
    endIndex: list.startIndex,
    hasPrefixRule: rowTexts.some((text) => text.includes('`')),
  });
  const text = joinProse(heading.lines);
  const { subject, detail, description, preview } = request;
  return {
    prompt: createPrompt({
      ...request,
      kind: 'permission',
      text,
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
        request.isDetailTruncated ? rowTexts[1] : '',
      ],
      firstOptionNumber: list.rows[0]?.number,
    }),
    startIndex,
  };
}
