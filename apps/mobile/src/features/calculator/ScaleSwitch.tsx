import type { SyringeMl } from '@drawline/core/records';
import { memo, type ReactElement } from 'react';
import { useSettings, useUpdateSettings } from '../../data/settings/hooks';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/fields/SwitchRow';
import { useAsyncAction } from '../../ui/use-async-action';

const FINE_SCALES = {
  0.3: { settingName: 'hasHalfUnitLines', title: 'Half-unit lines' },
  1: { settingName: 'hasSingleUnitLines', title: 'One-unit lines' },
} as const;

/** Matches the drawing to the user's barrel. The 0.5 mL syringe has only one graduation. */
export const ScaleSwitch = memo(function ScaleSwitch({
  syringeMl,
}: {
  syringeMl: SyringeMl;
}): ReactElement | null {
  const settings = useSettings();
  const saveSettings = useAsyncAction(useUpdateSettings());
  if (syringeMl === 0.5) return null;
  const { settingName, title } = FINE_SCALES[syringeMl];
  return (
    <Card isFlush>
      <SwitchRow
        title={title}
        subtitle={`Match your own ${syringeMl} mL syringe`}
        value={settings[settingName]}
        onChange={(value) => saveSettings.run({ [settingName]: value })}
      />
    </Card>
  );
});
