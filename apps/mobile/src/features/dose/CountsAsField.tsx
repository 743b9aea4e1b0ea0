import type { CountsAs, CountsAsState } from '@drawline/core/logging';
import type { EpochMs } from '@drawline/core/time';
import { type ReactElement, useState } from 'react';
import { type CurrentTime, useCurrentTime } from '../../data/current-time';
import { describeCountsAs } from '../../parts/dose/counts-as-text';
import { SelectField } from '../../ui/fields/SelectField';
import { requestChoice } from '../../ui/overlays/dialog-store';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

const EXTRA_DOSE_HINT =
  'An extra dose lowers the vial and leaves your scheduled doses as they are.';
const ON_TIME_HINT =
  'A dose within 6 hours of a scheduled one that has no log counts as scheduled.';

interface CountsAsFieldProps extends CountsAsState {
  takenAt: EpochMs;
  onChange: (countsAs: CountsAs) => void;
}

export function CountsAsField({
  options,
  value,
  takenAt,
  onChange,
}: CountsAsFieldProps): ReactElement {
  const currentTime = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Counts as"
        valueText={value === null ? null : describeCountsAs(value, takenAt, currentTime)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Counts as"
          message={options.includes('extra') ? EXTRA_DOSE_HINT : ON_TIME_HINT}
          options={options.map((option) => ({
            value: option,
            title: describeCountsAs(option, takenAt, currentTime),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Asks during a save that has no safe default. Resolves to null if the user cancels. */
export function requestCountsAs(
  options: CountsAs[],
  takenAt: EpochMs,
  currentTime: CurrentTime,
): Promise<CountsAs | null> {
  return requestChoice({
    title: 'Which dose is this?',
    message: EXTRA_DOSE_HINT,
    actions: options.map((value) => ({
      value,
      label: describeCountsAs(value, takenAt, currentTime),
    })),
  });
}
