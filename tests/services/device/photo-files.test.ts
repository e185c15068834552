import { File, Paths } from 'expo-file-system';

import { photoFiles } from '@/services/device/photo-files';
import { resizePhoto } from '@/services/device/photo-resizing';

jest.mock('@/services/device/photo-resizing', () => ({ resizePhoto: jest.fn() }));

function createCacheFile(content: string) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  file.write(content);
  return file;
}

async function saveCameraPhoto() {
  const scanId = crypto.randomUUID();
  const cameraFile = createCacheFile('full size');
  jest.mocked(resizePhoto).mockResolvedValue(createCacheFile('resized').uri);
  await photoFiles.savePhoto(scanId, cameraFile.uri);
  return { scanId, cameraFile };
}

test('a saved photo is in the document directory', async () => {
  const { scanId } = await saveCameraPhoto();

  expect(photoFiles.getPhotoUri(scanId)).toContain(Paths.document.uri);
});

test('the upload part is the resized photo', async () => {
  const { scanId } = await saveCameraPhoto();

  const part = await photoFiles.getUploadPart(scanId);

  expect(await part?.text()).toBe('resized');
});

test('saving deletes the full-size photo', async () => {
  const { cameraFile } = await saveCameraPhoto();

  expect(cameraFile.exists).toBe(false);
});

test('a deleted photo has no upload part', async () => {
  const { scanId } = await saveCameraPhoto();

  photoFiles.deletePhoto(scanId);

  expect(await photoFiles.getUploadPart(scanId)).toBeNull();
});

test('deleting an unknown photo does not throw', () => {
  expect(() => photoFiles.deletePhoto('unknown')).not.toThrow();
});
