import type { ProgressPhoto } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import { desc, eq, gte } from 'drizzle-orm';
import type { Services } from '../../services/services';
import type { Database, Orm, Transaction } from '../database/database';
import { eraseLock } from '../erase/erase-lock';
import { progressPhotos } from '../schema';

type PhotoServices = Pick<Services, 'files' | 'clock' | 'createUuid'>;

/** Returns at most `limit` photos from `since` on, newest first. */
export function readPhotos(orm: Orm, since: EpochMs, limit: number): Promise<ProgressPhoto[]> {
  return orm
    .select()
    .from(progressPhotos)
    .where(gte(progressPhotos.takenAt, since))
    .orderBy(desc(progressPhotos.takenAt), desc(progressPhotos.id))
    .limit(limit);
}

export async function savePhotoRow(
  { orm, changes }: Transaction,
  photo: ProgressPhoto,
): Promise<void> {
  await orm
    .insert(progressPhotos)
    .values(photo)
    .onConflictDoUpdate({ target: progressPhotos.id, set: photo });
  changes.addTopic('progressPhoto');
}

/** Stores the image at `pickedUri` with the current time. A failure leaves neither file nor row. */
export function addPhoto(
  database: Database,
  { files, clock, createUuid }: PhotoServices,
  pickedUri: string,
): Promise<void> {
  const id = createUuid();
  const photo = { id, takenAt: clock.getNow(), fileName: `${id}.jpg`, note: null };
  return eraseLock.runShared(async () => {
    try {
      await files.savePhoto(pickedUri, photo.fileName);
      await database.write((transaction) => savePhotoRow(transaction, photo));
    } catch (error) {
      await files.deletePhoto(photo.fileName);
      throw error;
    }
  });
}

/** Deletes the file first, so that a failure cannot leave an image that no row refers to. */
export async function deletePhoto(
  database: Database,
  { files }: PhotoServices,
  photo: ProgressPhoto,
): Promise<void> {
  await files.deletePhoto(photo.fileName);
  await database.write(async ({ orm, changes }) => {
    await orm.delete(progressPhotos).where(eq(progressPhotos.id, photo.id));
    changes.addTopic('progressPhoto');
  });
}
