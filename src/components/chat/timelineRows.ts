import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import type { ChatContent, ChatMessage, TranscriptContent, UserMessage } from '../../types/chat';
import type { OutgoingMessage } from '../../types/reply';

const SEPARATOR_GAP_MS = 15 * 60_000;

export type TimelineRow = { key: string } & (
  | { type: 'message'; message: ChatMessage; timeLabel?: string }
  | { type: 'capture'; text: string }
  | { type: 'working'; agentName: string }
  | { type: 'queued'; message: UserMessage }
  | { type: 'outgoing'; message: OutgoingMessage }
  | { type: 'end' }
);

/** Returns the rows for what the host holds, less a question that the open prompt already shows. */
export function createContentRows(
  content: ChatContent,
  hasPrompt: boolean,
  now: number,
): TimelineRow[] {
  if (content.kind === 'capture') return [{ type: 'capture', key: 'capture', text: content.text }];
  if (content.kind !== 'transcript') return [];
  const messages = content.messages.filter((message) => !(hasPrompt && isOpenQuestion(message)));
  return createMessageRows({ ...content, messages }, now);
}

/** Returns the rows that stay below the conversation. `workingAgentName` is set while it works. */
export function createTrailingRows(
  content: ChatContent,
  outgoingMessages: readonly OutgoingMessage[],
  workingAgentName: string | undefined,
): TimelineRow[] {
  const queuedMessages = content.kind === 'transcript' ? content.queuedMessages : [];
  const workingRows: TimelineRow[] = workingAgentName
    ? [{ type: 'working', key: 'working', agentName: workingAgentName }]
    : [];
  return [
    ...workingRows,
    ...queuedMessages.map((message): TimelineRow => ({ type: 'queued', key: message.id, message })),
    ...outgoingMessages.map((message): TimelineRow => ({
      type: 'outgoing',
      key: message.id,
      message,
    })),
  ];
}

function createMessageRows(
  { messages, olderMessages }: TranscriptContent,
  now: number,
): TimelineRow[] {
  // The first row of a page gets no label that an older page could take away, which would move it.
  let previousAt = olderMessages === 'none' ? -Infinity : Infinity;
  return messages.map((message) => {
    const { at } = message;
    const hasGap = at !== undefined && at - previousAt >= SEPARATOR_GAP_MS;
    previousAt = at ?? previousAt;
    return {
      type: 'message',
      key: message.id,
      message,
      timeLabel: hasGap ? formatTime(at, now) : undefined,
    };
  });
}

function isOpenQuestion(message: ChatMessage): boolean {
  return message.role === 'tool' && message.category === 'question' && message.status === 'running';
}

function formatTime(at: number, now: number): string {
  if (isSameDay(at, now)) return format(at, "'Today' HH:mm");
  if (isSameDay(at, subDays(now, 1))) return format(at, "'Yesterday' HH:mm");
  return format(at, isSameYear(at, now) ? 'EEE d MMM, HH:mm' : 'd MMM yyyy, HH:mm');
}
