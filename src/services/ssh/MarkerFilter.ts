import { Buffer } from 'buffer';

/** Discards a byte stream up to and including a marker, which may span chunks. */
export class MarkerFilter {
  hasFoundMarker = false;
  private tail: Uint8Array = Buffer.alloc(0);

  /** `marker` must be ASCII. */
  constructor(private readonly marker: string) {}

  /** Returns the part of `chunk` that follows the marker. */
  filterChunk(chunk: Uint8Array): Uint8Array {
    if (this.hasFoundMarker) return chunk;
    const bytes = Buffer.concat([this.tail, chunk]);
    const markerIndex = bytes.indexOf(this.marker);
    if (markerIndex === -1) {
      this.tail = bytes.subarray(-this.marker.length);
      return Buffer.alloc(0);
    }
    this.hasFoundMarker = true;
    return bytes.subarray(markerIndex + this.marker.length);
  }
}
