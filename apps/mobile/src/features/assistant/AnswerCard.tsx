import { type AssistantReplyKind, type Citation, parseAnswerText } from '@drawline/core/assistant';
import type { AssistantMessage } from '@drawline/core/records';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/tones';

const KIND_BADGES: Record<AssistantReplyKind, { label: string; icon: LucideIcon; tone: Tone }> = {
  generated: { label: 'AI summary of the reference', icon: Sparkles, tone: 'brand' },
  reference: { label: 'From the reference', icon: BookOpen, tone: 'brand' },
  'no-match': { label: 'Not in the reference', icon: SearchX, tone: 'neutral' },
  'dosing-refusal': { label: 'A question for a clinician', icon: Stethoscope, tone: 'neutral' },
  emergency: { label: 'Get help now', icon: TriangleAlert, tone: 'danger' },
};

interface AnswerCardProps {
  reply: AssistantMessage;
  onEditQuestion: () => void;
}

export function AnswerCard({
  reply: { replyKind, text, citations },
  onEditQuestion,
}: AnswerCardProps): ReactElement {
  const isUnanswered = replyKind === 'dosing-refusal' || replyKind === 'no-match';
  return (
    <Card accent={replyKind === 'emergency' ? 'danger' : 'none'}>
      <View className="flex-row">{replyKind && <Badge {...KIND_BADGES[replyKind]} />}</View>
      {parseAnswerText(text).map((section, index) => (
        <View key={index} className="gap-1">
          {section.heading !== null && (
            <Text role="heading" aria-level={2} variant="bodyStrong">
              {section.heading}
            </Text>
          )}
          <Text selectable>{section.text}</Text>
        </View>
      ))}
      {citations.length > 0 && <CitationList citations={citations} />}
      {isUnanswered && (
        <Button
          label="Reword and try again"
          variant="secondary"
          icon={Pencil}
          onPress={onEditQuestion}
        />
      )}
    </Card>
  );
}

function CitationList({ citations }: { citations: Citation[] }): ReactElement {
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <Text variant="label" color="muted">
        Sources
      </Text>
      <View role="list" aria-label="Sources" className="gap-2">
        {citations.map(({ title, year, source }, index) => (
          <View key={index} role="listitem">
            <Text variant="caption" selectable>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {year === null ? source : `${source} · ${year}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
