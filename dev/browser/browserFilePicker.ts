import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PIXELS,
  MAX_KEY_FILE_BYTES,
} from '../../src/constants/limits';
import type { FilePicker, PickResult } from '../../src/types/dependencies';
import type { ImageAttachment } from '../../src/types/reply';

function selectFile(acceptedTypes: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile<Value>(
  acceptedTypes: string,
  maxByteCount: number,
  readFile: (file: File) => Promise<Value>,
): Promise<PickResult<Value>> {
  const file = await selectFile(acceptedTypes);
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', value: await readFile(file) };
}

async function convertToPng(file: File): Promise<ImageAttachment> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const png = await canvas.convertToBlob({ type: 'image/png' });
  return {
    previewUri: URL.createObjectURL(png),
    pngBytes: new Uint8Array(await png.arrayBuffer()),
  };
}

export const browserFilePicker: FilePicker = {
  pickKeyFile: () => pickFile('', MAX_KEY_FILE_BYTES, (file) => file.text()),
  pickImage: () => pickFile('image/*', MAX_IMAGE_BYTES, convertToPng),
};
