import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/hooks';
import { CylinderGradient } from './CylinderGradient';

interface PlungerShapeProps {
  height: number;
  liquidLength: number;
  stopperWidth: number;
  rodLength: number;
  rodHeight: number;
}

/** Draws the liquid, the stopper and the rod from left to right, as one piece that cannot separate. */
export const PlungerShape = memo(function PlungerShape({
  height,
  liquidLength,
  stopperWidth,
  rodLength,
  rodHeight,
}: PlungerShapeProps): ReactElement {
  const palette = usePalette();
  const liquidId = useId();
  const rubberId = useId();
  const plasticId = useId();
  const rodX = liquidLength + stopperWidth;
  // Two sealing ribs with a groove between them. The needle-side face is flat, so it has one reading.
  const ribWidth = stopperWidth * 0.28;
  const grooveWidth = stopperWidth - 2 * ribWidth;
  const grooveCurve = height * 0.12;
  const stopperPath = `M${liquidLength} 0 h${ribWidth} q${grooveWidth / 2} ${grooveCurve} ${grooveWidth} 0 h${ribWidth} V${height} h${-ribWidth} q${-grooveWidth / 2} ${-grooveCurve} ${-grooveWidth} 0 h${-ribWidth} Z`;

  return (
    <Svg width={rodX + rodLength} height={height}>
      <Defs>
        <CylinderGradient id={liquidId} color={palette.liquid} shadeColor={palette.level} />
        <CylinderGradient id={rubberId} color={palette.stopperRib} shadeColor={palette.stopper} />
        <CylinderGradient
          id={plasticId}
          color={palette.plastic}
          shadeColor={palette.plasticShade}
        />
      </Defs>
      <Rect testID="liquid" width={liquidLength} height={height} fill={palette.liquid} />
      <Rect width={liquidLength} height={height} fill={`url(#${liquidId})`} opacity={0.35} />
      <Rect
        x={rodX}
        y={(height - rodHeight) / 2}
        width={rodLength}
        height={rodHeight}
        fill={`url(#${plasticId})`}
      />
      <Path d={`M${rodX} ${height / 2} h${rodLength}`} stroke={palette.plasticShade} />
      <Rect
        x={rodX}
        y={height * 0.08}
        width={stopperWidth * 0.18}
        height={height * 0.84}
        fill={`url(#${plasticId})`}
      />
      <Path testID="stopper" d={stopperPath} fill={`url(#${rubberId})`} />
      <Rect
        x={liquidLength + ribWidth}
        y={grooveCurve / 2}
        width={grooveWidth}
        height={height - grooveCurve}
        fill={palette.stopper}
        opacity={0.55}
      />
    </Svg>
  );
});
