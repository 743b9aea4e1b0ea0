import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { WorkingStep } from './working-steps';

/** A disclosure of the calculation. `steps` is undefined while there is no draw. */
export function Working({ steps }: { steps?: WorkingStep[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <WorkingToggle isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && (
        <View className="gap-3 px-3.5 pb-3.5">
          {steps?.map(({ title, equation }, index) => (
            <View key={title} accessible className="gap-0.5">
              <Text variant="label" color="muted">
                {index + 1}. {title}
              </Text>
              <Text variant="monoCaption">{equation}</Text>
            </View>
          ))}
          <Text variant="caption" color="muted">
            {steps
              ? 'Each step uses the exact result of the one before. Figures are shortened only for display.'
              : 'The steps appear here once your amounts give a draw.'}
          </Text>
        </View>
      )}
    </>
  );
}

interface WorkingToggleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

const WorkingToggle = memo(function WorkingToggle({
  isExpanded,
  onChange,
}: WorkingToggleProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      className="min-h-12 flex-row items-center justify-between px-3.5 active:opacity-60"
    >
      <Text variant="captionStrong" color="brand">
        {isExpanded ? 'Hide the working' : 'Show the working'}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="brand" size={18} />
    </Pressable>
  );
});
