import { encodePhoto } from '../../src/services/encode-photo';
import type { Files } from '../../src/services/files';
import type { Sharing } from '../../src/services/sharing';

const CACHE_NAME = 'drawline-photos';

const photoUrlByName = new Map<string, string>();
let exportFileName: string | null = null;

export function listFileNames(): string[] {
  return [...photoUrlByName.keys(), ...(exportFileName === null ? [] : [exportFileName])];
}

/** Persists photos in Cache Storage. They are loaded up front because `getPhotoUri` is synchronous. */
export async function openBrowserFiles(): Promise<Files> {
  const cache = await caches.open(CACHE_NAME);

  async function loadPhoto(fileName: string): Promise<void> {
    const response = await cache.match(`/${fileName}`);
    if (response) photoUrlByName.set(fileName, URL.createObjectURL(await response.blob()));
  }

  async function deletePhoto(fileName: string): Promise<void> {
    await cache.delete(`/${fileName}`);
    photoUrlByName.delete(fileName);
  }

  const requests = await cache.keys();
  await Promise.all(requests.map(({ url }) => loadPhoto(new URL(url).pathname.slice(1))));

  return {
    async savePhoto(pickedUri, fileName) {
      const encoded = await fetch(await encodePhoto(pickedUri));
      await cache.put(`/${fileName}`, new Response(await encoded.blob()));
      await loadPhoto(fileName);
    },
    getPhotoUri: (fileName) => photoUrlByName.get(fileName) ?? '',
    deletePhoto,
    saveExport(fileName, bytes) {
      exportFileName = fileName;
      return Promise.resolve(URL.createObjectURL(new Blob([bytes.slice()])));
    },
    async deleteAllFiles() {
      exportFileName = null;
      await Promise.all([...photoUrlByName.keys()].map(deletePhoto));
    },
  };
}

export const browserSharing: Sharing = {
  shareZipFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: exportFileName }).click();
    return Promise.resolve();
  },
};
