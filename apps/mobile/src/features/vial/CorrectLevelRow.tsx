import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, useState } from 'react';
import type { VialSummary } from '../../data/vials/vial-summary';
import { ListRow } from '../../ui/ListRow';
import { CorrectLevelSheet } from './CorrectLevelSheet';

export function CorrectLevelRow({ summary }: { summary: VialSummary }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow icon={Droplet} title="Correct level" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <CorrectLevelSheet summary={summary} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
