import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EdgeMarker } from './EdgeMarker';
import { STOPPER_WIDTH, SYRINGE_HEIGHT, type SyringeGeometry, WALL_THICKNESS } from './geometry';
import { PlungerShape } from './PlungerShape';
import { ThumbPress } from './ThumbPress';
import { useAnimatedNumber } from './use-animated-number';

interface PlungerProps {
  geometry: SyringeGeometry;
  /** From 0 (empty) to 1 (at capacity). */
  fillRatio: number;
  isDraggable: boolean;
}

/** The moving parts. Only view transforms are animated, so no SVG is redrawn during the motion. */
export function Plunger({ geometry, fillRatio, isDraggable }: PlungerProps): ReactElement {
  const { zeroX, scaleLength, flangeX, barrelTop, barrelHeight, thumbPressTravel } = geometry;
  const boreHeight = barrelHeight - 2 * WALL_THICKNESS;
  const boreLength = flangeX - zeroX;
  const animatedRatio = useAnimatedNumber(fillRatio);
  const stopperStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedRatio.get() * scaleLength }],
  }));
  const thumbPressStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedRatio.get() * thumbPressTravel }],
  }));

  return (
    <>
      <View
        className="absolute overflow-hidden"
        style={{
          left: zeroX,
          top: barrelTop + WALL_THICKNESS,
          width: boreLength,
          height: boreHeight,
        }}
      >
        <Animated.View style={[{ position: 'absolute', left: -scaleLength }, stopperStyle]}>
          <PlungerShape
            height={boreHeight}
            liquidLength={scaleLength}
            stopperWidth={STOPPER_WIDTH}
            rodLength={boreLength - STOPPER_WIDTH}
            rodHeight={geometry.rodHeight}
          />
        </Animated.View>
      </View>
      <View
        className="absolute right-0 overflow-hidden"
        style={{ left: flangeX, height: SYRINGE_HEIGHT }}
      >
        <Animated.View style={[{ position: 'absolute', left: -thumbPressTravel }, thumbPressStyle]}>
          <ThumbPress geometry={geometry} />
        </Animated.View>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, stopperStyle]}>
        <EdgeMarker x={zeroX} y={barrelTop} isDraggable={isDraggable} />
      </Animated.View>
    </>
  );
}
