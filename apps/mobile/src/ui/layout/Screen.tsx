import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Set to false when the content has its own scroll container, such as a FlashList. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  scrollRef,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar applies the bottom inset for tab screens.
  const paddingBottom = headerProps.navigation === 'tab' ? 0 : insets.bottom;
  return (
    <View className={`flex-1 ${footer ? 'bg-card' : 'bg-page'}`} style={{ paddingBottom }}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header {...headerProps} />
        <View className="flex-1 bg-page">
          {isScrollable ? (
            <ScreenScrollView ref={scrollRef}>{children}</ScreenScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? <View className="gap-2 border-t border-divider px-4 py-3">{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenScrollViewProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenScrollView({ ref, children }: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-10 pt-3"
    >
      {children}
    </ScrollView>
  );
}
