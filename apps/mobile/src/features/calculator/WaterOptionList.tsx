import { formatAmount } from '@drawline/core/amounts';
import type { WaterOption } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatExactUnits } from '../../parts/draw/draw-text';
import { RadioRow } from '../../ui/fields/RadioRow';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface WaterOptionListProps {
  options: readonly WaterOption[];
  selectedWaterMl: number;
  onSelect: (waterMl: number) => void;
}

export function WaterOptionList({
  options,
  selectedWaterMl,
  onSelect,
}: WaterOptionListProps): ReactElement {
  if (options.length === 0)
    return <Notice message="No volume of water suits this dose on this syringe." />;
  return (
    <Section title="When you mix a new vial">
      <View role="radiogroup" aria-label="Water to add" className="gap-2">
        {options.map(({ waterMl, draw, isOnLine }) => (
          <RadioRow
            key={waterMl}
            title={`${formatAmount(waterMl)} mL of water`}
            subtitle={isOnLine ? 'Exactly on a line' : 'Between two lines'}
            trailing={
              <Text variant="monoStrong" color={isOnLine ? 'brand' : 'muted'}>
                {formatExactUnits(draw)} units
              </Text>
            }
            isSelected={waterMl === selectedWaterMl}
            onPress={() => onSelect(waterMl)}
          />
        ))}
      </View>
      <Notice message="Check how much liquid your vial can hold before you add the water." />
    </Section>
  );
}
