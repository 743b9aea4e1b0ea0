import type { SyringeScale } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { EdgeMarker } from './EdgeMarker';
import { BORE_HEIGHT, BORE_TOP, MagnifiedScale, STRIP_HEIGHT } from './MagnifiedScale';
import { MeasuredView } from './MeasuredView';
import { PlungerShape } from './PlungerShape';

/** Ends between two lines for every half unit, so that the far edge never looks like a reading. */
const STOPPER_WIDTH = 55;

interface MagnifierProps {
  scale: SyringeScale;
  units: number;
  label: string;
}

/** A close-up that keeps the stopper's needle-side edge in its centre. */
export function Magnifier({ scale, units, label }: MagnifierProps): ReactElement {
  return (
    <View testID="magnifier" className="overflow-hidden rounded-[10px] bg-page pt-1.5">
      <Text variant="small" color="brand" className="px-1 text-center">
        {label}
      </Text>
      <MeasuredView height={STRIP_HEIGHT}>
        {(width) => (
          <>
            <View
              className="absolute border-y border-outline bg-glass"
              style={{ top: BORE_TOP - 1 }}
            >
              <PlungerShape
                height={BORE_HEIGHT}
                liquidLength={width / 2}
                stopperWidth={STOPPER_WIDTH}
                rodLength={width / 2 - STOPPER_WIDTH}
                rodHeight={14}
              />
            </View>
            <MagnifiedScale scale={scale} units={units} width={width} />
            <EdgeMarker x={width / 2} y={BORE_TOP} />
          </>
        )}
      </MeasuredView>
    </View>
  );
}
