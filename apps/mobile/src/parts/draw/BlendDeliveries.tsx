import { formatQuantity, describeQuantity, toFraction } from '@drawline/core/amounts';
import { getDeliveredMcg, type MeasuredDraw } from '@drawline/core/draw';
import type { BlendComponent } from '@drawline/core/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { FigureRow } from './FigureRow';

interface BlendDeliveriesProps {
  components: readonly BlendComponent[];
  waterMl: number;
  draw: MeasuredDraw;
}

/** Lists what the shown mark delivers of each compound. A draw below the first mark uses its exact units. */
export function BlendDeliveries({ components, waterMl, draw }: BlendDeliveriesProps): ReactElement {
  const units = draw.shownUnits === 0 ? draw.exactUnits : toFraction(draw.shownUnits);
  return (
    <View testID="blend-deliveries" className="gap-1.5 rounded-[10px] bg-page p-3">
      <Text variant="captionStrong">Drawing {describeQuantity(units, 'units')} includes</Text>
      {components.map(({ name, vialMg }, index) => (
        <FigureRow
          key={index}
          label={name}
          value={formatQuantity(getDeliveredMcg({ vialMg, waterMl }, units), 'mcg')}
        />
      ))}
    </View>
  );
}
