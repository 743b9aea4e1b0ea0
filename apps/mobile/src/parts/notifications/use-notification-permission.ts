import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSettings, useUpdateSettings } from '../../data/settings/hooks';
import { subscribeToForeground } from '../../services/app-state';
import type { NotificationPermission } from '../../services/notifier';
import { useServices } from '../../services/services-context';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** Returns undefined while loading. Refreshes on return from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifier.getPermission,
    staleTime: 0,
  });
  useEffect(() => subscribeToForeground(() => void refetch()), [refetch]);
  return data;
}

/** Returns a function that shows the system prompt. Its settings write triggers the reminder reconciler. */
export function useRequestPermission(): () => Promise<NotificationPermission> {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  return async () => {
    const permission = await notifier.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    await updateSettings({ notificationsAsked: true });
    return permission;
  };
}

/** Returns a function to call after a vial is saved. It prompts once per install and never rejects. */
export function useRequestPermissionAfterFirstVial(): () => Promise<void> {
  const { notificationsAsked } = useSettings();
  const requestPermission = useRequestPermission();
  return async () => {
    // The vial is already saved, and after a failure Home's banner offers the prompt again.
    if (!notificationsAsked) await requestPermission().catch(() => undefined);
  };
}
