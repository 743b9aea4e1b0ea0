import type { BodyView } from '@drawline/core/sites';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../ui/theme/hooks';

const FIGURE_WIDTH = 260;
const FIGURE_HEIGHT = 400;

// Each path is the viewer's right half, with x = 0 on the midline. It is drawn again mirrored.
const HALF_OUTLINE =
  'M0 4C14 4 23 14 23 30C27 30 26 41 21 43C20 50 17 55 13 59L14 71C22 80 42 82 56 88C70 94 76 108 79 126' +
  'C83 146 87 168 90 188C98 206 101 238 104 262C110 270 118 280 118 286C117 290 112 286 109 283' +
  'C112 298 110 311 103 311C94 310 90 290 90 267C82 244 69 218 66 196C60 178 55 156 52 136' +
  'C51 160 46 184 47 204C49 226 58 246 60 276C62 316 54 356 48 384C47 390 48 396 49 402' +
  'L13 402C13 392 13 386 11 378C7 352 4 326 3 302Q2 298 0 298';
const HALF_DETAILS: Record<BodyView, string> = {
  front:
    'M13 59Q7 66 0 66M6 88Q22 84 40 91M6 140Q26 152 44 136M0 209Q3 213 0 217M46 256Q26 276 8 294M21 388Q30 380 39 388',
  back: 'M0 82V226M14 106Q16 130 34 140M0 250V298M0 286Q20 308 50 292M21 392Q30 395 39 392M20 42Q12 54 0 54',
};
const MIRROR_SCALES = [1, -1];

export function BodyFigure({ view }: { view: BodyView }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
        {MIRROR_SCALES.map((scaleX) => (
          <G
            key={scaleX}
            transform={`translate(${FIGURE_WIDTH / 2} 0) scale(${scaleX} 1)`}
            stroke={palette.outline}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d={HALF_OUTLINE} fill={palette.inset} strokeWidth={1.5} />
            <Path d={HALF_DETAILS[view]} fill="none" strokeWidth={1.25} strokeOpacity={0.55} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
