import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function RecordLinks(): ReactElement {
  return (
    <Section title="Records">
      <ListGroup>
        <ListRow icon={History} title="Dose history" onPress={() => router.navigate('/history')} />
        <ListRow
          icon={PersonStanding}
          title="Body map"
          onPress={() => router.navigate('/body-map')}
        />
      </ListGroup>
    </Section>
  );
}
