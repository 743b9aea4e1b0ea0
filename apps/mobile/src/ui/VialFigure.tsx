import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from './theme/hooks';

const VIEW_WIDTH = 60;
const VIEW_HEIGHT = 100;
const GLASS_PATH =
  'M19 20 V25 C19 32 5 31 5 42 V90 Q5 98 13 98 H47 Q55 98 55 90 V42 C55 31 41 32 41 25 V20 Z';
const FULL_Y = 44;
const EMPTY_Y = 98;
const GRADUATION_RATIOS = [0.25, 0.5, 0.75, 1];

interface VialFigureProps {
  /** From 0 to 1. */
  fillRatio: number;
  height: number;
}

function getLevelY(fillRatio: number): number {
  return EMPTY_Y - fillRatio * (EMPTY_Y - FULL_Y);
}

/** A decorative drawing. The text beside it states the level. */
export function VialFigure({ fillRatio, height }: VialFigureProps): ReactElement {
  const palette = usePalette();
  const clipId = useId();
  const levelY = getLevelY(fillRatio);
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={GLASS_PATH} />
          </ClipPath>
        </Defs>
        <Path d={GLASS_PATH} fill={palette.page} />
        <G clipPath={`url(#${clipId})`}>
          <Rect y={levelY} width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={palette.liquid} />
          <Rect y={levelY} width={VIEW_WIDTH} height={1.5} fill={palette.level} />
        </G>
        <G stroke={palette.outline} strokeWidth={1.5} strokeLinecap="round">
          {GRADUATION_RATIOS.map((ratio) => (
            <Line key={ratio} x1={47} x2={55} y1={getLevelY(ratio)} y2={getLevelY(ratio)} />
          ))}
          <Path d={GLASS_PATH} fill="none" />
        </G>
        <Rect x={11} y={48} width={3} height={40} rx={1.5} fill={palette.onBar} opacity={0.5} />
        <Rect x={14} y={8} width={32} height={13} rx={2.5} fill={palette.outline} />
        <Rect x={11} y={2} width={38} height={8} rx={3} fill={palette.brand} />
      </Svg>
    </View>
  );
}
