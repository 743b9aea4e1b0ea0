import { formatVolume } from '@drawline/core/draw';
import { getFillRatio, type VialSupply } from '@drawline/core/vials';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { VialSummary } from '../../data/vials/vial-summary';
import { formatCount } from '../../ui/format/counts';
import { formatDate } from '../../ui/format/dates';
import { Text } from '../../ui/Text';

interface LevelBarProps {
  summary: VialSummary & Partial<VialSupply>;
}

/** Shows the liquid and the doses left in a vial, and its expiry date. */
export function LevelBar({ summary }: LevelBarProps): ReactElement {
  const { vial, remainingMl, dosesLeft, expiresOn, dosesBeforeExpiry = null } = summary;
  const { today } = useCurrentTime();
  const fillPercent = 100 * getFillRatio(remainingMl, vial);
  const isCurrentYear = expiresOn.slice(0, 4) === today.slice(0, 4);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-inset">
        <View className="h-2 rounded-full bg-level" style={{ width: `${fillPercent}%` }} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="monoCaption" color="muted" className="shrink">
          {formatVolume(remainingMl)} · {formatCount(dosesLeft, 'dose')} left
          {dosesBeforeExpiry !== null && `, ${dosesBeforeExpiry} before expiry`}
        </Text>
        <Text variant="caption" color="muted">
          {today > expiresOn ? 'Expired' : 'Expires'}{' '}
          {formatDate(expiresOn, isCurrentYear ? 'dayMonth' : 'dayMonthYear')}
        </Text>
      </View>
    </View>
  );
}
