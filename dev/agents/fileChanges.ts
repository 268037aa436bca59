import { structuredPatch } from 'diff';

import type { ToolCall } from './agentTypes';

export type FileChange = Extract<ToolCall, { type: 'edit' | 'create' }>;

export function createHunks(change: FileChange) {
  const [oldText, newText] =
    change.type === 'edit'
      ? [`${change.oldText}\n`, `${change.newText}\n`]
      : ['', `${change.content}\n`];
  return structuredPatch(change.path, change.path, oldText, newText).hunks;
}

/** Returns the diff as both agents draw it: a line number, then the marker and the text. */
export function formatNumberedDiff(change: FileChange): string[] {
  return createHunks(change).flatMap(({ oldStart, newStart, lines }) => {
    let oldLineNumber = oldStart;
    let newLineNumber = newStart;
    return lines.map((line) => {
      const lineNumber = line.startsWith('-') ? oldLineNumber : newLineNumber;
      if (!line.startsWith('+')) oldLineNumber += 1;
      if (!line.startsWith('-')) newLineNumber += 1;
      return `${String(lineNumber).padStart(2)} ${line}`;
    });
  });
}

export function countChangedLines(change: FileChange, marker: '+' | '-'): number {
  return createHunks(change)
    .flatMap(({ lines }) => lines)
    .filter((line) => line.startsWith(marker)).length;
}
