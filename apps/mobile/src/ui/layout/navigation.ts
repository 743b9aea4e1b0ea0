import type { PaywallReason } from '@drawline/core/plans';
import { router } from 'expo-router';

/** Goes to Home when there is no history, as after a deep link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
