import { getTier } from '@drawline/core/plans';
import { useUpdateSettings } from '../../data/settings/hooks';
import type { Billing } from '../../services/billing';
import { showAlert } from '../../ui/overlays/dialog-store';
import { showToast } from '../../ui/overlays/Toast';
import { type AsyncAction, useAsyncAction } from '../../ui/use-async-action';

export function useRestorePurchases(billing: Billing, onRestored?: () => void): AsyncAction<[]> {
  const updateSettings = useUpdateSettings();
  return useAsyncAction(
    async () => {
      const entitlement = await billing.restore();
      await updateSettings({ entitlement });
      if (getTier(entitlement) === 'free') {
        await showAlert({
          title: 'Nothing to restore',
          message: 'This store account has no active Drawline purchase.',
        });
        return;
      }
      showToast({ message: 'Premium restored' });
      onRestored?.();
    },
    { title: 'Could not reach the store', message: 'Check your connection and try again.' },
  );
}
