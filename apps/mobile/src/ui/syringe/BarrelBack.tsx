import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../theme/hooks';
import { CylinderGradient } from './CylinderGradient';
import { AXIS_Y, SYRINGE_HEIGHT, type SyringeGeometry } from './geometry';

const COLLAR_WIDTH = 7;

/** The parts behind the plunger: the needle, the hub and the far wall of the barrel. */
export const BarrelBack = memo(function BarrelBack({
  geometry,
}: {
  geometry: SyringeGeometry;
}): ReactElement {
  const palette = usePalette();
  const glassId = useId();
  const plasticId = useId();
  const { width, hubX, zeroX, flangeX, barrelTop, barrelHeight } = geometry;
  const collarX = zeroX - COLLAR_WIDTH;
  const hubRadius = barrelHeight * 0.2;
  const collarRadius = barrelHeight * 0.3;
  const shoulderRadius = barrelHeight / 2 - 1;

  const needlePath = `M0 ${AXIS_Y + 0.8} l6 -1.6 H${hubX} v1.6 Z`;
  const hubPath = `M${hubX + 1.5} ${AXIS_Y - 2.5} L${collarX} ${AXIS_Y - hubRadius} v${2 * hubRadius} L${hubX + 1.5} ${AXIS_Y + 2.5} a1.5 2.5 0 0 1 0 -5 Z`;
  const collarPath = `M${collarX} ${AXIS_Y - collarRadius} h2 L${zeroX} ${AXIS_Y - shoulderRadius} v${2 * shoulderRadius} L${collarX + 2} ${AXIS_Y + collarRadius} h-2 Z`;

  return (
    <Svg width={width} height={SYRINGE_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <CylinderGradient id={glassId} color={palette.glass} shadeColor={palette.glassShade} />
        <CylinderGradient
          id={plasticId}
          color={palette.plastic}
          shadeColor={palette.plasticShade}
        />
      </Defs>
      <Path d={needlePath} fill={palette.muted} />
      <G stroke={palette.outline} strokeLinejoin="round">
        <Path d={hubPath} fill={`url(#${plasticId})`} />
        <Path d={collarPath} fill={`url(#${glassId})`} />
        <Path d={`M${hubX} ${AXIS_Y} H${zeroX}`} strokeOpacity={0.55} />
      </G>
      <Rect
        x={zeroX}
        y={barrelTop}
        width={flangeX - zeroX}
        height={barrelHeight}
        fill={`url(#${glassId})`}
      />
    </Svg>
  );
});
