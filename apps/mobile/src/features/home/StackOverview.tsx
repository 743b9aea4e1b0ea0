import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import type { Stack } from '../../data/vials/stack';
import { AdherenceSummary } from '../../parts/adherence/AdherenceSummary';
import { NotificationsDeniedBanner } from '../../parts/notifications/NotificationsDeniedBanner';
import { SyncIncompleteNotice } from '../../parts/sync/SyncIncompleteNotice';
import { SyncStoppedNotice } from '../../parts/sync/SyncStoppedNotice';
import { Section } from '../../ui/Section';
import { FirstDoseCard } from './FirstDoseCard';
import { LockedVials } from './LockedVials';
import { canQuickLog, listStackSections, selectFirstDose } from './stack-layout';
import { TimeZoneQuestion } from './TimeZoneQuestion';
import { useQuickLog } from './use-quick-log';
import { VialActions } from './VialActions';
import { VialCard } from './VialCard';

interface StackOverviewProps {
  stack: Stack;
  /** The suggested site, which every quick log shows and records. */
  siteId: string;
  hasDoseLogs: boolean;
}

export function StackOverview({ stack, siteId, hasDoseLogs }: StackOverviewProps): ReactElement {
  const currentTime = useCurrentTime();
  const quickLog = useQuickLog(siteId);
  const entries = stack.entries.filter(({ isLocked }) => !isLocked);
  const firstDose = hasDoseLogs ? null : selectFirstDose(entries, currentTime);
  return (
    // A log changes the layout, so the second tap of a double tap could reach another control.
    <View className="gap-3" style={{ pointerEvents: quickLog.isRunning ? 'none' : 'auto' }}>
      {stack.needsSelection && <LockedVials stack={stack} />}
      <TimeZoneQuestion entries={entries} />
      <SyncStoppedNotice />
      <SyncIncompleteNotice />
      <NotificationsDeniedBanner />
      {firstDose && (
        <FirstDoseCard
          {...firstDose}
          siteId={siteId}
          onLog={() => quickLog.run(firstDose, 'short-gap')}
        />
      )}
      <AdherenceSummary />
      {listStackSections(entries, currentTime).map(({ title, agendaEntries }) => (
        <Section key={title} title={title}>
          {agendaEntries.map(({ entry, agenda }) => (
            <VialCard key={entry.vial.courseId} entry={entry} agenda={agenda}>
              <VialActions
                entry={entry}
                isPaused={agenda.pause !== null}
                dueOccurrence={
                  entry !== firstDose?.entry && canQuickLog(entry) ? agenda.dueOccurrence : null
                }
                siteId={siteId}
                onQuickLog={(occurrence) => quickLog.run({ entry, occurrence })}
              />
            </VialCard>
          ))}
        </Section>
      ))}
      {!stack.needsSelection && <LockedVials stack={stack} />}
    </View>
  );
}
