import type { ProgressPhoto } from '@drawline/core/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDatabase } from '../../../data/database/hooks';
import { deletePhoto, savePhotoRow } from '../../../data/photos/photo-store';
import { useServices } from '../../../services/services-context';
import { createPastInstantSchema, noteSchema } from '../../../ui/fields/entry-schemas';
import { EntryNoteField, EntryTimeField } from '../EntryFields';
import { EntrySheet } from '../EntrySheet';
import { PhotoImage } from './PhotoImage';

interface PhotoSheetProps {
  photo: ProgressPhoto;
  onClose: () => void;
}

export function PhotoSheet({ photo, onClose }: PhotoSheetProps): ReactElement {
  const database = useDatabase();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(
      z.object({ at: createPastInstantSchema(services.clock), note: noteSchema }),
    ),
    defaultValues: { at: photo.takenAt, note: photo.note ?? '' },
  });
  return (
    <EntrySheet
      entryName="photo"
      form={form}
      onSave={({ at, note }) =>
        database.write((transaction) => savePhotoRow(transaction, { ...photo, takenAt: at, note }))
      }
      onDelete={() => deletePhoto(database, services, photo)}
      onClose={onClose}
    >
      <PhotoImage photo={photo} resizeMode="contain" aspectRatio={1} />
      <EntryTimeField />
      <EntryNoteField />
    </EntrySheet>
  );
}
