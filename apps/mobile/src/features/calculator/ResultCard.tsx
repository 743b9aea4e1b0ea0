import { formatQuantity, MCG_PER_MG } from '@drawline/core/amounts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { BlendDeliveries } from '../../parts/draw/BlendDeliveries';
import { describeSolution, type DrawResult } from '../../parts/draw/draw-text';
import { FigureRow } from '../../parts/draw/FigureRow';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Divider } from '../../ui/ListGroup';
import { Text } from '../../ui/Text';
import { type CalculatorInputs, readBlend } from './calculator-inputs';
import { listWorkingSteps, type WorkingStep } from './working-steps';

interface ResultCardProps {
  inputs: CalculatorInputs;
  result: DrawResult | null;
}

/** Repeats the amounts as they were understood, with the working on request. */
export function ResultCard({ inputs, result }: ResultCardProps): ReactElement | null {
  const [showsWorking, setShowsWorking] = useState(false);
  if (result === null || result.draw.verdict === 'more-than-vial') return null;
  const { input, draw } = result;
  const blend = readBlend(inputs.blend);
  const dosedComponent = {
    name: inputs.compoundName.trim() || 'Compound that you dose',
    vialMg: input.vialMg,
  };
  const doseMg = draw.exactDoseMcg.div(MCG_PER_MG);
  return (
    <Card isFlush testID="result-summary">
      <View className="gap-2 p-3.5">
        <FigureRow label="Vial" value={describeSolution(input)} />
        <FigureRow
          label="Dose"
          value={`${formatQuantity(draw.exactDoseMcg, 'mcg')} (${formatQuantity(doseMg, 'mg')})`}
        />
        <FigureRow label="Doses per vial" value={String(draw.dosesPerVial)} />
        {blend.length > 0 && (
          <BlendDeliveries
            components={[dosedComponent, ...blend]}
            waterMl={input.waterMl}
            draw={draw}
          />
        )}
      </View>
      <Divider />
      <Pressable
        role="button"
        aria-expanded={showsWorking}
        onPress={() => setShowsWorking(!showsWorking)}
        className="min-h-12 flex-row items-center justify-between px-3.5 active:opacity-60"
      >
        <Text variant="captionStrong" color="brand">
          {showsWorking ? 'Hide the working' : 'Show the working'}
        </Text>
        <Icon icon={showsWorking ? ChevronUp : ChevronDown} color="brand" size={18} />
      </Pressable>
      {showsWorking && <WorkingSteps steps={listWorkingSteps(input, draw)} />}
    </Card>
  );
}

function WorkingSteps({ steps }: { steps: WorkingStep[] }): ReactElement {
  return (
    <View className="gap-3 px-3.5 pb-3.5">
      {steps.map(({ title, equation }, index) => (
        <View key={title} accessible className="gap-0.5">
          <Text variant="label" color="muted">
            {index + 1}. {title}
          </Text>
          <Text variant="monoCaption">{equation}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        Each step uses the exact result of the one before. Figures are shortened only for display.
      </Text>
    </View>
  );
}
