import { useDatabase } from '../../../data/database/hooks';
import { addPhoto } from '../../../data/photos/photo-store';
import type { PhotoSource } from '../../../services/photo-picker';
import { useServices } from '../../../services/services-context';
import { playSaveHaptic } from '../../../ui/haptics';
import { requestChoice, requestConfirmation } from '../../../ui/overlays/dialog-store';
import { showToast } from '../../../ui/overlays/Toast';
import { type AsyncAction, useAsyncAction } from '../../../ui/use-async-action';

/** Returns an action that asks for a source, picks a photo and stores it. */
export function useAddPhoto(): AsyncAction<[]> {
  const database = useDatabase();
  const services = useServices();

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Camera access is off',
      message: 'Allow the camera in your phone’s settings, or choose a photo from your library.',
      confirmLabel: 'Open settings',
    });
    if (isConfirmed) await services.systemSettings.openAppSettings();
  }

  return useAsyncAction(
    async () => {
      const source = await requestChoice<PhotoSource>({
        title: 'Add a photo',
        message: 'It is kept inside Drawline on this phone, without its location.',
        actions: [
          { label: 'Take a photo', value: 'camera' },
          { label: 'Choose from library', value: 'library' },
        ],
      });
      if (source === null) return;
      const result = await services.photoPicker.pickPhoto(source);
      if (result.status === 'denied') await offerSystemSettings();
      if (result.status !== 'picked') return;
      await addPhoto(database, services, result.uri);
      playSaveHaptic();
      showToast({ message: 'Photo added. Tap it to change its date.' });
    },
    {
      title: 'Could not add the photo',
      message: 'Try another photo, and check that your phone has free storage.',
    },
  );
}
