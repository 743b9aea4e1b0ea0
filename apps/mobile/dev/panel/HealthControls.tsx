import type { ReactElement } from 'react';
import { Button } from '../../src/ui/Button';
import { useDevState } from '../dev-state';
import { adjustableClock } from '../stand-ins/clock';
import { ChoiceField } from './ChoiceField';

const SAMPLE_WEIGHT_KG = 80;

export function HealthControls(): ReactElement {
  const { healthAccess, healthSamples } = useDevState();

  function addSample(): void {
    const sample = { at: adjustableClock.getNow(), kg: SAMPLE_WEIGHT_KG };
    useDevState.setState({ healthSamples: [...healthSamples, sample] });
  }

  return (
    <>
      <ChoiceField
        label="Health store access"
        options={['granted', 'denied', 'unavailable']}
        value={healthAccess}
        onChange={(access) => useDevState.setState({ healthAccess: access })}
      />
      <Button
        label={`Add a weight to the health store (${healthSamples.length})`}
        variant="secondary"
        onPress={addSample}
      />
    </>
  );
}
