import { Buffer } from 'buffer';

const LINE_FEED = 0x0a;

export interface Frame {
  /** The lines before the end marker, each with its line feed. Empty for a heartbeat. */
  body: string;
  /** The latest request that the host had read when it began the frame. */
  requestNumber: number;
}

/** Splits a byte stream into frames, each of which ends with the line `<NONCE:end:NUMBER>`. */
export class FrameDecoder {
  private readonly endMarkerPattern: RegExp;
  private partialLineChunks: Uint8Array[] = [];
  private bodyLines: string[] = [];
  private byteCount = 0;

  /** `nonce` is alphanumeric. */
  constructor(nonce: string) {
    this.endMarkerPattern = new RegExp(`^<${nonce}:end:(\\d+)>\\n$`);
  }

  /** The size of the incomplete frame. */
  get pendingByteCount(): number {
    return this.byteCount;
  }

  /** Returns the frames that `bytes` completes. */
  decode(bytes: Uint8Array): Frame[] {
    const frames: Frame[] = [];
    let startIndex = 0;
    while (startIndex < bytes.length) {
      const lineFeedIndex = bytes.indexOf(LINE_FEED, startIndex);
      const endIndex = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
      this.partialLineChunks.push(bytes.subarray(startIndex, endIndex));
      this.byteCount += endIndex - startIndex;
      startIndex = endIndex;
      const frame = lineFeedIndex === -1 ? undefined : this.completeLine();
      if (frame) frames.push(frame);
    }
    return frames;
  }

  private completeLine(): Frame | undefined {
    const line = Buffer.concat(this.partialLineChunks).toString('utf8');
    this.partialLineChunks = [];
    const endMarker = this.endMarkerPattern.exec(line);
    if (!endMarker) {
      this.bodyLines.push(line);
      return undefined;
    }
    const frame = { body: this.bodyLines.join(''), requestNumber: Number(endMarker[1]) };
    this.bodyLines = [];
    this.byteCount = 0;
    return frame;
  }
}
