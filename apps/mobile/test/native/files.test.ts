import { afterEach, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { expoFiles } from '../../src/services/expo-files';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createCacheFile(directoryName: string, content: string) {
  const file = new File(Paths.cache, directoryName, 'image.jpg');
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Arranges a picked 3000 × 4000 image. */
function arrangePickedImage() {
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: async () => ({ uri: createCacheFile('ImageManipulator', 'pixels only').uri }),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, pickedFile: createCacheFile('ImagePicker', 'pixels and GPS tags') };
}

async function savePhoto() {
  const arranged = arrangePickedImage();
  await expoFiles.savePhoto(arranged.pickedFile.uri, 'photo.jpg');
  return { ...arranged, photoFile: new File(expoFiles.getPhotoUri('photo.jpg')) };
}

afterEach(() => expoFiles.deleteAllFiles());

it('stores the re-encoded photo in the document directory', async () => {
  await savePhoto();
  expect(await new File(Paths.document, 'photos', 'photo.jpg').text()).toBe('pixels only');
});

it('limits the longer edge to 2048 px', async () => {
  const { context } = await savePhoto();
  expect(context.resize).toHaveBeenCalledWith({ width: 1536 });
});

it("deletes the picker's cached copy", async () => {
  const { pickedFile } = await savePhoto();
  expect(pickedFile.exists).toBe(false);
});

it("deletes the picker's cached copy when decoding fails", async () => {
  const { context, pickedFile } = arrangePickedImage();
  context.renderAsync.mockRejectedValueOnce(new Error('Not an image'));
  await expect(expoFiles.savePhoto(pickedFile.uri, 'photo.jpg')).rejects.toThrow('Not an image');
  expect(pickedFile.exists).toBe(false);
});

it('deletes the file of a photo', async () => {
  const { photoFile } = await savePhoto();
  await expoFiles.deletePhoto('photo.jpg');
  expect(photoFile.exists).toBe(false);
});

it('writes the bytes of an export', async () => {
  const uri = await expoFiles.saveExport('export.zip', Uint8Array.of(1, 2, 3));
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

it('keeps only the latest export', async () => {
  const firstUri = await expoFiles.saveExport('first.zip', Uint8Array.of(1));
  await expoFiles.saveExport('second.zip', Uint8Array.of(2));
  expect(new File(firstUri).exists).toBe(false);
});

it('deletes photos, exports and cached images in deleteAllFiles', async () => {
  const { photoFile } = await savePhoto();
  const exportFile = new File(await expoFiles.saveExport('export.zip', Uint8Array.of(1)));
  const { pickedFile } = arrangePickedImage();
  await expoFiles.deleteAllFiles();
  expect([photoFile, exportFile, pickedFile].map((file) => file.exists)).toEqual([
    false,
    false,
    false,
  ]);
});
