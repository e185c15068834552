import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../storage';
import { resizePhoto } from './photo-resizing';

// Not the cache directory, which the system can empty before the photos are uploaded.
const photoDirectory = new Directory(Paths.document, 'pending-photos');

function getPhotoFile(scanId: string): File {
  return new File(photoDirectory, `${scanId}.jpg`);
}

export const photoFiles: PhotoFiles = {
  savePhoto: async (scanId, temporaryUri) => {
    const resizedFile = new File(await resizePhoto(temporaryUri));
    photoDirectory.create({ idempotent: true });
    await resizedFile.move(getPhotoFile(scanId));
    new File(temporaryUri).delete();
  },
  getPhotoUri: (scanId) => getPhotoFile(scanId).uri,
  getUploadPart: (scanId) => {
    const file = getPhotoFile(scanId);
    return Promise.resolve(file.exists ? file : null);
  },
  deletePhoto: (scanId) => {
    const file = getPhotoFile(scanId);
    if (file.exists) {
      file.delete();
    }
  },
};
