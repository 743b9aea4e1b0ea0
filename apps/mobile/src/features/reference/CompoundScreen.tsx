import { canReadCompound } from '@drawline/core/plans';
import {
  type Compound,
  EVIDENCE_LABELS,
  findCompound,
  REGULATORY_STATUS_LABELS,
} from '@drawline/reference';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTier } from '../../data/plans/hooks';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { openPaywall } from '../../ui/layout/navigation';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/ScreenStates';
import { Text } from '../../ui/Text';
import { CompoundDetails } from './CompoundDetails';

export function CompoundScreen(): ReactElement {
  const { compoundId } = useLocalSearchParams<{ compoundId: string }>();
  const tier = useTier();
  const compound = findCompound(compoundId);

  if (!compound) {
    return (
      <Screen title="Reference">
        <EmptyState
          icon={SearchX}
          title="No such entry"
          message="Go back and search the reference by name."
        />
      </Screen>
    );
  }
  return (
    <Screen title={compound.name}>
      <CompoundOverview compound={compound} />
      {canReadCompound(tier, compound) ? (
        <CompoundDetails compound={compound} />
      ) : (
        <Card isFlush>
          <EmptyState
            icon={Lock}
            title="The full entry is in Premium"
            message="It covers doses in labels and studies, half-life, storage, reconstitution, findings and sources."
          >
            <Button label="Unlock with Premium" onPress={() => openPaywall('reference')} />
          </EmptyState>
        </Card>
      )}
      <Text variant="caption" color="muted">
        For education only. This is not medical advice or a dose to take. An AI model wrote this
        entry from the sources it cites, and no clinician has reviewed it.
      </Text>
    </Screen>
  );
}

function CompoundOverview({ compound }: { compound: Compound }): ReactElement {
  const isApproved = compound.regulatoryStatus.startsWith('approved');
  return (
    <Card>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          tone={isApproved ? 'brand' : 'caution'}
          label={REGULATORY_STATUS_LABELS[compound.regulatoryStatus]}
        />
        <Badge label={`Evidence: ${EVIDENCE_LABELS[compound.evidenceKind].toLowerCase()}`} />
      </View>
      <Text>{compound.overview}</Text>
      {compound.aliases.length > 0 && (
        <Text variant="caption" color="muted">
          Also known as {compound.aliases.join(', ')}
        </Text>
      )}
    </Card>
  );
}
