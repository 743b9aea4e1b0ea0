import type { SyringeScale } from '@drawline/core/draw';
import { partition, range } from 'es-toolkit';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Rect, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../theme/hooks';
import { FONT_FAMILIES } from '../theme/tokens';
import { CylinderGradient } from './CylinderGradient';
import { FLANGE_WIDTH, SYRINGE_HEIGHT, type SyringeGeometry } from './geometry';

const FLANGE_OVERHANG = 10;

interface BarrelFrontProps {
  geometry: SyringeGeometry;
  scale: SyringeScale;
  isOverflow: boolean;
}

/** Returns the length of the line at `units`, as a share of the barrel's height. */
function getLineLengthRatio(units: number, { unitsPerNumeral }: SyringeScale): number {
  if (units % unitsPerNumeral === 0) return 0.58;
  if (units % 5 === 0) return 0.43;
  return Number.isInteger(units) ? 0.3 : 0.18;
}

/** The parts in front of the plunger: the near wall of the barrel, its scale and the flange. */
export const BarrelFront = memo(function BarrelFront({
  geometry,
  scale,
  isOverflow,
}: BarrelFrontProps): ReactElement {
  const palette = usePalette();
  const plasticId = useId();
  const { width, zeroX, scaleLength, flangeX, barrelTop, barrelBottom, barrelHeight } = geometry;
  const [numberedLines, otherLines] = partition(
    range(scale.capacityUnits / scale.unitsPerLine + 1).map((index) => index * scale.unitsPerLine),
    (units) => units % scale.unitsPerNumeral === 0,
  );
  const getLineX = (units: number): number => zeroX + (units / scale.capacityUnits) * scaleLength;
  const getLinePath = (units: number): string =>
    `M${getLineX(units)} ${barrelBottom} v${-barrelHeight * getLineLengthRatio(units, scale)}`;

  return (
    <Svg width={width} height={SYRINGE_HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <CylinderGradient
          id={plasticId}
          color={palette.plastic}
          shadeColor={palette.plasticShade}
        />
      </Defs>
      <Path
        d={`M${zeroX + 4} ${barrelTop + barrelHeight * 0.2} H${flangeX - 4}`}
        stroke={palette.glint}
        strokeOpacity={0.4}
        strokeWidth={barrelHeight * 0.07}
        strokeLinecap="round"
      />
      <Rect
        x={zeroX}
        y={barrelTop}
        width={flangeX - zeroX + 2}
        height={barrelHeight}
        rx={2}
        fill="none"
        stroke={isOverflow ? palette.danger : palette.outline}
        strokeWidth={1.25}
      />
      <Rect
        x={flangeX}
        y={barrelTop - FLANGE_OVERHANG}
        width={FLANGE_WIDTH}
        height={barrelHeight + 2 * FLANGE_OVERHANG}
        rx={FLANGE_WIDTH / 2}
        fill={`url(#${plasticId})`}
        stroke={palette.outline}
      />
      <Path
        testID="scale-lines"
        d={otherLines.map(getLinePath).join(' ')}
        stroke={palette.ink}
        strokeWidth={0.75}
      />
      <Path
        testID="scale-lines"
        d={numberedLines.map(getLinePath).join(' ')}
        stroke={palette.ink}
        strokeWidth={1.25}
      />
      {numberedLines.map((units) => (
        <SvgText
          key={units}
          x={getLineX(units)}
          y={barrelBottom + 14}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.mono}
          fontSize={12}
          fill={palette.ink}
        >
          {String(units)}
        </SvgText>
      ))}
    </Svg>
  );
});
