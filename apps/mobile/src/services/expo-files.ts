import { Directory, File, Paths } from 'expo-file-system';
import { encodePhoto } from './encode-photo';
import type { Files } from './files';

const photoDirectory = new Directory(Paths.document, 'photos');
const exportDirectory = new Directory(Paths.cache, 'exports');
/** An interrupted `savePhoto` leaves its images in the libraries' own cache directories. */
const imageCacheDirectories = ['ImagePicker', 'ImageManipulator'].map(
  (name) => new Directory(Paths.cache, name),
);

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFiles: Files = {
  async savePhoto(pickedUri, fileName) {
    try {
      const encodedFile = new File(await encodePhoto(pickedUri));
      photoDirectory.create({ idempotent: true });
      await encodedFile.move(new File(photoDirectory, fileName));
    } finally {
      deleteIfExists(new File(pickedUri));
    }
  },
  getPhotoUri: (fileName) => new File(photoDirectory, fileName).uri,
  deletePhoto(fileName) {
    deleteIfExists(new File(photoDirectory, fileName));
    return Promise.resolve();
  },
  saveExport(fileName, bytes) {
    deleteIfExists(exportDirectory);
    const file = new File(exportDirectory, fileName);
    file.create({ intermediates: true });
    file.write(bytes);
    return Promise.resolve(file.uri);
  },
  deleteAllFiles() {
    [photoDirectory, exportDirectory, ...imageCacheDirectories].forEach(deleteIfExists);
    return Promise.resolve();
  },
};
