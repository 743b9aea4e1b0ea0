import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useUpdateSettings } from '../../data/settings/hooks';
import type { Stack } from '../../data/vials/stack';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { openPaywall } from '../../ui/layout/navigation';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';

/** Lists the vials beyond the plan's limit, and lets the user select the one that stays unlocked. */
export function LockedVials({ stack }: { stack: Stack }): ReactElement | null {
  const { entries, needsSelection } = stack;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateSettings = useUpdateSettings();
  const unlockAction = useAsyncAction((unlockedCourseId: string) =>
    updateSettings({ unlockedCourseId }),
  );
  const activeEntries = entries.filter(({ status }) => status === 'active');
  const lockedEntries = activeEntries.filter(({ isLocked }) => isLocked);
  const unlockedEntry = activeEntries.find(({ isLocked }) => !isLocked);
  if (lockedEntries.length === 0 || !unlockedEntry) return null;

  return (
    <Section title="Locked">
      <Card accent="caution">
        <Text variant="caption">
          The free plan tracks one vial, now {unlockedEntry.name}. Reminders for the others are off.
          Their records are kept.
        </Text>
        <Button
          label="Choose which vial stays"
          variant={needsSelection ? 'primary' : 'secondary'}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <ListGroup>
        {lockedEntries.map(({ vial, name }) => (
          <ListRow
            key={vial.id}
            icon={Lock}
            title={name}
            subtitle="Locked, reminders off"
            onPress={() => openPaywall('vials')}
          />
        ))}
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Which vial stays?"
          message="You can change this at any time."
          options={activeEntries.map(({ vial, name }) => ({ value: vial.courseId, title: name }))}
          value={needsSelection ? null : unlockedEntry.vial.courseId}
          onChange={unlockAction.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
