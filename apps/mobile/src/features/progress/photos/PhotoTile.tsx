import type { ProgressPhoto } from '@drawline/core/records';
import { toLocalDateTime } from '@drawline/core/time';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useCurrentTime } from '../../../data/current-time';
import { formatDateTime, formatRelativeDate } from '../../../ui/format/dates';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: ProgressPhoto;
  /** Undefined outside of compare mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function PhotoTile({ photo, isSelected, onPress }: PhotoTileProps): ReactElement {
  const currentTime = useCurrentTime();
  const { date } = toLocalDateTime(photo.takenAt, currentTime.timeZone);
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={`Photo, ${formatDateTime(photo.takenAt, currentTime)}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="gap-1 active:opacity-60"
    >
      <PhotoImage photo={photo} resizeMode="cover" aspectRatio={3 / 4} />
      {isSelected !== undefined && (
        <View
          className={`absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full border-2 ${isSelected ? 'border-card bg-brand' : 'border-outline bg-card'}`}
        >
          {isSelected && <Icon icon={Check} color="onBrand" size={16} />}
        </View>
      )}
      <Text variant="monoCaption" color="muted" className="text-center">
        {formatRelativeDate(date, currentTime.today)}
      </Text>
    </Pressable>
  );
}
