import { canAddVial } from '@drawline/core/plans';
import { router } from 'expo-router';
import { useTier } from '../../data/plans/hooks';
import { useStack } from '../../data/vials/hooks';
import { openPaywall } from '../../ui/layout/navigation';

/** Returns a function that opens the Vial editor, or the Paywall at the plan's limit. */
export function useOpenNewVial(): (source?: 'calculator') => void {
  const tier = useTier();
  // While the stack loads the editor opens, and its save checks the limit.
  const entries = useStack().data?.entries ?? [];
  const activeVialCount = entries.filter(({ status }) => status === 'active').length;
  return (source) => {
    if (!canAddVial(tier, activeVialCount)) openPaywall('vials');
    else router.navigate({ pathname: '/vial/new', params: { source } });
  };
}
