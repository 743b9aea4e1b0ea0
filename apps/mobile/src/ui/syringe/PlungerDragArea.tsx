import type { SyringeScale } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 4;
/** A touch that first moves this far vertically is left to the scroll view. */
const SCROLL_DISTANCE = 10;

export interface PlungerControl {
  /** The highest line that the plunger can reach. */
  maxUnits: number;
  /** Called once for each line that a drag snaps to. */
  onDrag: (units: number) => void;
  onStep: (direction: 1 | -1) => void;
}

interface PlungerDragAreaProps {
  scale: SyringeScale;
  scaleLength: number;
  units: number;
  control: PlungerControl;
}

/**
 * A drag is relative, so the finger need not cover the edge. It only reports lines: the plunger
 * follows the caller's state, and so cannot disagree with the figures on screen.
 */
export function PlungerDragArea({
  scale: { capacityUnits, unitsPerLine },
  scaleLength,
  units,
  control: { maxUnits, onDrag },
}: PlungerDragAreaProps): ReactElement {
  const dragOrigin = useSharedValue({ x: 0, units: 0 });
  const reportedUnits = useSharedValue(0);

  const panGesture = Gesture.Pan()
    .withTestId('plunger-drag')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin((event) => {
      dragOrigin.set({ x: event.x, units });
      reportedUnits.set(units);
    })
    .onUpdate((event) => {
      const origin = dragOrigin.get();
      const draggedUnits = origin.units + ((event.x - origin.x) / scaleLength) * capacityUnits;
      const lineUnits = clamp(Math.round(draggedUnits / unitsPerLine) * unitsPerLine, 0, maxUnits);
      if (lineUnits === reportedUnits.get()) return;
      reportedUnits.set(lineUnits);
      scheduleOnRN(onDrag, lineUnits);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
