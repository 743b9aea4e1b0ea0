import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  type HostInstance,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

const STICKY_HEADER_INDICES = [1];
/** The space kept above a focused control for its label, and below it for its error. */
const LABEL_MARGIN = 28;
const ERROR_MARGIN = 48;

interface PinnedScrollViewProps {
  /** Scrolls out of view. */
  header: ReactNode;
  /** Stays at the top once the header has scrolled out. */
  pinned: ReactNode;
  children: ReactNode;
}

/** Keeps the focused control between `pinned` and the keyboard. The platforms ignore a sticky header. */
export function PinnedScrollView({
  header,
  pinned,
  children,
}: PinnedScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const focusedControlRef = useRef<HostInstance>(null);
  const metricsRef = useRef({ scrollY: 0, viewportHeight: 0, headerHeight: 0, pinnedHeight: 0 });
  const [isCoveringBody, setIsCoveringBody] = useState(false);

  function revealFocusedControl(): void {
    if (!bodyRef.current) return;
    focusedControlRef.current?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
      const { scrollY, viewportHeight, headerHeight, pinnedHeight } = metricsRef.current;
      const minScrollY = headerHeight + pinnedHeight + top + height + ERROR_MARGIN - viewportHeight;
      const maxScrollY = headerHeight + top - LABEL_MARGIN;
      // When the viewport is too short for both margins, the label wins.
      const targetY = Math.min(Math.max(scrollY, minScrollY), maxScrollY);
      if (targetY !== scrollY) scrollRef.current?.scrollTo({ y: targetY });
    });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    metricsRef.current.scrollY = nativeEvent.contentOffset.y;
    setIsCoveringBody(nativeEvent.contentOffset.y > metricsRef.current.headerHeight);
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
        revealFocusedControl();
      }}
    >
      <View
        onLayout={({ nativeEvent }) => {
          metricsRef.current.headerHeight = nativeEvent.layout.height;
        }}
      >
        {header}
      </View>
      <View
        onLayout={({ nativeEvent }) => {
          metricsRef.current.pinnedHeight = nativeEvent.layout.height;
        }}
      >
        {pinned}
        {isCoveringBody && <View className="absolute inset-x-0 bottom-0 h-px bg-divider" />}
      </View>
      <View
        ref={bodyRef}
        collapsable={false}
        onFocus={(event) => {
          focusedControlRef.current = event.target;
          revealFocusedControl();
        }}
        onBlur={() => {
          focusedControlRef.current = null;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
