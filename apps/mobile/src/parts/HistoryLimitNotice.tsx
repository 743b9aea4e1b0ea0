import { FREE_HISTORY_DAYS } from '@drawline/core/plans';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useHistoryLimit } from '../data/plans/hooks';
import { Button } from '../ui/Button';
import { openPaywall } from '../ui/layout/navigation';
import { Notice } from '../ui/Notice';

/** Renders nothing on a tier that shows the whole history. */
export function HistoryLimitNotice(): ReactElement | null {
  if (useHistoryLimit() === null) return null;
  return (
    <Notice
      icon={Lock}
      message={`The free plan shows the last ${FREE_HISTORY_DAYS} days. Anything older is kept.`}
    >
      <Button
        label="See your whole history"
        variant="text"
        onPress={() => openPaywall('history')}
      />
    </Notice>
  );
}
