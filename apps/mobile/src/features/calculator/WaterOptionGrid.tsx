import { formatAmount } from '@drawline/core/amounts';
import type { WaterOption } from '@drawline/core/draw';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { describeExactUnits, formatExactUnits } from '../../parts/draw/draw-text';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { WaterChoice } from './calculator-inputs';

interface WaterOptionGridProps extends WaterChoice {
  onSelect: (waterMl: number) => void;
}

export function WaterOptionGrid({
  options,
  selectedWaterMl,
  onSelect,
}: WaterOptionGridProps): ReactElement {
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Text variant="small" className="grow">
          When you mix a new vial, add
        </Text>
        <Icon icon={ArrowDownToLine} color="brand" size={13} />
        <Text variant="small" color="brand">
          on a line
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label="Water for a new vial"
        className="-mx-0.5 my-0.5 flex-row flex-wrap"
      >
        {options.map((option, index) => (
          <WaterOptionTile
            key={index}
            option={option}
            isSelected={option.waterMl === selectedWaterMl}
            onPress={() => onSelect(option.waterMl)}
          />
        ))}
      </View>
      <Text variant="small" color="muted" className="text-center">
        Check first how much liquid your vial holds.
      </Text>
    </View>
  );
}

interface WaterOptionTileProps {
  option: WaterOption;
  isSelected: boolean;
  onPress: () => void;
}

function WaterOptionTile({ option, isSelected, onPress }: WaterOptionTileProps): ReactElement {
  const { waterMl, draw, isOnLine } = option;
  const waterText = `${formatAmount(waterMl)} mL`;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${waterText} of water, ${describeExactUnits(draw)}, ${isOnLine ? 'on a line' : 'between two lines'}`}
      onPress={() => onPress()}
      className="w-1/3 p-0.5 active:opacity-60"
    >
      <View
        className={`min-h-[46px] grow items-center justify-center rounded-lg ${isSelected ? 'bg-brand' : 'bg-inset'}`}
      >
        <View className="flex-row items-center gap-1">
          {isOnLine && (
            <Icon icon={ArrowDownToLine} color={isSelected ? 'onBrand' : 'brand'} size={13} />
          )}
          <Text
            variant="monoStrong"
            color={isSelected ? 'onBrand' : 'ink'}
            className="shrink text-center"
          >
            {waterText}
          </Text>
        </View>
        <Text variant="small" color={isSelected ? 'onBrand' : 'muted'} className="text-center">
          {formatExactUnits(draw)} units
        </Text>
      </View>
    </Pressable>
  );
}
