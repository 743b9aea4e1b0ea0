import { formatAmount } from '@drawline/core/amounts';
import { findEasierSyringeMl } from '@drawline/core/draw';
import { canCalculateWithSyringe, FREE_SYRINGE_ML } from '@drawline/core/plans';
import type { SyringeMl } from '@drawline/core/records';
import { type ReactElement, useCallback, useDeferredValue, useEffect, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTier } from '../../data/plans/hooks';
import type { VialSummary } from '../../data/vials/vial-summary';
import { DrawCautions } from '../../parts/draw/DrawCautions';
import { DrawDetails } from '../../parts/draw/DrawDetails';
import { DrawGauge } from '../../parts/draw/DrawGauge';
import { SyringePicker } from '../../parts/draw/SyringePicker';
import { useSyringeScale } from '../../parts/draw/use-syringe-scale';
import type { VialDraft } from '../../parts/draw/vial-draft-store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { playWarningHaptic } from '../../ui/haptics';
import { openPaywall } from '../../ui/layout/navigation';
import { AmountFields } from './AmountFields';
import { BlendCard } from './BlendCard';
import {
  type CalculatorInputs,
  evaluateInputs,
  type InputsChangeHandler,
} from './calculator-inputs';
import { EMPTY_MESSAGES, getModeGaugeState } from './mode-text';
import { ModeSwitch } from './ModeSwitch';
import { PanelSection } from './PanelSection';
import { PinnedScrollView } from './PinnedScrollView';
import { createPlungerControl } from './plunger-control';
import { ResultCard } from './ResultCard';
import { SavedVialCard } from './SavedVialCard';
import { ScaleSwitch } from './ScaleSwitch';
import { buildVialDraft } from './vial-draft';
import { WaterOptionGrid } from './WaterOptionGrid';

/** Holds the details of every verdict at 320 pt, so that the fields below stay put during typing. */
const DETAILS_HEIGHT = 176;

interface CalculatorProps {
  inputs: CalculatorInputs;
  /** Must keep its identity between renders. */
  onChange: InputsChangeHandler;
  /** Fixes the vial's contents and limits the draw to what is left. */
  savedVial?: VialSummary;
  onSaveAsVial?: (draft: VialDraft) => void;
}

export function Calculator({
  inputs,
  onChange,
  savedVial,
  onSaveAsVial,
}: CalculatorProps): ReactElement {
  const { mode } = inputs;
  const { fontScale } = useWindowDimensions();
  const tier = useTier();
  const isLocked = useCallback((size: SyringeMl) => !canCalculateWithSyringe(tier, size), [tier]);
  // A locked selection stays in the inputs, so that it applies after a purchase.
  const syringeMl = isLocked(inputs.syringeMl) ? FREE_SYRINGE_ML : inputs.syringeMl;
  const scale = useSyringeScale(syringeMl);
  const result = useMemo(() => evaluateInputs(inputs, scale), [inputs, scale]);
  // A keystroke renders the result panel first. What lies below the fields follows in a second pass.
  const deferredResult = useDeferredValue(result);
  const waterChoice = result?.waterChoice;
  const gaugeState = getModeGaugeState(mode, result, scale, savedVial?.remainingMl);
  const control = createPlungerControl(inputs, scale, onChange);
  const easierSyringeMl = deferredResult && findEasierSyringeMl(deferredResult.draw, syringeMl);

  useEffect(() => {
    if (gaugeState.tone === 'danger') playWarningHaptic();
  }, [gaugeState.tone]);

  const selectSyringe = useCallback(
    (size: SyringeMl) => {
      onChange({ syringeMl: size });
      if (isLocked(size)) openPaywall('syringe');
    },
    [isLocked, onChange],
  );
  const selectWater = useCallback(
    (waterMl: number) => onChange({ waterMl: formatAmount(waterMl) }),
    [onChange],
  );
  const onWaterChange = savedVial ? undefined : selectWater;

  return (
    <PinnedScrollView
      header={<ModeSwitch mode={mode} isMixed={savedVial !== undefined} onChange={onChange} />}
      pinned={
        <PanelSection tone={gaugeState.tone} className="pt-2">
          <DrawGauge state={gaugeState} scale={scale} control={control} />
        </PanelSection>
      }
    >
      <PanelSection
        tone={gaugeState.tone}
        className="pb-3"
        minHeight={DETAILS_HEIGHT * Math.max(fontScale, 1)}
      >
        <DrawDetails
          result={result}
          scale={scale}
          emptyMessage={EMPTY_MESSAGES[mode]}
          onSyringeChange={selectSyringe}
          onWaterChange={onWaterChange}
        >
          {waterChoice && <WaterOptionGrid {...waterChoice} onSelect={selectWater} />}
        </DrawDetails>
      </PanelSection>
      <View className="gap-3 border-t border-divider px-4 pb-10 pt-3">
        <Card>
          <AmountFields
            inputs={inputs}
            onChange={onChange}
            isMixed={savedVial !== undefined}
            onStep={control?.onStep}
          />
          <SyringePicker
            value={syringeMl}
            onChange={selectSyringe}
            isLocked={isLocked}
            hint={
              easierSyringeMl ? `A ${easierSyringeMl} mL syringe is easier to read.` : undefined
            }
          />
        </Card>
        {deferredResult && (
          <DrawCautions
            draw={deferredResult.draw}
            remainingMl={savedVial?.remainingMl}
            onWaterChange={onWaterChange}
          />
        )}
        {savedVial && <SavedVialCard summary={savedVial} result={result} />}
        {!savedVial && (
          <BlendCard compoundName={inputs.compoundName} blend={inputs.blend} onChange={onChange} />
        )}
        <ResultCard
          compoundName={inputs.compoundName}
          blend={inputs.blend}
          result={deferredResult}
        />
        <ScaleSwitch syringeMl={syringeMl} />
        {onSaveAsVial && (
          <Button
            label="Save as vial"
            onPress={() => onSaveAsVial(buildVialDraft(inputs, scale))}
          />
        )}
      </View>
    </PinnedScrollView>
  );
}
