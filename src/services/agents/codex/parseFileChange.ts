import type { PromptContent } from '../../../types/agent';
import { removeWhitespace, splitParagraphs } from '../screen/screenLines';
import { joinProse } from './dialogParts';

type FileChange = Pick<PromptContent, 'subject' | 'detail' | 'preview' | 'isDetailTruncated'> & {
  /** The index of the diff's first line, if the diff belongs to the dialog. */
  startIndex?: number;
};

const CELL_START_PATTERN = /^[•◦›■✔✗─]/;
const SUMMARY_PATTERN = /^• (Added|Edited|Deleted) (.+?) ?\(\+\d+ ?-\d+\)/;
const DIFF_LINE_PATTERN = /^ +(\d+( |$)|└ )/;
const DESTINATION_PREFIX = 'Destination:';
const DIFF_INDENT = 4;

/** Reads the diff that Codex prints above an edit dialog. `fields` are those of the dialog. */
export function parseFileChange(linesAboveDialog: string[], fields: string[]): FileChange {
  const destinations = fields
    .filter((field) => field.startsWith(DESTINATION_PREFIX))
    .map((field) => field.slice(DESTINATION_PREFIX.length).trim());
  const startIndex = linesAboveDialog.findLastIndex((line) => CELL_START_PATTERN.test(line));
  const cellLines = splitParagraphs(linesAboveDialog, Math.max(startIndex, 0))
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => !line.endsWith('+ Show details'));
  const diffIndex = cellLines.findIndex((line) => DIFF_LINE_PATTERN.test(line));
  const summary = joinProse(diffIndex < 0 ? cellLines : cellLines.slice(0, diffIndex));
  const [, verb, path = ''] = SUMMARY_PATTERN.exec(summary) ?? [];
  const preview = (diffIndex < 0 ? [] : cellLines.slice(diffIndex))
    .map((line) => line.replace(new RegExp(`^ {0,${DIFF_INDENT}}`), ''))
    .join('\n');

  // With several edits queued, the diff above the dialog can be that of another file.
  const hasOwnDiff =
    verb !== undefined &&
    (/^\d+ files$/.test(path)
      ? destinations.length !== 1
      : destinations.every((destination) =>
          removeWhitespace(`/${destination}`).endsWith(
            removeWhitespace(`/${path}`.replace('//', '/')),
          ),
        ));
  if (hasOwnDiff) {
    return {
      subject: verb === 'Added' ? 'create' : 'edit',
      detail: destinations.length > 1 ? destinations.join('\n') : path,
      preview,
      isDetailTruncated: false,
      startIndex,
    };
  }
  const isDiffCutOff = startIndex < 0;
  return {
    subject: 'edit',
    detail: destinations.join('\n'),
    preview: isDiffCutOff ? preview : undefined,
    isDetailTruncated: destinations.length === 0,
    startIndex: isDiffCutOff ? 0 : undefined,
  };
}
