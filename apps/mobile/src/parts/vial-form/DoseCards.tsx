import type { SolutionDose } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import type { VialSummary } from '../../data/vials/vial-summary';
import { Card } from '../../ui/Card';
import { blendSchema } from '../draw/blend-schema';
import { DoseInput } from '../draw/DoseInput';
import { DrawCard } from '../draw/DrawCard';
import { SyringePicker } from '../draw/SyringePicker';
import { amountsSchema, type VialFormValues } from './vial-schema';

export interface DoseCardsProps {
  /** The last dose of the course. */
  previousDose?: SolutionDose | null;
  /** The saved vial that the form edits. Its level applies while its water is unchanged. */
  editedVial?: VialSummary;
}

/** The draw offers no one-tap water change, because the form describes a vial that is already mixed. */
export function DoseCards({ previousDose, editedVial }: DoseCardsProps): ReactElement {
  const { control } = useFormContext<VialFormValues>();
  const { field: doseField, formState } = useController({ control, name: 'dose' });
  const { field: syringeField } = useController({ control, name: 'syringeMl' });
  const [vialMg, waterMl, blend] = useWatch({ control, name: ['vialMg', 'waterMl', 'blend'] });
  const { data: amounts } = amountsSchema.safeParse({ vialMg, waterMl, dose: doseField.value });
  const isWaterUnchanged = amounts?.waterMl === editedVial?.vial.waterMl;
  return (
    <>
      <Card>
        <DoseInput
          value={doseField.value.amount}
          unit={doseField.value.unit}
          error={formState.errors.dose?.amount?.message}
          onChangeText={(amount) => doseField.onChange({ ...doseField.value, amount })}
          onUnitChange={(unit) => doseField.onChange({ ...doseField.value, unit })}
        />
        <SyringePicker value={syringeField.value} onChange={syringeField.onChange} />
      </Card>
      <DrawCard
        dose={amounts ? { ...amounts, ...amounts.dose } : null}
        syringeMl={syringeField.value}
        blend={blendSchema.safeParse(blend).data}
        remainingMl={isWaterUnchanged ? editedVial?.remainingMl : undefined}
        previousDose={previousDose}
        onSyringeChange={syringeField.onChange}
      />
    </>
  );
}
