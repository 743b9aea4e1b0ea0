import type { DaySummary } from '@drawline/core/adherence';
import type { CalendarDate } from '@drawline/core/time';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatDate } from '../../ui/format/dates';
import { Text } from '../../ui/Text';
import { DAY_STYLES } from './day-styles';
import { DayMark } from './DayMark';

const LOCKED_STYLE = { ...DAY_STYLES.rest, label: 'Premium', icon: Lock };

interface CalendarDayProps {
  date: CalendarDate;
  /** Null for a date that the plan hides. */
  summary: DaySummary | null;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  summary,
  isToday,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { label, icon, backgroundClass, color } = summary
    ? DAY_STYLES[summary.status]
    : LOCKED_STYLE;
  const { metCount = 0, expectedCount = 0 } = summary ?? {};
  const isPartial = metCount > 0 && metCount < expectedCount;
  const countsText = isPartial ? `, ${metCount} of ${expectedCount}` : '';
  return (
    <Pressable
      role="radio"
      aria-label={`${formatDate(date, 'full')}${isToday ? ', today' : ''}: ${label}${countsText}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`rounded-[10px] border-2 active:opacity-60 ${isSelected ? 'border-brand' : 'border-card'}`}
    >
      <View className={`min-h-11 items-center justify-center rounded-lg pt-0.5 ${backgroundClass}`}>
        <View className={`rounded-full px-1.5 ${isToday ? 'bg-brand' : 'bg-transparent'}`}>
          <Text
            variant={isToday || isSelected ? 'monoCaptionStrong' : 'monoCaption'}
            color={isToday ? 'onBrand' : color}
            maxFontSizeMultiplier={1.4}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
        <DayMark icon={icon} color={color} countsText={`${metCount}/${expectedCount}`} />
      </View>
    </Pressable>
  );
}
