import { AMOUNT_SPECS } from '@drawline/core/amounts';
import { MAX_BLEND_COMPONENT_COUNT } from '@drawline/core/records';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { AmountField } from '../../ui/fields/AmountField';
import { TextField } from '../../ui/fields/TextField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { type BlendRow, getBlendFieldError, getBlendRowLabel } from './blend-schema';

interface BlendFieldsProps {
  value: readonly BlendRow[];
  onChange: (rows: BlendRow[]) => void;
  /** An empty field is an error only once this is true. */
  isSubmitted?: boolean;
}

/** Edits the other compounds in a vial. */
export function BlendFields({
  value: rows,
  onChange,
  isSubmitted = false,
}: BlendFieldsProps): ReactElement {
  function updateRow(rowIndex: number, patch: Partial<BlendRow>): void {
    onChange(rows.map((row, index) => (index === rowIndex ? { ...row, ...patch } : row)));
  }

  return (
    <View className="gap-3">
      {rows.length > 0 && (
        <Text variant="caption" color="muted">
          The vial amount and the dose are for one compound, never the total. List up to{' '}
          {MAX_BLEND_COMPONENT_COUNT} others here.
        </Text>
      )}
      {rows.map((row, index) => {
        const label = getBlendRowLabel(index);
        return (
          <View key={index} className="-mr-3 flex-row">
            <TextField
              label={label}
              value={row.name}
              onChangeText={(name) => updateRow(index, { name })}
              error={getBlendFieldError('name', row.name, isSubmitted)}
              autoCorrect={false}
              className="mr-2 flex-1"
            />
            <AmountField
              label="Amount"
              aria-label={`${label} amount (mg)`}
              spec={AMOUNT_SPECS.vialMg}
              value={row.vialMg}
              onChangeText={(vialMg) => updateRow(index, { vialMg })}
              error={getBlendFieldError('vialMg', row.vialMg, isSubmitted)}
              className="w-28"
            />
            <IconButton
              icon={X}
              color="muted"
              accessibilityLabel={`Remove ${label.toLowerCase()}`}
              onPress={() => onChange(rows.filter((_, otherIndex) => otherIndex !== index))}
              className="mt-[22px]"
            />
          </View>
        );
      })}
      {rows.length < MAX_BLEND_COMPONENT_COUNT && (
        <Button
          variant="text"
          icon={Plus}
          label={rows.length === 0 ? 'Add a blend compound' : 'Add another compound'}
          onPress={() => onChange([...rows, { name: '', vialMg: '' }])}
        />
      )}
    </View>
  );
}
