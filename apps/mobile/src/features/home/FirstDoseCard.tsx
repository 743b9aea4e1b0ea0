import { findShortGapAfterLog } from '@drawline/core/schedule';
import { getSiteLabel } from '@drawline/core/sites';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { describeCountsAs } from '../../parts/dose/counts-as-text';
import { describeShortGap } from '../../parts/dose/short-gap-text';
import { FigureRow } from '../../parts/draw/FigureRow';
import { VialBadges } from '../../parts/vial/VialBadges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { DoseFigures } from './DoseFigures';
import { openLogDose } from './open-log-dose';
import type { QuickDose } from './stack-layout';

interface FirstDoseCardProps extends QuickDose {
  siteId: string;
  onLog: () => void;
}

/** Shows all that "Log now" records, and any short gap that it causes, so that it takes one tap. */
export function FirstDoseCard({
  entry,
  occurrence,
  siteId,
  onLog,
}: FirstDoseCardProps): ReactElement {
  const currentTime = useCurrentTime();
  const { now } = currentTime;
  const scheduledFor = occurrence?.at ?? null;
  const shortGap = findShortGapAfterLog(entry.course, { takenAt: now, scheduledFor }, now);
  return (
    <Card role="group" aria-label="First dose" accent="brand">
      <View className="-mb-1.5 gap-1">
        <Text role="heading" aria-level={2} variant="label" color="brand">
          First dose
        </Text>
        <Text variant="heading">{entry.name}</Text>
        <VialBadges summary={entry} />
      </View>
      <DoseFigures entry={entry} />
      <View className="gap-0.5">
        <FigureRow label="Site" value={getSiteLabel(siteId)} />
        <FigureRow
          label="Counts as"
          value={describeCountsAs(scheduledFor ?? 'extra', now, currentTime)}
        />
      </View>
      {shortGap && <Notice tone="caution" message={describeShortGap(shortGap, currentTime)} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Change details"
          variant="secondary"
          className="grow"
          onPress={() => openLogDose(entry.vial.courseId)}
        />
        <Button label="Log now" className="grow" onPress={onLog} />
      </View>
    </Card>
  );
}
