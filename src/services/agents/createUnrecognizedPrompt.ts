import type { PromptContent } from '../../types/agent';
import { createPrompt } from './screen/createPrompt';
import { cleanLine, removeEmptyLines } from './screen/screenLines';

const DETAIL_LINE_COUNT = 6;
const MAX_LINE_LENGTH = 300;

/** Describes a dialog that no parser understands by the last lines of its screen. */
export function createUnrecognizedPrompt(screenText: string): PromptContent {
  const lines = removeEmptyLines(screenText.split('\n').map(cleanLine)).slice(-DETAIL_LINE_COUNT);
  return createPrompt({
    kind: 'question',
    subject: 'unrecognized',
    text: 'Waiting for your answer in the terminal',
    detail: lines.map((line) => line.slice(0, MAX_LINE_LENGTH)).join('\n'),
    options: [],
    textDelivery: 'unsupported',
  });
}
