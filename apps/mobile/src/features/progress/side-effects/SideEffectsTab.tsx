import { isSevere } from '@drawline/core/side-effects';
import Activity from 'lucide-react-native/icons/activity';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useCurrentTime } from '../../../data/current-time';
import {
  readSideEffectEntries,
  type SideEffectEntry,
} from '../../../data/side-effects/side-effect-store';
import { usePagedEntries } from '../../../data/use-paged-entries';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { formatDateTime } from '../../../ui/format/dates';
import { Icon } from '../../../ui/Icon';
import { EmptyState } from '../../../ui/ScreenStates';
import { Text } from '../../../ui/Text';
import { EntryList } from '../EntryList';
import { describeTimeFromDose } from './side-effect-text';
import { SideEffectSheet } from './SideEffectSheet';

export function SideEffectsTab({ header }: { header: ReactNode }): ReactElement {
  const entries = usePagedEntries(['sideEffect', 'doseLog', 'vial'], readSideEffectEntries);
  const [editor, setEditor] = useState<{ entry: SideEffectEntry | null } | null>(null);
  return (
    <>
      <EntryList
        {...entries}
        renderEntry={(entry) => (
          <SideEffectRow entry={entry} onPress={() => setEditor({ entry })} />
        )}
        emptyState={
          <EmptyState
            icon={Activity}
            title="No side effects to show"
            message="If you notice one, record it here beside the dose that came before it."
          />
        }
      >
        {header}
        <Button label="Add side effect" icon={Plus} onPress={() => setEditor({ entry: null })} />
      </EntryList>
      {editor && <SideEffectSheet entry={editor.entry} onClose={() => setEditor(null)} />}
    </>
  );
}

interface SideEffectRowProps {
  entry: SideEffectEntry;
  onPress: () => void;
}

function SideEffectRow({ entry, onPress }: SideEffectRowProps): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <Pressable role="button" onPress={onPress} className="gap-1.5 p-3.5 active:opacity-60">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{entry.symptom}</Text>
          <Text variant="monoCaption" color="muted">
            {formatDateTime(entry.at, currentTime)}
          </Text>
        </View>
        <Badge
          label={`Severity ${entry.severity}/5`}
          tone={isSevere(entry.severity) ? 'caution' : 'neutral'}
        />
      </View>
      {entry.linkedDose && (
        <View className="flex-row gap-1.5">
          <Icon icon={Link2} color="brand" size={18} />
          <Text variant="caption" className="flex-1">
            {describeTimeFromDose(entry.linkedDose, entry.at)}
          </Text>
        </View>
      )}
      {entry.note !== null && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {entry.note}
        </Text>
      )}
    </Pressable>
  );
}
