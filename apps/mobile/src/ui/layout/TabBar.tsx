import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: LucideIcon;
  isRaised?: boolean;
}

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'progress', label: 'Progress', icon: ChartLine },
  { routeName: 'calculator', label: 'Calculator', icon: Syringe, isRaised: true },
  { routeName: 'reference', label: 'Reference', icon: BookOpen },
  { routeName: 'assistant', label: 'Assistant', icon: MessageCircle },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" className="flex-row bg-bar" style={{ paddingBottom: insets.bottom }}>
      {TABS.filter((tab) => state.routeNames.includes(tab.routeName)).map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const color = isSelected ? 'onBar' : 'onBarMuted';
  return (
    <Pressable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-16 flex-1 items-center justify-end gap-1 pb-1 active:opacity-70"
    >
      {tab.isRaised ? (
        <View
          className={`absolute -top-6 h-14 w-14 items-center justify-center rounded-full border-4 border-page ${isSelected ? 'bg-brand' : 'bg-raised'}`}
        >
          <Icon icon={tab.icon} color={isSelected ? 'onBrand' : 'brand'} size={24} />
        </View>
      ) : (
        <Icon icon={tab.icon} color={color} size={22} />
      )}
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {tab.label}
      </Text>
      <View className={`h-[3px] w-6 rounded-full ${isSelected ? 'bg-onBar' : 'bg-bar'}`} />
    </Pressable>
  );
}
