import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export const OFFLINE_MESSAGE = 'Assistant needs a connection';

const BANNER_CLASS = 'flex-row items-center gap-2 px-4 py-2';
// The banners do not scroll, so unlimited scaling would leave no room for the chat.
const MAX_FONT_SCALE = 1.3;

export function DisclaimerBanner(): ReactElement {
  return (
    <View className={`${BANNER_CLASS} bg-brandSoft`}>
      <Icon icon={Info} color="brand" size={18} />
      <Text
        variant="caption"
        color="brand"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        For education, not medical advice. In an emergency, call for help.
      </Text>
    </View>
  );
}

export function OfflineBanner(): ReactElement {
  return (
    <View role="alert" className={`${BANNER_CLASS} bg-cautionSoft`}>
      <Icon icon={WifiOff} color="caution" size={18} />
      <Text
        variant="captionStrong"
        color="caution"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="flex-1"
      >
        {OFFLINE_MESSAGE}
      </Text>
    </View>
  );
}
