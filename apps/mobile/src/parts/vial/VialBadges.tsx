import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { Badge } from '../../ui/Badge';
import { listVialAlerts, type VialCondition } from './vial-alerts';

/** Renders nothing for a vial that needs no attention. */
export function VialBadges({ summary }: { summary: VialCondition }): ReactElement | null {
  const { today } = useCurrentTime();
  const alerts = listVialAlerts(summary, today);
  if (alerts.length === 0) return null;
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {alerts.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} icon={TriangleAlert} />
      ))}
    </View>
  );
}
