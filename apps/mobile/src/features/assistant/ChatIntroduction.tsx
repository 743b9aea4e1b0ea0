import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { ScreenScrollView } from '../../ui/layout/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/ScreenStates';
import { Section } from '../../ui/Section';

const EXAMPLE_QUESTIONS = [
  'What is the half-life of semaglutide?',
  'Has BPC-157 been studied in people?',
  'Is TB-500 the same as thymosin beta-4?',
];

export function ChatIntroduction({
  onSelectExample,
}: {
  onSelectExample: (question: string) => void;
}): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={MessageCircle}
        title="Ask what the sources say"
        message="Answers come from labels and studies, and never say what to take. Only your question is sent, so name the compound each time."
      />
      <Section title="Examples">
        <ListGroup>
          {EXAMPLE_QUESTIONS.map((question) => (
            <ListRow key={question} title={question} onPress={() => onSelectExample(question)} />
          ))}
        </ListGroup>
      </Section>
    </ScreenScrollView>
  );
}
