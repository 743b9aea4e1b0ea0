import { calculateDraw } from '@drawline/core/draw';
import type { CalendarDate } from '@drawline/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { StackEntry } from '../../data/vials/stack';
import { LevelBar } from '../../parts/vial/LevelBar';
import { getVialAccent } from '../../parts/vial/vial-alerts';
import { VialBadges } from '../../parts/vial/VialBadges';
import { Card, type CardAccent } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { AgendaSummary } from './AgendaSummary';
import { DoseFigures } from './DoseFigures';
import type { AgendaEntry } from './stack-layout';

interface VialCardProps extends AgendaEntry {
  /** The card's buttons. */
  children: ReactNode;
}

export function VialCard({ entry, agenda, children }: VialCardProps): ReactElement {
  const { today } = useCurrentTime();
  return (
    <Card role="group" aria-label={entry.name} accent={getCardAccent(entry, today)}>
      <Pressable
        role="button"
        accessibilityHint="Opens the vial"
        onPress={() => router.navigate(`/vial/${entry.vial.id}`)}
        className="-mb-3 -mt-2 min-h-11 flex-row items-center gap-1 py-1 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {entry.name}
          </Text>
          <VialBadges summary={entry} />
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
      <DoseFigures entry={entry} />
      <AgendaSummary entry={entry} agenda={agenda} />
      <LevelBar summary={entry} />
      {children}
    </Card>
  );
}

/** Returns the more severe of the draw's and the vial's status. */
function getCardAccent(entry: StackEntry, today: CalendarDate): CardAccent {
  const { verdict } = calculateDraw(entry.vial);
  const vialAccent = getVialAccent(entry, today);
  if (verdict === 'fits' || vialAccent === 'danger') return vialAccent;
  return verdict === 'too-small' ? 'caution' : 'danger';
}
