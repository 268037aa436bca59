import type { AgentInput, AttachedImage } from './agentTypes';
import { editText } from './InputDecoder';

const MAX_DISPLAYED_LENGTH = 1000;
const IMAGE_PATH_PATTERN = /^\/\S+\.png$/;
const COMPLETION_PATTERN = /^(@\S*|\$)$/;

/** The agent's composer. `readPngFile` returns base64, or undefined unless the file is a PNG. */
export class InputBox {
  text = '';
  images: AttachedImage[] = [];

  constructor(private readonly readPngFile: (path: string) => string | undefined) {}

  handleInput(input: AgentInput): void {
    // Only a path that is pasted alone attaches.
    if (input.type === 'paste' && IMAGE_PATH_PATTERN.test(input.text)) {
      const base64Data = this.readPngFile(input.text);
      if (base64Data) {
        this.images.push({ path: input.text, base64Data });
        this.text += `[Image #${this.images.length}] `;
        return;
      }
    }
    this.text = editText(this.text, input);
  }

  /** A final `@word` or `$` opens a completion popup, which takes Enter. Returns true if it did. */
  acceptCompletion(): boolean {
    if (!COMPLETION_PATTERN.test(this.text.split(/\s/).at(-1) ?? '')) return false;
    this.text += ' ';
    return true;
  }

  getDisplayText(): string {
    const { length } = this.text;
    return length > MAX_DISPLAYED_LENGTH ? `[Pasted Content ${length} chars]` : this.text;
  }

  clear(): void {
    this.text = '';
    this.images = [];
  }
}
