import type { PhotoPicker } from '../../src/services/photo-picker';
import { useDevState } from '../dev-state';

/** Denies the camera permission while `deniesCamera` is set. */
export function injectCameraDenial(photoPicker: PhotoPicker): PhotoPicker {
  return {
    pickPhoto: (source) =>
      source === 'camera' && useDevState.getState().deniesCamera
        ? Promise.resolve({ status: 'denied' })
        : photoPicker.pickPhoto(source),
  };
}
