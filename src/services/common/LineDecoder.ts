import { Buffer } from 'buffer';

const LINE_FEED = 0x0a;

/** Splits a UTF-8 byte stream into lines. A chunk may end anywhere, even inside a character. */
export class LineDecoder {
  private partialLineChunks: Uint8Array[] = [];
  private byteCount = 0;

  /** The size of the incomplete line. */
  get pendingByteCount(): number {
    return this.byteCount;
  }

  /** Returns the lines that `bytes` completes, without their line feeds. */
  decode(bytes: Uint8Array): string[] {
    const endIndex = bytes.lastIndexOf(LINE_FEED);
    if (endIndex === -1) {
      this.partialLineChunks.push(bytes);
      this.byteCount += bytes.length;
      return [];
    }
    const text = Buffer.concat([...this.partialLineChunks, bytes.subarray(0, endIndex)]).toString();
    this.partialLineChunks = [bytes.subarray(endIndex + 1)];
    this.byteCount = bytes.length - endIndex - 1;
    return text.split('\n');
  }
}
