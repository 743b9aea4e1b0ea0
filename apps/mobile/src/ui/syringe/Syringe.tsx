import type { SyringeScale } from '@drawline/core/draw';
import { type ReactElement, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { BarrelBack } from './BarrelBack';
import { BarrelFront } from './BarrelFront';
import { getSyringeGeometry, SYRINGE_HEIGHT } from './geometry';
import { MeasuredView } from './MeasuredView';
import { OverflowHatching } from './OverflowHatching';
import { Plunger } from './Plunger';
import { type PlungerControl, PlungerDragArea } from './PlungerDragArea';

/** A level of 0 units is an empty syringe. */
export type SyringeContent = { type: 'level'; units: number } | { type: 'overflow'; label: string };

interface SyringeProps {
  scale: SyringeScale;
  content: SyringeContent;
  accessibilityLabel: string;
  /** Makes the plunger adjustable by dragging and by screen reader actions. */
  control?: PlungerControl;
}

export function Syringe(props: SyringeProps): ReactElement {
  return (
    <View accessible testID="syringe" {...getAccessibilityProps(props)}>
      <MeasuredView height={SYRINGE_HEIGHT}>
        {(width) => <SyringeLayers width={width} {...props} />}
      </MeasuredView>
    </View>
  );
}

function SyringeLayers({
  width,
  scale,
  content,
  control,
}: SyringeProps & { width: number }): ReactElement {
  const geometry = useMemo(() => getSyringeGeometry(width, scale), [width, scale]);
  return (
    <>
      <BarrelBack geometry={geometry} />
      {content.type === 'overflow' ? (
        <OverflowHatching geometry={geometry} label={content.label} />
      ) : (
        <Plunger
          geometry={geometry}
          fillRatio={content.units / scale.capacityUnits}
          isDraggable={control !== undefined}
        />
      )}
      <BarrelFront geometry={geometry} scale={scale} isOverflow={content.type === 'overflow'} />
      {control && (
        <PlungerDragArea
          scale={scale}
          scaleLength={geometry.scaleLength}
          units={getControlUnits(content, control)}
          control={control}
        />
      )}
    </>
  );
}

function getControlUnits(content: SyringeContent, { maxUnits }: PlungerControl): number {
  return content.type === 'level' ? content.units : maxUnits;
}

function getAccessibilityProps({ content, accessibilityLabel, control }: SyringeProps): ViewProps {
  if (!control) return { accessibilityRole: 'image', 'aria-label': accessibilityLabel };
  return {
    accessibilityRole: 'adjustable',
    'aria-label': 'Plunger',
    'aria-valuemin': 0,
    // The native accessibility value holds integers. The text carries the exact figure.
    'aria-valuemax': Math.ceil(control.maxUnits),
    'aria-valuenow': Math.floor(getControlUnits(content, control)),
    'aria-valuetext': accessibilityLabel,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      control.onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
