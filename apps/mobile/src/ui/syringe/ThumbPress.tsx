import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, Rect } from 'react-native-svg';
import { usePalette } from '../theme/hooks';
import { CylinderGradient } from './CylinderGradient';
import {
  AXIS_Y,
  FLANGE_WIDTH,
  MIN_EXPOSED_ROD_LENGTH,
  SYRINGE_HEIGHT,
  type SyringeGeometry,
  THUMB_PRESS_WIDTH,
} from './geometry';

/** The end of the rod outside the barrel, drawn fully extended from the flange. */
export const ThumbPress = memo(function ThumbPress({
  geometry,
}: {
  geometry: SyringeGeometry;
}): ReactElement {
  const palette = usePalette();
  const plasticId = useId();
  const { barrelTop, barrelHeight, rodHeight, thumbPressTravel } = geometry;
  const rodLength = FLANGE_WIDTH + MIN_EXPOSED_ROD_LENGTH + thumbPressTravel;
  const paint = { fill: `url(#${plasticId})`, stroke: palette.outline };
  return (
    <Svg width={rodLength + THUMB_PRESS_WIDTH + 1} height={SYRINGE_HEIGHT}>
      <Defs>
        <CylinderGradient
          id={plasticId}
          color={palette.plastic}
          shadeColor={palette.plasticShade}
        />
      </Defs>
      <Rect y={AXIS_Y - rodHeight / 2} width={rodLength} height={rodHeight} {...paint} />
      <Rect
        x={rodLength}
        y={barrelTop}
        width={THUMB_PRESS_WIDTH}
        height={barrelHeight}
        rx={THUMB_PRESS_WIDTH / 2}
        {...paint}
      />
    </Svg>
  );
});
