import type { SyringeScale } from '@drawline/core/draw';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../theme/hooks';
import { FONT_FAMILIES } from '../theme/tokens';
import { useAnimatedNumber } from './use-animated-number';

export const STRIP_HEIGHT = 67;
export const BORE_TOP = 11;
export const BORE_HEIGHT = 34;

const BORE_BOTTOM = BORE_TOP + BORE_HEIGHT;
const LINE_SPACING = 40;
/** No line is drawn this close to either side, where "18" would be clipped to "8". */
const SIDE_MARGIN = 16;

interface MagnifiedScaleProps {
  scale: SyringeScale;
  units: number;
  width: number;
}

/** Draws the numbered lines around `units`, and slides them until `units` is at the centre. */
export function MagnifiedScale({ scale, units, width }: MagnifiedScaleProps): ReactElement {
  const palette = usePalette();
  const edgeOffset = (units / scale.unitsPerLine) * LINE_SPACING;
  const zeroX = width / 2 - edgeOffset;
  const lines = range(scale.capacityUnits / scale.unitsPerLine + 1)
    .map((index) => ({ units: index * scale.unitsPerLine, x: zeroX + index * LINE_SPACING }))
    .filter(({ x }) => x >= SIDE_MARGIN && x <= width - SIDE_MARGIN);
  const linesPath = lines
    .map(
      (line) =>
        `M${line.x} ${BORE_BOTTOM + 4} v${line.units % scale.unitsPerNumeral === 0 ? -26 : -17}`,
    )
    .join(' ');

  // Only the lines near the target are drawn, so a long move shows just its last line spacing.
  const animatedOffset = useAnimatedNumber(edgeOffset);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: -clamp(
          animatedOffset.get(),
          edgeOffset - LINE_SPACING,
          edgeOffset + LINE_SPACING,
        ),
      },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', left: edgeOffset }, slideStyle]}>
      {/* The extra width on the left keeps the barrel's tip covered during a slide. */}
      <Svg width={width + LINE_SPACING} height={STRIP_HEIGHT} style={{ marginLeft: -LINE_SPACING }}>
        <G transform={`translate(${LINE_SPACING} 0)`}>
          {zeroX > 0 && <BarrelTip zeroX={zeroX} />}
          {/* The outline keeps a line visible over the stopper. */}
          <Path d={linesPath} stroke={palette.page} strokeOpacity={0.6} strokeWidth={3.5} />
          <Path testID="scale-lines" d={linesPath} stroke={palette.ink} strokeWidth={1.5} />
          {lines.map((line, index) => (
            <SvgText
              key={index}
              x={line.x}
              y={BORE_BOTTOM + 17}
              textAnchor="middle"
              fontFamily={line.units === units ? FONT_FAMILIES.monoStrong : FONT_FAMILIES.mono}
              fontSize={13}
              fill={line.units === units ? palette.brand : palette.ink}
            >
              {String(line.units)}
            </SvgText>
          ))}
        </G>
      </Svg>
    </Animated.View>
  );
}

/** Covers the liquid to the left of the zero line with the hub and the needle. */
function BarrelTip({ zeroX }: { zeroX: number }): ReactElement {
  const palette = usePalette();
  const axisY = BORE_TOP + BORE_HEIGHT / 2;
  return (
    <>
      <Rect
        x={-LINE_SPACING}
        width={zeroX + LINE_SPACING}
        height={STRIP_HEIGHT}
        fill={palette.page}
      />
      <Path d={`M0 ${axisY} H${zeroX}`} stroke={palette.muted} strokeWidth={2} />
      <Path
        d={`M${zeroX} ${BORE_TOP} l-14 8 l-56 4 V${BORE_BOTTOM - 12} l56 4 l14 8 Z`}
        fill={palette.plastic}
        stroke={palette.outline}
        strokeLinejoin="round"
      />
    </>
  );
}
