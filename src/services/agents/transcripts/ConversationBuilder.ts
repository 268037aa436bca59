import type { ChatMessage, Conversation, ToolMessage, UserMessage } from '../../../types/chat';
import type { TranscriptEvent } from './TranscriptFormat';

export interface TranscriptEntry {
  /** The id of the message that `event` creates, if it creates one. */
  id: string;
  position: number;
  at?: number;
  event: TranscriptEvent;
}

/** Folds events, in file order, into messages. A message is replaced when it changes, never mutated. */
export class ConversationBuilder {
  private messages: ChatMessage[] = [];
  private queuedMessages: UserMessage[] = [];
  private readonly indexByCallId = new Map<string, number>();
  /** The calls that have received their `toolRun`. */
  private readonly finalIndexes = new Set<number>();
  /** The calls of the current turn. */
  private turnCallIndexes: number[] = [];
  /** The latest script of the current turn, until the first tool that it runs replaces it. */
  private scriptIndex?: number;

  getConversation(): Pick<Conversation, 'messages' | 'queuedMessages'> {
    return { messages: [...this.messages], queuedMessages: [...this.queuedMessages] };
  }

  replaceMessages(getReplacement: (message: ChatMessage) => ChatMessage): void {
    this.messages = this.messages.map(getReplacement);
  }

  addEntry({ id, at, event }: TranscriptEntry): void {
    switch (event.type) {
      case 'userMessage':
        this.messages.push({
          id,
          at,
          role: 'user',
          text: event.text,
          imageCount: event.imageCount,
        });
        break;
      case 'agentMessage':
        this.messages.push({ id, at, role: 'agent', text: event.text });
        break;
      case 'notice':
        this.messages.push({ id, at, role: 'notice', text: event.text });
        break;
      case 'toolCall': {
        const index = this.messages.length;
        this.messages.push({ id, at, role: 'tool', status: 'running', ...event.call });
        this.indexByCallId.set(event.callId, index);
        this.turnCallIndexes.push(index);
        if (event.isScript) this.scriptIndex = index;
        break;
      }
      case 'toolResult':
        // A result whose call is on an earlier page is applied when that page is read.
        this.updateCall(this.indexByCallId.get(event.callId), (call) => ({
          ...call,
          ...event.result,
          diff: event.result.diff ?? call.diff,
        }));
        break;
      case 'toolRun':
        this.addRun(event.callId, { id, at, role: 'tool', ...event.call, ...event.result });
        break;
      case 'turnEnd':
        this.endTurn();
        break;
      case 'enqueue':
        this.queuedMessages.push({ id, at, role: 'user', text: event.text, imageCount: 0 });
        break;
      case 'dequeue': {
        const index = this.queuedMessages.findIndex(({ text }) => text === (event.text ?? text));
        if (index >= 0) this.queuedMessages.splice(index, 1);
        break;
      }
      case 'clearQueue':
        this.queuedMessages = [];
        break;
    }
  }

  private addRun(callId: string, run: ToolMessage): void {
    const index = this.indexByCallId.get(callId) ?? this.scriptIndex ?? this.messages.length;
    const { id, at } = this.messages[index] ?? run;
    this.messages[index] = { ...run, id, at };
    this.finalIndexes.add(index);
    if (index === this.scriptIndex) this.scriptIndex = undefined;
  }

  private updateCall(index: number | undefined, update: (call: ToolMessage) => ToolMessage): void {
    if (index === undefined || this.finalIndexes.has(index)) return;
    const message = this.messages[index];
    if (message?.role === 'tool') this.messages[index] = update(message);
  }

  private endTurn(): void {
    for (const index of this.turnCallIndexes) {
      this.updateCall(index, (call) =>
        call.status === 'running' ? { ...call, status: 'unfinished' } : call,
      );
    }
    this.turnCallIndexes = [];
    this.scriptIndex = undefined;
  }
}
