import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PIXELS, MAX_KEY_FILE_BYTES } from '../constants/limits';
import { filePicker } from './filePicker';

const PICKED_URI = 'file:///cache/picked';
const PNG_URI = 'file:///cache/converted.png';
const mockPngBytes = new Uint8Array([137, 80, 78, 71]);

const mockFile = { size: 0, text: jest.fn(), delete: jest.fn() };
const mockContext = { renderAsync: jest.fn(), resize: jest.fn() };
const saveAsync = jest.fn(async () => ({ uri: PNG_URI }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return uri === PNG_URI ? { bytes: async () => mockPngBytes } : { ...mockFile, uri };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { PNG: 'png' },
}));

beforeEach(() => {
  jest.clearAllMocks();
  const assets = [{ uri: PICKED_URI, name: 'picked', lastModified: 0, width: 0, height: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  mockFile.size = 100;
  mockFile.text.mockResolvedValue('key text');
  mockContext.resize.mockReturnValue(mockContext);
  mockContext.renderAsync.mockResolvedValue({ width: 800, height: 600, saveAsync });
});

describe('pickKeyFile', () => {
  test('returns the text and deletes the cached copy', async () => {
    expect(await filePicker.pickKeyFile()).toEqual({ status: 'picked', value: 'key text' });
    expect(mockFile.delete).toHaveBeenCalled();
  });

  test('deletes the cached copy when it cannot be read', async () => {
    mockFile.text.mockRejectedValue(new Error('Invalid encoding'));

    await expect(filePicker.pickKeyFile()).rejects.toThrow('Invalid encoding');
    expect(mockFile.delete).toHaveBeenCalled();
  });

  test('refuses a file over the limit without reading it', async () => {
    mockFile.size = MAX_KEY_FILE_BYTES + 1;

    expect(await filePicker.pickKeyFile()).toEqual({ status: 'tooLarge' });
    expect(mockFile.text).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickKeyFile()).toEqual({ status: 'cancelled' });
  });
});

describe('pickImage', () => {
  test('converts a small image to PNG at its own size', async () => {
    const result = await filePicker.pickImage();

    expect(result).toEqual({
      status: 'picked',
      value: { previewUri: PNG_URI, pngBytes: mockPngBytes },
    });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
    expect(mockContext.resize).not.toHaveBeenCalled();
  });

  test('scales the long edge of a large image down', async () => {
    mockContext.renderAsync.mockResolvedValue({ width: 3024, height: 4032, saveAsync });

    await filePicker.pickImage();

    expect(mockContext.resize).toHaveBeenCalledWith({ height: MAX_IMAGE_EDGE_PIXELS });
  });

  test('refuses an image over 10 MB without decoding it', async () => {
    mockFile.size = MAX_IMAGE_BYTES + 1;

    expect(await filePicker.pickImage()).toEqual({ status: 'tooLarge' });
    expect(mockContext.renderAsync).not.toHaveBeenCalled();
  });

  test('rejects an image that cannot be decoded', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Unsupported format'));

    await expect(filePicker.pickImage()).rejects.toThrow('Unsupported format');
  });
});
