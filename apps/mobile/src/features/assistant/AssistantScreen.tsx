import { canUseAssistant } from '@drawline/core/plans';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTier } from '../../data/plans/hooks';
import { useServices } from '../../services/services-context';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/Button';
import { openPaywall } from '../../ui/layout/navigation';
import { Screen, ScreenScrollView } from '../../ui/layout/Screen';
import { EmptyState, QueryState } from '../../ui/ScreenStates';
import { Banner } from './Banner';
import { ChatIntroduction } from './ChatIntroduction';
import { ChatList } from './ChatList';
import { ClearChatButton } from './ClearChatButton';
import { QuestionComposer } from './QuestionComposer';
import { useChat } from './use-chat';

const DISCLAIMER = 'For education, not medical advice. In an emergency, call for help.';
const OFFLINE_MESSAGE = 'Assistant needs a connection';

export function AssistantScreen(): ReactElement {
  const { assistant } = useServices();
  const isOnline = useIsOnline();
  const isUnlocked = canUseAssistant(useTier());
  const chat = useChat(isOnline && isUnlocked ? assistant : null);
  const messages = chat.history.query.data ?? [];
  const hasVisibleMessages = assistant !== null && isUnlocked && messages.length > 0;

  function renderContent(): ReactElement {
    if (hasVisibleMessages) return <ChatList messages={messages} chat={chat} />;
    if (!isOnline) return <OfflineState />;
    if (assistant === null) return <UnavailableState />;
    if (!isUnlocked) return <LockedState />;
    return (
      <QueryState query={chat.history.query}>
        {() => <ChatIntroduction onSelectExample={chat.editQuestion} />}
      </QueryState>
    );
  }

  return (
    <Screen
      title="Assistant"
      navigation="tab"
      isScrollable={false}
      headerActions={hasVisibleMessages && <ClearChatButton onClear={chat.clearChat} />}
      footer={<QuestionComposer chat={chat} />}
    >
      <Banner icon={Info} tone="brand" message={DISCLAIMER} />
      {!isOnline && hasVisibleMessages && (
        <Banner icon={WifiOff} tone="caution" message={OFFLINE_MESSAGE} />
      )}
      {renderContent()}
    </Screen>
  );
}

function OfflineState(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_MESSAGE}
        message="Logging, the calculator and the reference work without one."
      />
    </ScreenScrollView>
  );
}

function UnavailableState(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={MessageCircleOff}
        title="The assistant is unavailable in this build"
        message="It needs a server, and none is set. The Reference tab has the same facts and sources."
      />
    </ScreenScrollView>
  );
}

function LockedState(): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Lock}
        title="The assistant is in Premium"
        message="Ask what labels and studies report about a compound, and get an answer with its sources."
      >
        <Button label="Unlock with Premium" onPress={() => openPaywall('assistant')} />
      </EmptyState>
    </ScreenScrollView>
  );
}
