import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestServices, type TestServices } from '../../../test/support/test-services';
import { syncQueue } from '../schema';
import { addPhoto, deletePhoto, readPhotos } from './photo-store';

const PICKED_URI = 'file:///cache/picked.jpg';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function readAllPhotos() {
  return services.database.read((orm) => readPhotos(orm, 0, 10));
}

async function addAndReadPhoto() {
  await addPhoto(services.database, services, PICKED_URI);
  return (await readAllPhotos())[0]!;
}

describe('addPhoto', () => {
  it('stores a file name without a directory', async () => {
    const photo = await addAndReadPhoto();
    expect(photo.fileName).toBe(`${photo.id}.jpg`);
  });

  it('queues nothing for sync', async () => {
    await addAndReadPhoto();
    expect(await services.database.read((orm) => orm.select().from(syncQueue))).toEqual([]);
  });

  it('leaves no file when the row cannot be written', async () => {
    vi.spyOn(services.database, 'write').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(addPhoto(services.database, services, PICKED_URI)).rejects.toThrow('SQLITE_FULL');
    expect(services.files.bytesByUri.size).toBe(0);
  });
});

describe('deletePhoto', () => {
  it('deletes the row and the file', async () => {
    await deletePhoto(services.database, services, await addAndReadPhoto());
    expect(await readAllPhotos()).toEqual([]);
    expect(services.files.bytesByUri.size).toBe(0);
  });

  it('keeps the row when the file cannot be deleted', async () => {
    const photo = await addAndReadPhoto();
    vi.spyOn(services.files, 'deletePhoto').mockRejectedValue(new Error('EIO'));
    await expect(deletePhoto(services.database, services, photo)).rejects.toThrow('EIO');
    expect(await readAllPhotos()).toEqual([photo]);
  });
});
