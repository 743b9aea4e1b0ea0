import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoPicker } from './photo-picker';

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera') {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    return assets?.[0] ? { status: 'picked', uri: assets[0].uri } : { status: 'cancelled' };
  },
};
