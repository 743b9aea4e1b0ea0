import type { ProgressPhoto } from '@drawline/core/records';
import { type CalendarDate, countDaysBetween, toLocalDateTime } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../../data/current-time';
import { Badge } from '../../../ui/Badge';
import { formatCount } from '../../../ui/format/counts';
import { formatDate } from '../../../ui/format/dates';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Text } from '../../../ui/Text';
import { PhotoImage } from './PhotoImage';

interface CompareSheetProps {
  earlierPhoto: ProgressPhoto;
  laterPhoto: ProgressPhoto;
  onClose: () => void;
}

export function CompareSheet({
  earlierPhoto,
  laterPhoto,
  onClose,
}: CompareSheetProps): ReactElement {
  const { timeZone } = useCurrentTime();
  const getDate = (photo: ProgressPhoto): CalendarDate =>
    toLocalDateTime(photo.takenAt, timeZone).date;
  const dayCount = countDaysBetween(getDate(earlierPhoto), getDate(laterPhoto));
  return (
    <Sheet title="Compare photos" onClose={onClose}>
      <View className="flex-row gap-2">
        {[earlierPhoto, laterPhoto].map((photo) => (
          <View key={photo.id} className="flex-1 gap-1.5">
            <PhotoImage photo={photo} resizeMode="contain" aspectRatio={3 / 4} />
            <Text variant="monoCaptionStrong" className="text-center">
              {formatDate(getDate(photo))}
            </Text>
            {photo.note !== null && (
              <Text variant="caption" color="muted" numberOfLines={3} className="text-center">
                {photo.note}
              </Text>
            )}
          </View>
        ))}
      </View>
      <View className="items-center">
        <Badge
          tone="brand"
          isMono
          label={dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`}
        />
      </View>
    </Sheet>
  );
}
