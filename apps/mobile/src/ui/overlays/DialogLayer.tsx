import { type ReactElement, type ReactNode, useEffect, useId, useState } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { DOUBLE_TAP_INTERVAL_MS } from '../theme/tokens';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';
import { closeDialog, type DialogRequest, useDialogStore } from './dialog-store';

/**
 * Renders the current dialog above `children`. The app and each sheet have a layer, because iOS
 * cannot present a second `Modal` beside an open one.
 */
export function DialogLayer({ children }: { children: ReactNode }): ReactElement {
  const layerId = useId();
  const request = useDialogStore(({ requests, layerIds }) =>
    layerIds.at(-1) === layerId ? requests[0] : undefined,
  );

  useEffect(() => {
    useDialogStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useDialogStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter((id) => id !== layerId),
      }));
  }, [layerId]);

  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={request !== undefined}>
        {children}
      </View>
      {request && <Dialog request={request} />}
    </View>
  );
}

function Dialog({ request }: { request: DialogRequest }): ReactElement {
  useAnnouncement(`${request.title}\n${request.message}`);

  // The second tap of a double tap must not answer the dialog that the first tap opened.
  const [interactiveRequest, setInteractiveRequest] = useState<DialogRequest | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setInteractiveRequest(request), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [request]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog(request, null);
      return true;
    });
    return () => subscription.remove();
  }, [request]);

  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim px-6 py-16">
      <View
        role="alertdialog"
        aria-modal
        aria-label={request.title}
        className="max-h-full w-full max-w-sm rounded-2xl bg-card"
        style={{ pointerEvents: interactiveRequest === request ? 'auto' : 'none' }}
      >
        <ScrollView contentContainerClassName="gap-2 p-5" alwaysBounceVertical={false}>
          <Text role="heading" aria-level={2} variant="heading">
            {request.title}
          </Text>
          <Text color="muted" className="mb-2">
            {request.message}
          </Text>
          {request.actions.map(({ label, variant = 'secondary' }, index) => (
            <Button
              key={index}
              label={label}
              variant={variant}
              onPress={() => closeDialog(request, index)}
            />
          ))}
          <Button
            label={request.cancelLabel}
            variant="text"
            onPress={() => closeDialog(request, null)}
          />
        </ScrollView>
      </View>
    </View>
  );
}
