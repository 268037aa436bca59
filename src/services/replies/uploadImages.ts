import type { ImageAttachment } from '../../types/reply';
import type { SshTransport } from '../ssh/SshTransport';
import { ReplyRejectedError } from './replyErrors';

interface UploadOptions {
  createUuid: () => string;
  /** Receives the fraction of all images' bytes that has been sent. */
  onProgress?: (fraction: number) => void;
}

/** Returns the path of each image on the host. */
export async function uploadImages(
  transport: SshTransport | undefined,
  images: ImageAttachment[],
  { createUuid, onProgress }: UploadOptions,
): Promise<string[]> {
  if (!transport) throw new ReplyRejectedError('disconnected');
  const totalByteCount = images.reduce((sum, { pngBytes }) => sum + pngBytes.length, 0);
  const paths: string[] = [];
  let sentByteCount = 0;
  for (const { pngBytes } of images) {
    const path = `/tmp/${createUuid()}.png`;
    try {
      await transport.sftpPut(path, pngBytes, (fraction) =>
        onProgress?.((sentByteCount + fraction * pngBytes.length) / totalByteCount),
      );
    } catch {
      throw new ReplyRejectedError('uploadFailed');
    }
    sentByteCount += pngBytes.length;
    paths.push(path);
  }
  return paths;
}
