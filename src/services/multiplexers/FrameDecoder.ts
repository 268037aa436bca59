import { LineDecoder } from '../common/LineDecoder';

export interface Frame {
  /** The lines before the end marker, each with its line feed. Empty for a heartbeat. */
  body: string;
  /** The latest request that the host had read when it began the frame. */
  requestNumber: number;
}

/** Splits a byte stream into frames, each of which ends with the line `<NONCE:end:NUMBER>`. */
export class FrameDecoder {
  private readonly lineDecoder = new LineDecoder();
  private readonly endMarkerPattern: RegExp;
  private bodyLines: string[] = [];
  private bodyLength = 0;

  /** `nonce` is alphanumeric. */
  constructor(nonce: string) {
    this.endMarkerPattern = new RegExp(`^<${nonce}:end:(\\d+)>$`);
  }

  /** A lower bound on the size of the incomplete frame. */
  get pendingByteCount(): number {
    return this.bodyLength + this.lineDecoder.pendingByteCount;
  }

  /** Returns the frames that `bytes` completes. */
  decode(bytes: Uint8Array): Frame[] {
    const frames: Frame[] = [];
    for (const line of this.lineDecoder.decode(bytes)) {
      const endMarker = this.endMarkerPattern.exec(line);
      if (endMarker) {
        frames.push({ body: this.bodyLines.join(''), requestNumber: Number(endMarker[1]) });
        this.bodyLines = [];
        this.bodyLength = 0;
      } else {
        this.bodyLines.push(`${line}\n`);
        this.bodyLength += line.length + 1;
      }
    }
    return frames;
  }
}
