import { formatAmount } from '@drawline/core/amounts';
import { getFillRatio } from '@drawline/core/vials';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { StackEntry } from '../../data/vials/stack';
import { describeSolution } from '../../parts/draw/draw-text';
import { LevelBar } from '../../parts/vial/LevelBar';
import { getVialAccent } from '../../parts/vial/vial-alerts';
import { VialBadges } from '../../parts/vial/VialBadges';
import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/format/dates';
import { Text } from '../../ui/Text';
import { VialFigure } from '../../ui/VialFigure';

export function OverviewCard({ entry }: { entry: StackEntry }): ReactElement {
  const { vial, name, remainingMl } = entry;
  const { today } = useCurrentTime();
  return (
    <Card accent={getVialAccent(entry, today)}>
      <View className="flex-row items-center gap-4">
        <VialFigure fillRatio={getFillRatio(remainingMl, vial)} height={88} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          <Text variant="mono">{describeSolution(vial)}</Text>
          {vial.blend.map((component, index) => (
            <Text key={index} variant="caption" color="muted">
              with {formatAmount(component.vialMg)} mg {component.name}
            </Text>
          ))}
          <Text variant="caption" color="muted">
            Mixed {formatDate(vial.reconstitutedAt)}
          </Text>
        </View>
      </View>
      <VialBadges summary={entry} />
      <LevelBar summary={entry} />
    </Card>
  );
}
