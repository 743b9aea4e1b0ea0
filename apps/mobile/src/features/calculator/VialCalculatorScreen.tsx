import { formatAmount, formatDoseAmount } from '@drawline/core/amounts';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useReducer } from 'react';
import { useVialSummary } from '../../data/vials/hooks';
import type { VialSummary } from '../../data/vials/vial-summary';
import { toBlendRows } from '../../parts/draw/blend-schema';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { Calculator } from './Calculator';
import { type CalculatorInputs, EMPTY_INPUTS } from './calculator-inputs';

export function VialCalculatorScreen(): ReactElement {
  const { vialId } = useLocalSearchParams<{ vialId: string }>();
  const query = useVialSummary(vialId);
  return (
    <Screen
      title={query.data ? `Calculator: ${query.data.name}` : 'Calculator'}
      isScrollable={false}
    >
      <QueryState query={query}>
        {(summary) =>
          summary ? (
            <SavedVialCalculator key={vialId} summary={summary} />
          ) : (
            <EmptyState
              icon={SearchX}
              title="Vial not found"
              message="This vial is not on this phone. Go back and choose another."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function mergeEdits(
  edits: Partial<CalculatorInputs>,
  patch: Partial<CalculatorInputs>,
): Partial<CalculatorInputs> {
  return { ...edits, ...patch };
}

function SavedVialCalculator({ summary }: { summary: VialSummary }): ReactElement {
  const { vial, name } = summary;
  const [edits, applyEdit] = useReducer(mergeEdits, {
    dose: formatDoseAmount(vial.doseMcg, vial.doseUnit),
    doseUnit: vial.doseUnit,
    syringeMl: vial.syringeMl,
  });
  // The contents always come from the record, which sync can change while this screen is open.
  const inputs = {
    ...EMPTY_INPUTS,
    ...edits,
    compoundName: name,
    vialMg: formatAmount(vial.vialMg),
    waterMl: formatAmount(vial.waterMl),
    blend: toBlendRows(vial.blend),
  };
  return <Calculator inputs={inputs} onChange={applyEdit} savedVial={summary} />;
}
