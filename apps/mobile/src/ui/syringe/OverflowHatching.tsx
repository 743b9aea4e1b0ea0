import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../Text';
import { usePalette } from '../theme/hooks';
import type { SyringeGeometry } from './geometry';

const STRIPE_SPACING = 10;
const LABEL_HEIGHT = 17;

interface OverflowHatchingProps {
  geometry: SyringeGeometry;
  label: string;
}

/** Replaces the liquid and the plunger, so that an overflow has no edge that could be read. */
export function OverflowHatching({ geometry, label }: OverflowHatchingProps): ReactElement {
  const palette = usePalette();
  const { width, zeroX, flangeX, barrelTop, barrelHeight } = geometry;
  const barrelLength = flangeX - zeroX;
  const stripesPath = range(0, Math.ceil(barrelLength + barrelHeight), STRIPE_SPACING)
    .map((x) => `M${x} 0 l${-barrelHeight} ${barrelHeight}`)
    .join(' ');
  return (
    <>
      <Svg
        width={barrelLength}
        height={barrelHeight}
        style={{ position: 'absolute', left: zeroX, top: barrelTop }}
      >
        <Rect width={barrelLength} height={barrelHeight} fill={palette.dangerSoft} />
        <Path d={stripesPath} stroke={palette.danger} strokeOpacity={0.4} strokeWidth={2.5} />
      </Svg>
      <Text
        variant="small"
        color="danger"
        allowFontScaling={false}
        className="absolute"
        style={{ right: width - flangeX + 4, top: barrelTop - LABEL_HEIGHT }}
      >
        {label}
      </Text>
    </>
  );
}
