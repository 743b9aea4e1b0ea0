import { memo, type ReactElement } from 'react';
import { getBlendFieldError } from '../../parts/draw/blend-schema';
import { BlendFields } from '../../parts/draw/BlendFields';
import { Card } from '../../ui/Card';
import { TextField } from '../../ui/fields/TextField';
import type { CalculatorInputs, InputsChangeHandler } from './calculator-inputs';

interface BlendCardProps extends Pick<CalculatorInputs, 'compoundName' | 'blend'> {
  onChange: InputsChangeHandler;
}

export const BlendCard = memo(function BlendCard({
  compoundName,
  blend,
  onChange,
}: BlendCardProps): ReactElement {
  return (
    <Card isFlush={blend.length === 0}>
      {blend.length > 0 && (
        <TextField
          label="Compound that you dose"
          value={compoundName}
          onChangeText={(name) => onChange({ compoundName: name })}
          error={getBlendFieldError('name', compoundName, false)}
          autoCorrect={false}
        />
      )}
      <BlendFields value={blend} onChange={(rows) => onChange({ blend: rows })} />
    </Card>
  );
});
