import type { CalendarDose } from '@drawline/core/adherence';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { OccurrenceBadge } from '../../parts/adherence/OccurrenceBadge';
import { Badge } from '../../ui/Badge';

export function DoseBadge({ dose: { occurrence } }: { dose: CalendarDose }): ReactElement {
  return occurrence ? (
    <OccurrenceBadge occurrence={occurrence} />
  ) : (
    <Badge label="Extra" icon={Plus} />
  );
}
