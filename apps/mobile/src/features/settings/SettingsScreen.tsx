import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useSettings, useUpdateSettings } from '../../data/settings/hooks';
import { DISCLAIMER_PARAGRAPHS } from '../../parts/disclaimer-text';
import { ReminderSettingsSection } from '../../parts/notifications/ReminderSettingsSection';
import { SyncSettingsSection } from '../../parts/sync/SyncSettingsSection';
import { WeightUnitSwitch } from '../../parts/WeightUnitSwitch';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useAsyncAction } from '../../ui/use-async-action';
import { ExportRow } from './ExportRow';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <SubscriptionSection />
      <ReminderSettingsSection />
      <UnitsSection />
      <SyncSettingsSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}

function UnitsSection(): ReactElement {
  const { unitsWeight } = useSettings();
  const update = useAsyncAction(useUpdateSettings());
  return (
    <Section title="Units">
      <ListGroup>
        <ListRow
          icon={Weight}
          title="Body weight"
          trailing={
            <WeightUnitSwitch
              value={unitsWeight}
              onChange={(unit) => update.run({ unitsWeight: unit })}
            />
          }
        />
      </ListGroup>
    </Section>
  );
}

function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <ListGroup>
        <ExportRow />
        <ListRow
          icon={Trash2}
          title="Delete all data"
          isDestructive
          onPress={() => router.navigate('/delete-data')}
        />
      </ListGroup>
    </Section>
  );
}

function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle="What leaves this phone"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow icon={FileText} title="Terms" onPress={() => router.navigate('/terms')} />
      </ListGroup>
      <Card>
        <Text role="heading" aria-level={3} variant="bodyStrong">
          Not medical advice
        </Text>
        {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
          <Text key={paragraph} variant="caption" color="muted">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
