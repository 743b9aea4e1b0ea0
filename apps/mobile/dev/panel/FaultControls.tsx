import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '../../src/ui/fields/SwitchRow';
import { useDevState } from '../dev-state';

const FAULTS = [
  { key: 'isAirplaneMode', title: 'Airplane mode' },
  { key: 'failsDatabaseWrites', title: 'Fail database writes' },
  { key: 'deniesCamera', title: 'Deny the camera' },
] as const;

export function FaultControls(): ReactElement {
  const devState = useDevState();
  return (
    <View className="-mx-3.5">
      {FAULTS.map(({ key, title }) => (
        <SwitchRow
          key={key}
          title={title}
          value={devState[key]}
          onChange={(value) => useDevState.setState({ [key]: value })}
        />
      ))}
    </View>
  );
}
