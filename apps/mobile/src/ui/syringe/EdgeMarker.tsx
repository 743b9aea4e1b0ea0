import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../theme/hooks';

const WIDTH = 12;
const HEIGHT = 11;

/** An arrowhead that points down, with its tip at (`x`, `y`) in its parent. */
export const EdgeMarker = memo(function EdgeMarker({
  x,
  y,
}: {
  x: number;
  y: number;
}): ReactElement {
  const { brand } = usePalette();
  return (
    <Svg
      width={WIDTH}
      height={HEIGHT}
      style={{ position: 'absolute', left: x - WIDTH / 2, top: y - HEIGHT }}
    >
      <Path
        d="M1.5 1.5 h9 L6 9 Z"
        fill={brand}
        stroke={brand}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
