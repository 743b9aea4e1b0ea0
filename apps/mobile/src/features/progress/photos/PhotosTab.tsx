import type { ProgressPhoto } from '@drawline/core/records';
import { xor } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { readPhotos } from '../../../data/photos/photo-store';
import { usePagedEntries } from '../../../data/use-paged-entries';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/ScreenStates';
import { Text } from '../../../ui/Text';
import { EntryList } from '../EntryList';
import { CompareSheet } from './CompareSheet';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';
import { useAddPhoto } from './use-add-photo';

export function PhotosTab({ header }: { header: ReactNode }): ReactElement {
  const entries = usePagedEntries(['progressPhoto'], readPhotos);
  const addition = useAddPhoto();
  const [openPhoto, setOpenPhoto] = useState<ProgressPhoto | null>(null);
  // Null outside of compare mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const photos = entries.query.data ?? [];
  const [laterPhoto, earlierPhoto] = photos.filter(({ id }) => selectedIds?.includes(id));

  function handlePhotoPress(photo: ProgressPhoto): void {
    if (selectedIds) setSelectedIds(xor(selectedIds, [photo.id]));
    else setOpenPhoto(photo);
  }

  return (
    <>
      <EntryList
        {...entries}
        layout="grid"
        renderEntry={(photo) => (
          <PhotoTile
            photo={photo}
            isSelected={selectedIds?.includes(photo.id)}
            onPress={() => handlePhotoPress(photo)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Camera}
            title="No photos to show"
            message="Add two to compare them side by side. They stay inside Drawline, not in your gallery."
          />
        }
      >
        {header}
        {selectedIds ? (
          <View className="flex-row items-center rounded-[10px] bg-brandSoft pl-3.5">
            <Text aria-live="polite" variant="bodyStrong" color="brand" className="flex-1">
              {selectedIds.length === 0 ? 'Choose two photos' : 'Choose one more'}
            </Text>
            <Button label="Cancel" variant="text" onPress={() => setSelectedIds(null)} />
          </View>
        ) : (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Add photo"
              icon={Plus}
              className="grow"
              isBusy={addition.isRunning}
              onPress={addition.run}
            />
            {photos.length >= 2 && (
              <Button
                label="Compare"
                icon={Columns2}
                variant="secondary"
                className="grow"
                onPress={() => setSelectedIds([])}
              />
            )}
          </View>
        )}
      </EntryList>
      {openPhoto && <PhotoSheet photo={openPhoto} onClose={() => setOpenPhoto(null)} />}
      {earlierPhoto && laterPhoto && (
        <CompareSheet
          earlierPhoto={earlierPhoto}
          laterPhoto={laterPhoto}
          onClose={() => setSelectedIds(null)}
        />
      )}
    </>
  );
}
