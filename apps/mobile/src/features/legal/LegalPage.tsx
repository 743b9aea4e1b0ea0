import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export interface LegalSection {
  title: string;
  clauses: { title: string; text: string }[];
}

interface LegalPageProps {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export function LegalPage({ title, summary, sections }: LegalPageProps): ReactElement {
  return (
    <Screen title={title}>
      <Text variant="heading" className="py-1">
        {summary}
      </Text>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <ListGroup>
            {section.clauses.map((clause) => (
              <View key={clause.title} className="gap-1 p-3.5">
                <Text role="heading" aria-level={3} variant="bodyStrong">
                  {clause.title}
                </Text>
                <Text color="muted">{clause.text}</Text>
              </View>
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
