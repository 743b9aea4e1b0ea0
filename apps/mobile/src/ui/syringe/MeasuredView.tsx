import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

interface MeasuredViewProps {
  height: number;
  children: (width: number) => ReactNode;
}

/** Reserves `height` for a decorative drawing, and renders it once the width is known. */
export function MeasuredView({ height, children }: MeasuredViewProps): ReactElement {
  const [width, setWidth] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator hides can report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View aria-hidden testID="drawing" onLayout={handleLayout} style={{ height }}>
      {width !== null && children(width)}
    </View>
  );
}
