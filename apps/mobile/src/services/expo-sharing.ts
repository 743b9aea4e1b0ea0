import { shareAsync } from 'expo-sharing';
import type { Sharing } from './sharing';

export const expoSharing: Sharing = {
  shareZipFile: (uri) => shareAsync(uri, { mimeType: 'application/zip' }),
};
