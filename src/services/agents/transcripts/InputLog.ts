import type { RecordedInput } from '../../../types/chat';
import type { TranscriptEntry } from './ConversationBuilder';

/** Lists each input of the user once, although a queued prompt is recorded twice. */
export class InputLog {
  private readonly inputs: RecordedInput[] = [];
  private readonly queuedCountByText = new Map<string, number>();

  getInputs(): RecordedInput[] {
    return [...this.inputs];
  }

  addEntry({ position, at, event }: TranscriptEntry): void {
    if (event.type === 'toolResult') {
      const { answers = {}, feedback } = event.result;
      for (const text of [...Object.values(answers), feedback]) {
        if (text) this.inputs.push({ position, at, text });
      }
    } else if (event.type === 'enqueue' || event.type === 'userMessage') {
      const { text } = event;
      const queuedCount = this.queuedCountByText.get(text) ?? 0;
      const isRepetition = event.type === 'userMessage' && queuedCount > 0;
      if (isRepetition) this.queuedCountByText.set(text, queuedCount - 1);
      else this.inputs.push({ position, at, text });
      if (event.type === 'enqueue') this.queuedCountByText.set(text, queuedCount + 1);
    } else if (event.type === 'clearQueue') {
      this.queuedCountByText.clear();
    }
  }
}
