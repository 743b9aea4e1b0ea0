import type { ProgressPhoto } from '@drawline/core/records';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../../data/current-time';
import { useServices } from '../../../services/services-context';
import { formatDateTime } from '../../../ui/format/dates';

interface PhotoImageProps {
  photo: ProgressPhoto;
  resizeMode: 'cover' | 'contain';
  /** Width divided by height. */
  aspectRatio: number;
}

export function PhotoImage({ photo, resizeMode, aspectRatio }: PhotoImageProps): ReactElement {
  const { files } = useServices();
  const currentTime = useCurrentTime();
  return (
    <View className="w-full overflow-hidden rounded-[10px] bg-inset" style={{ aspectRatio }}>
      <Image
        accessible
        accessibilityLabel={`Photo, ${formatDateTime(photo.takenAt, currentTime)}`}
        accessibilityIgnoresInvertColors
        source={{ uri: files.getPhotoUri(photo.fileName) }}
        resizeMode={resizeMode}
        // Android otherwise may decode each thumbnail at the photo's full size.
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
