import { DAY_MS, HOUR_MS } from '@drawline/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../src/data/current-time';
import { Button } from '../../src/ui/Button';
import { Field } from '../../src/ui/fields/Field';
import { formatDate, formatTime } from '../../src/ui/format/dates';
import { useDevState } from '../dev-state';
import { ChoiceField } from './ChoiceField';

const CLOCK_STEPS_MS = {
  '-1 day': -DAY_MS,
  '+1 h': HOUR_MS,
  '+6 h': 6 * HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};
const TIME_ZONES = ['device', 'America/New_York', 'Europe/Berlin', 'Asia/Tokyo'];

export function ClockControls(): ReactElement {
  const { now, today, timeZone } = useCurrentTime();
  const devState = useDevState();
  return (
    <>
      <Field label="Clock" hint={`${formatDate(today, 'full')}, ${formatTime(now, timeZone)}`}>
        <View className="flex-row flex-wrap gap-1.5">
          {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              onPress={() =>
                useDevState.setState({ clockOffsetMs: devState.clockOffsetMs + stepMs })
              }
            />
          ))}
          <Button
            label="Reset"
            variant="text"
            onPress={() => useDevState.setState({ clockOffsetMs: 0 })}
          />
        </View>
      </Field>
      <ChoiceField
        label="Time zone"
        options={TIME_ZONES}
        value={devState.timeZone ?? 'device'}
        onChange={(zone) => useDevState.setState({ timeZone: zone === 'device' ? null : zone })}
      />
    </>
  );
}
