import isEqual from 'fast-deep-equal';

import type { SupportedAgent } from '../../../types/agent';
import type { Conversation } from '../../../types/chat';
import { parseJson } from '../../common/parseJson';
import { ConversationBuilder, type TranscriptEntry } from './ConversationBuilder';
import { InputLog } from './InputLog';
import type { TranscriptEvent, TranscriptFormat } from './TranscriptFormat';
import { readObject, readString } from './jsonValues';
import { getTranscriptFormat } from './transcriptRegistry';

const OVERSIZED_RECORD_EVENT: TranscriptEvent = {
  type: 'notice',
  text: 'An entry too large to show was truncated',
};

export interface TranscriptLine {
  /** Unique within the file and increasing, such as the line's byte offset. */
  position: number;
  /** Undefined for a record that is too large to transfer. */
  json?: string;
}

/**
 * A contiguous range of one transcript, which grows at either end. Each line is parsed once, and a
 * message keeps its object identity until its content changes.
 */
export class Transcript {
  private readonly format: TranscriptFormat;
  private entries: TranscriptEntry[] = [];
  private builder = new ConversationBuilder();
  private inputLog = new InputLog();
  private conversation: Conversation = { messages: [], queuedMessages: [], recordedInputs: [] };

  /** Paths inside `directory` are shown relative to it. */
  constructor(
    agent: SupportedAgent,
    private readonly directory = '',
  ) {
    this.format = getTranscriptFormat(agent);
  }

  getConversation(): Conversation {
    return this.conversation;
  }

  appendLines(lines: TranscriptLine[]): void {
    const entries = lines.flatMap((line) => this.parseLine(line));
    if (entries.length === 0) return;
    for (const entry of entries) {
      this.entries.push(entry);
      this.applyEntry(entry);
    }
    this.updateConversation();
  }

  /** Replays the later events, since a result among them can belong to a call in `lines`. */
  prependLines(lines: TranscriptLine[]): void {
    this.entries = lines.flatMap((line) => this.parseLine(line)).concat(this.entries);
    this.builder = new ConversationBuilder();
    this.inputLog = new InputLog();
    for (const entry of this.entries) this.applyEntry(entry);

    const previousById = new Map(
      this.conversation.messages.map((message) => [message.id, message]),
    );
    this.builder.replaceMessages((message) => {
      const previousMessage = previousById.get(message.id);
      return previousMessage && isEqual(previousMessage, message) ? previousMessage : message;
    });
    this.updateConversation();
  }

  private applyEntry(entry: TranscriptEntry): void {
    this.builder.addEntry(entry);
    this.inputLog.addEntry(entry);
  }

  private updateConversation(): void {
    const recordedInputs = this.inputLog.getInputs();
    this.conversation = { ...this.builder.getConversation(), recordedInputs };
  }

  private parseLine({ position, json }: TranscriptLine): TranscriptEntry[] {
    if (json === undefined)
      return [{ id: `${position}.0`, position, event: OVERSIZED_RECORD_EVENT }];
    // trim() also removes a byte order mark.
    const record = readObject(parseJson(json.trim()));
    const at = Date.parse(readString(record.timestamp)) || undefined;
    return this.format
      .parseRecord(record, this.directory)
      .map((event, index) => ({ id: `${position}.${index}`, position, at, event }));
  }
}
