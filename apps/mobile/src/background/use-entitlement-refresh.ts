import { isEqual } from 'es-toolkit/predicate';
import { useEffect } from 'react';
import { useCurrentTime } from '../data/current-time';
import { useSettings, useUpdateSettings } from '../data/settings/hooks';
import { subscribeToForeground } from '../services/app-state';
import { useServices } from '../services/services-context';

/** Queries billing at start-up, on return to the foreground, and when the entitlement expires or is erased. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const { entitlement } = useSettings();
  const updateSettings = useUpdateSettings();
  const { now } = useCurrentTime();
  const isExpired = entitlement.expiresAt !== null && entitlement.expiresAt <= now;

  useEffect(() => {
    // A response is stale once a purchase has replaced the stored entitlement.
    let isCurrent = true;
    async function refreshEntitlement(): Promise<void> {
      try {
        const latest = await billing?.getEntitlement();
        if (latest && isCurrent && !isEqual(latest, entitlement))
          await updateSettings({ entitlement: latest });
      } catch {
        // Unreachable billing is not a lapse: the stored entitlement applies until the next refresh.
      }
    }
    void refreshEntitlement();
    const unsubscribe = subscribeToForeground(() => void refreshEntitlement());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [billing, entitlement, isExpired, updateSettings]);
}
