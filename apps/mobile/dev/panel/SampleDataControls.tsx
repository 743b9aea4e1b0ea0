import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDatabase } from '../../src/data/database/hooks';
import { useServices } from '../../src/services/services-context';
import { Button } from '../../src/ui/Button';
import { Field } from '../../src/ui/fields/Field';
import { showAlert } from '../../src/ui/overlays/dialog-store';
import { useAsyncAction } from '../../src/ui/use-async-action';
import { saveRecordSets } from '../sample-data/record-set';
import {
  FIVE_YEARS_DAYS,
  generateHeavySample,
  generateTypicalSample,
  ONE_WEEK_DAYS,
  THREE_MONTHS_DAYS,
} from '../sample-data/sample-data';
import { grantPlan } from '../stand-ins/billing';

const SAMPLES = [
  { label: 'One week', generateSample: generateTypicalSample, dayCount: ONE_WEEK_DAYS },
  { label: 'Three months', generateSample: generateTypicalSample, dayCount: THREE_MONTHS_DAYS },
  { label: 'Five years', generateSample: generateHeavySample, dayCount: FIVE_YEARS_DAYS },
];

export function SampleDataControls(): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const addSample = useAsyncAction(
    async ({ generateSample, dayCount }: (typeof SAMPLES)[number]) => {
      const now = clock.getNow();
      // A new seed gives new ids, so that a second sample does not overwrite part of the first.
      const recordSets = generateSample({
        now,
        timeZone: clock.getTimeZone(),
        dayCount,
        seed: now,
      });
      await grantPlan(database, 'lifetime');
      await saveRecordSets(database, recordSets);
      void showAlert({
        title: 'Sample data added',
        message: 'Settings can delete all data again.',
      });
    },
  );
  return (
    <Field label="Sample data" hint="Adds to the stored records and grants Premium.">
      <View className="flex-row flex-wrap gap-1.5">
        {SAMPLES.map((sample) => (
          <Button
            key={sample.label}
            label={sample.label}
            variant="secondary"
            disabled={addSample.isRunning}
            onPress={() => addSample.run(sample)}
          />
        ))}
      </View>
    </Field>
  );
}
