import type { ChatContent, RecordedInput, TranscriptContent } from '../../types/chat';
import type { OutgoingMessage } from '../../types/reply';

/** The phone's and the host's clocks are compared only where no position is known. */
const CLOCK_TOLERANCE_MS = 10_000;
const IGNORED_TEXT = /\[Image #\d+\]|\/tmp\/[0-9a-f-]{36}\.png|[\s\p{Cc}]/gu;

/** What the chat showed when a message was sent, which separates new records from old ones. */
interface Baseline {
  sentAt: number;
  wasEmpty: boolean;
  transcriptId?: string;
  endPosition: number;
  /** The record that holds the message, once it is found. */
  inputKey?: string;
}

/** Matches outgoing messages to the transcript records that hold them, each record at most once. */
export class DeliveryTracker {
  private readonly baselines = new Map<string, Baseline>();
  private readonly matchedInputKeys = new Set<string>();

  /** Call it whenever either argument changes; a message's first call fixes what is old for it. */
  findDeliveredIds(messages: readonly OutgoingMessage[], content: ChatContent): string[] {
    const deliveredIds: string[] = [];
    for (const message of messages) {
      if (message.deliveryState === 'notSent') {
        this.baselines.delete(message.id);
        continue;
      }
      const baseline = this.baselines.get(message.id) ?? createBaseline(content);
      this.baselines.set(message.id, baseline);
      if (content.kind === 'transcript')
        baseline.inputKey ??= this.matchInput(message, baseline, content);
      if (baseline.inputKey) deliveredIds.push(message.id);
    }
    return deliveredIds;
  }

  private matchInput(
    message: OutgoingMessage,
    baseline: Baseline,
    content: TranscriptContent,
  ): string | undefined {
    const inputKey = content.recordedInputs
      .filter((input) => isNewInput(input, baseline, content) && holdsMessage(input, message))
      .map((input) => `${content.transcriptId} ${input.position} ${input.text}`)
      .find((key) => !this.matchedInputKeys.has(key));
    if (inputKey) this.matchedInputKeys.add(inputKey);
    return inputKey;
  }
}

function createBaseline(content: ChatContent): Baseline {
  const transcript = content.kind === 'transcript' ? content : undefined;
  return {
    sentAt: Date.now(),
    wasEmpty: content.kind === 'empty',
    transcriptId: transcript?.transcriptId,
    endPosition: transcript?.endPosition ?? 0,
  };
}

function isNewInput(input: RecordedInput, baseline: Baseline, content: TranscriptContent): boolean {
  if (baseline.transcriptId === content.transcriptId) return input.position >= baseline.endPosition;
  const isRecent = (input.at ?? 0) >= baseline.sentAt - CLOCK_TOLERANCE_MS;
  return isRecent || (baseline.wasEmpty && input === content.recordedInputs.at(-1));
}

/**
 * A paste is appended to whatever the agent's input box holds, so a message that is known to be sent
 * may be part of a longer text. Any other must match whole, or it could be lost.
 */
function holdsMessage(input: RecordedInput, message: OutgoingMessage): boolean {
  const recordedText = input.text.replace(IGNORED_TEXT, '');
  const sentText = message.text.replace(IGNORED_TEXT, '');
  if (recordedText === sentText) return true;
  return message.deliveryState === 'sent' && sentText !== '' && recordedText.endsWith(sentText);
}
