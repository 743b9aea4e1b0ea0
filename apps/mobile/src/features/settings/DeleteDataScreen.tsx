import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useSettings } from '../../data/settings/hooks';
import { useSyncStatus } from '../../data/sync/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { ExportRow } from './ExportRow';
import { useDeleteAllData } from './use-delete-all-data';

/** The first confirmation is a screen, not a dialog, so that a double tap cannot pass both. */
export function DeleteDataScreen(): ReactElement {
  const { cloudSync } = useSettings();
  const hasServerCopy = useSyncStatus().data?.membership === 'member';
  const { run, isRunning } = useDeleteAllData();
  return (
    <Screen
      title="Delete all data"
      footer={<Button label="Continue" variant="destructive" isBusy={isRunning} onPress={run} />}
    >
      <Section title="This deletes">
        <ListGroup>
          <ListRow
            icon={Smartphone}
            title="Drawline’s data on this phone"
            subtitle="Vials, schedules, doses, weights, photos, side effects, the assistant chat, settings, reminders and the sync code"
          />
          {cloudSync && (
            <ListRow
              icon={Cloud}
              title="The server’s copy"
              subtitle="Sync stops on your other phones"
            />
          )}
        </ListGroup>
      </Section>
      <Section title="This keeps">
        <ListGroup>
          {hasServerCopy && !cloudSync && (
            <ListRow
              icon={Cloud}
              title="The server’s copy"
              subtitle="Sync is off. To remove it too, first use “Erase the server’s copy” in Settings."
            />
          )}
          <ListRow
            icon={Archive}
            title="Copies elsewhere"
            subtitle="Your other phones, your health app, backups and exports you have shared"
          />
          <ListRow
            icon={BadgeCheck}
            title="Any Premium plan"
            subtitle="Only your store account can cancel it"
          />
        </ListGroup>
      </Section>
      <Section title="Want a copy first?">
        <ListGroup>
          <ExportRow />
        </ListGroup>
      </Section>
    </Screen>
  );
}
