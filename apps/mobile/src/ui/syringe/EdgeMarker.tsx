import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../theme/hooks';

const WIDTH = 32;
const HEIGHT = 11;

interface EdgeMarkerProps {
  x: number;
  y: number;
  /** Adds a chevron on each side. */
  isDraggable?: boolean;
}

/** An arrowhead that points down, with its tip at (`x`, `y`) in its parent. */
export const EdgeMarker = memo(function EdgeMarker({
  x,
  y,
  isDraggable = false,
}: EdgeMarkerProps): ReactElement {
  const { brand } = usePalette();
  return (
    <Svg
      width={WIDTH}
      height={HEIGHT}
      style={{ position: 'absolute', left: x - WIDTH / 2, top: y - HEIGHT }}
    >
      <G stroke={brand} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M11.5 1.5 h9 L16 9 Z" fill={brand} />
        {isDraggable && (
          <Path d="M5 1.5 l-3.5 3.5 l3.5 3.5 M27 1.5 l3.5 3.5 l-3.5 3.5" fill="none" />
        )}
      </G>
    </Svg>
  );
});
