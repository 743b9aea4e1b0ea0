import { formatQuantity, MCG_PER_MG } from '@drawline/core/amounts';
import type { MeasuredDraw } from '@drawline/core/draw';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BlendDeliveries } from '../../parts/draw/BlendDeliveries';
import { describeSolution, type DrawResult } from '../../parts/draw/draw-text';
import { FigureRow } from '../../parts/draw/FigureRow';
import { Card } from '../../ui/Card';
import { type CalculatorInputs, readBlend } from './calculator-inputs';
import { Working } from './Working';
import { listWorkingSteps } from './working-steps';

interface ResultCardProps extends Pick<CalculatorInputs, 'compoundName' | 'blend'> {
  result: DrawResult | null;
}

function formatDoseInBothUnits({ exactDoseMcg }: MeasuredDraw): string {
  return `${formatQuantity(exactDoseMcg, 'mcg')} (${formatQuantity(exactDoseMcg.div(MCG_PER_MG), 'mg')})`;
}

/** Repeats the amounts as they were understood. Without a draw the rows stay, so nothing below moves. */
export const ResultCard = memo(function ResultCard({
  result,
  ...inputs
}: ResultCardProps): ReactElement {
  const input = result?.input;
  const draw = result?.draw.verdict === 'more-than-vial' ? undefined : result?.draw;
  const blend = readBlend(inputs.blend);
  const compoundName = inputs.compoundName.trim() || 'Compound that you dose';
  return (
    <Card isFlush>
      <View className="gap-2 border-b border-divider p-3.5">
        <FigureRow label="Vial" value={input && describeSolution(input)} />
        <FigureRow label="Dose" value={draw && formatDoseInBothUnits(draw)} />
        <FigureRow label="Doses per vial" value={draw && String(draw.dosesPerVial)} />
        {input && draw && blend.length > 0 && (
          <BlendDeliveries
            components={[{ name: compoundName, vialMg: input.vialMg }, ...blend]}
            waterMl={input.waterMl}
            draw={draw}
          />
        )}
      </View>
      <Working steps={input && draw && listWorkingSteps(input, draw)} />
    </Card>
  );
});
