import type { ChatContent, TranscriptContent } from '../../types/chat';
import { Transcript } from '../agents/transcripts/Transcript';
import type { SshTransport } from '../ssh/SshTransport';
import { TranscriptFollower } from './TranscriptFollower';
import { parsePage, type TranscriptPage } from './parsePage';
import {
  createReadPageCommand,
  type TranscriptCursor,
  type TranscriptFile,
} from './transcriptCommands';

/** The part of the file that has been read, up to the cursor. */
interface LoadedRange {
  transcriptId: string;
  transcript: Transcript;
  startOffset: number;
  pagingState: 'available' | 'loading' | 'failed';
}

/** Reads one transcript file from its end, across any number of connections. */
export class TranscriptReader {
  private follower?: TranscriptFollower;
  private range?: LoadedRange;
  private cursor: TranscriptCursor = { offset: 0, checksum: '' };
  private replacementCount = 0;

  constructor(
    readonly file: TranscriptFile,
    private readonly onContent: (content: ChatContent) => void,
  ) {}

  /** Follows the file over `transport` from where the last one ended. Undefined stops all reading. */
  setTransport(transport: SshTransport | undefined): void {
    if (transport === this.follower?.transport) return;
    this.follower?.stop();
    this.follower =
      transport &&
      new TranscriptFollower(transport, this.file, {
        getCursor: () => this.cursor,
        onPage: (page) => this.addLatestPage(page),
        onFailure: () => {
          if (!this.range) this.onContent({ kind: 'failed' });
        },
      });
    void this.follower?.start();
  }

  /** Reads backwards until a page adds a message or the file begins. Never rejects. */
  async loadOlderMessages(): Promise<void> {
    const { range, follower } = this;
    if (!range || range.startOffset === 0 || range.pagingState === 'loading') return;
    range.pagingState = 'loading';
    this.publishContent(range);

    const countMessages = () => range.transcript.getConversation().messages.length;
    const isCurrent = () => this.range === range && this.follower === follower;
    let hasFailed = false;
    let hasAddedMessage = false;
    while (!hasFailed && !hasAddedMessage && range.startOffset > 0) {
      const page = isCurrent() ? await this.readPageBefore(range.startOffset) : undefined;
      hasFailed = page === undefined || page.startOffset >= range.startOffset;
      if (page && !hasFailed) {
        const previousCount = countMessages();
        range.transcript.prependLines(page.lines);
        range.startOffset = page.startOffset;
        hasAddedMessage = countMessages() > previousCount;
      }
    }
    range.pagingState = hasFailed ? 'failed' : 'available';
    if (this.range === range) this.publishContent(range);
  }

  private async readPageBefore(endOffset: number): Promise<TranscriptPage | undefined> {
    const command = createReadPageCommand(this.file, endOffset);
    const result = await this.follower?.transport.exec(command).catch(() => undefined);
    return result && parsePage(result.stdout);
  }

  private addLatestPage(page: TranscriptPage): void {
    if (this.range && page.isReset) this.replacementCount += 1;
    if (!this.range || page.isReset || page.startOffset !== this.cursor.offset) {
      this.range = {
        transcriptId: `${this.file.path}#${this.replacementCount}`,
        transcript: new Transcript(this.file.agent, this.file.directory),
        startOffset: page.startOffset,
        pagingState: 'available',
      };
    }
    const { range } = this;
    this.cursor = { offset: page.endOffset, checksum: page.checksum };
    range.transcript.appendLines(page.lines);
    this.publishContent(range);
    if (range.transcript.getConversation().messages.length === 0) void this.loadOlderMessages();
  }

  private publishContent(range: LoadedRange): void {
    const content: TranscriptContent = {
      ...range.transcript.getConversation(),
      kind: 'transcript',
      transcriptId: range.transcriptId,
      endPosition: this.cursor.offset,
      olderMessages: range.startOffset === 0 ? 'none' : range.pagingState,
    };
    this.onContent(content);
  }
}
