import type { ChannelListener } from '../../../src/services/ssh/SshTransport';

export class RecordingListener implements ChannelListener {
  /** One entry for each call of `onClose`. */
  readonly exitCodes: (number | undefined)[] = [];
  byteCount = 0;
  private readonly chunks: Uint8Array[] = [];

  get text(): string {
    return Buffer.concat(this.chunks).toString();
  }

  onData(bytes: Uint8Array): void {
    this.byteCount += bytes.length;
    this.chunks.push(bytes);
  }

  onClose(exitCode: number | undefined): void {
    this.exitCodes.push(exitCode);
  }
}
