import {
  calculateDraw,
  formatDoseUnits,
  formatUnitsChange,
  type SolutionDose,
} from '@drawline/core/draw';
import type { BlendComponent, SyringeMl } from '@drawline/core/records';
import type Fraction from 'fraction.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { BlendDeliveries } from './BlendDeliveries';
import { DrawCautions } from './DrawCautions';
import { DrawDetails } from './DrawDetails';
import { DrawGauge } from './DrawGauge';
import { getGaugeState } from './gauge-state';
import type { OfferHandlers } from './OfferList';
import { useSyringeScale } from './use-syringe-scale';

interface DrawCardProps extends OfferHandlers {
  /** Null while an amount is missing or invalid. */
  dose: SolutionDose | null;
  syringeMl: SyringeMl;
  blend?: readonly BlendComponent[];
  remainingMl?: Fraction;
  /** The last dose of the same course. */
  previousDose?: SolutionDose | null;
}

/** The units, the syringe and every warning. The card grows with its warnings. */
export function DrawCard({
  dose,
  syringeMl,
  blend = [],
  remainingMl,
  previousDose,
  ...handlers
}: DrawCardProps): ReactElement {
  const scale = useSyringeScale(syringeMl);
  const input = dose && {
    vialMg: dose.vialMg,
    waterMl: dose.waterMl,
    doseMcg: dose.doseMcg,
    syringeMl,
  };
  const result = input && { input, draw: calculateDraw(input) };
  const state = getGaugeState(result, scale);
  return (
    <Card accent={state.tone === 'caution' || state.tone === 'danger' ? state.tone : 'none'}>
      <View>
        <DrawGauge state={state} scale={scale} />
        <DrawDetails result={result} scale={scale} {...handlers} />
      </View>
      {result && result.draw.verdict !== 'more-than-vial' && (
        <>
          {formatUnitsChange(result.input, previousDose) !== null && (
            <Notice
              tone="brand"
              title={formatDoseUnits(result.input, previousDose)}
              message="This is a different mark from your last draw."
            />
          )}
          <DrawCautions
            draw={result.draw}
            remainingMl={remainingMl}
            onWaterChange={handlers.onWaterChange}
          />
          {blend.length > 0 && (
            <BlendDeliveries components={blend} waterMl={result.input.waterMl} draw={result.draw} />
          )}
        </>
      )}
    </Card>
  );
}
