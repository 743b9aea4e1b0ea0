import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Settings2 from 'lucide-react-native/icons/settings-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { goBack } from './navigation';

export interface HeaderProps {
  title: string;
  /** A `tab` header has the Settings button in place of a back or close button. */
  navigation?: 'tab' | 'back' | 'close' | 'none';
  /** `IconButton`s with `color="onBar"`. */
  headerActions?: ReactNode;
}

export function Header({ title, navigation = 'back', headerActions }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasLeadingButton = navigation === 'back' || navigation === 'close';
  return (
    <View className="bg-bar" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1">
        {navigation === 'back' && (
          <IconButton icon={ArrowLeft} accessibilityLabel="Back" color="onBar" onPress={goBack} />
        )}
        {navigation === 'close' && (
          <IconButton icon={X} accessibilityLabel="Close" color="onBar" onPress={goBack} />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          color="onBar"
          numberOfLines={1}
          className={`flex-1 ${hasLeadingButton ? 'px-1' : 'px-3'}`}
        >
          {title}
        </Text>
        {headerActions}
        {navigation === 'tab' && (
          <IconButton
            icon={Settings2}
            accessibilityLabel="Settings"
            color="onBar"
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
    </View>
  );
}
