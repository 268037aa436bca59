import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS, MAX_KEY_FILE_BYTES } from '../constants/limits';
import type { FilePicker, PickResult } from '../types/dependencies';
import type { ImageAttachment } from '../types/reply';

export const filePicker: FilePicker = {
  async pickKeyFile() {
    // Key files have no extension, so no type filter would match them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return consumeCachedCopy(assets?.[0]?.uri, MAX_KEY_FILE_BYTES, (file) => file.text());
  },

  async pickImage() {
    // The system picker needs no access to the library. iOS fails on iCloud photos by default.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      shouldDownloadFromNetwork: true,
    });
    return consumeCachedCopy(assets?.[0]?.uri, MAX_IMAGE_BYTES, convertImage);
  },
};

/** Reads the copy that a picker left in the cache directory, and deletes it in every case. */
async function consumeCachedCopy<Value>(
  uri: string | undefined,
  maxByteCount: number,
  readFile: (file: File) => Promise<Value>,
): Promise<PickResult<Value>> {
  if (uri === undefined) return { status: 'cancelled' };
  const file = new File(uri);
  try {
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', value: await readFile(file) };
  } finally {
    file.delete();
  }
}

async function convertImage(file: File): Promise<ImageAttachment> {
  // The decoded image is measured, because a picker's dimensions can ignore the EXIF rotation.
  const context = ImageManipulator.manipulate(file.uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_EDGE_PIXELS) {
    const longEdge = image.width > image.height ? 'width' : 'height';
    image = await context.resize({ [longEdge]: MAX_IMAGE_EDGE_PIXELS }).renderAsync();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  return { previewUri: uri, pngBytes: await new File(uri).bytes() };
}
