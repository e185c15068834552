import type { PhotoFiles } from '@/services';
import { resizePhoto } from '@/services/device/photo-resizing';

import type { FakeDevice } from '../fakes/device';
import { createFakePhotoFiles } from '../fakes/storage';

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onloadend = () =>
      typeof reader.result === 'string'
        ? resolve(reader.result)
        : reject(new Error('FileReader failed to read blob.', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}

/** Resizes photos as the phone does, and keeps them as data URLs, which survive a reload. */
export function createBrowserPhotoFiles(device: FakeDevice): PhotoFiles {
  const fakeFiles = createFakePhotoFiles(device);
  return {
    ...fakeFiles,
    savePhoto: async (scanId, temporaryUri) => {
      const photo = await fetchBlob(await resizePhoto(temporaryUri));
      await fakeFiles.savePhoto(scanId, await readDataUrl(photo));
    },
    getUploadPart: async (scanId) => {
      const uri = device.getState().photoUris[scanId];
      return uri === undefined ? null : fetchBlob(uri);
    },
  };
}
