import { getCapacityUnits } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import type { VialSummary } from '../../data/vials/vial-summary';
import { describeOverflow, type DrawResult } from '../../parts/draw/draw-text';
import { LevelBar } from '../../parts/vial/LevelBar';
import { VialBadges } from '../../parts/vial/VialBadges';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

interface SavedVialCardProps {
  summary: VialSummary;
  result: DrawResult | null;
}

export function SavedVialCard({ summary, result }: SavedVialCardProps): ReactElement {
  const { syringeMl } = summary.vial;
  const draw = result?.draw;
  return (
    <Card>
      <Text variant="bodyStrong">{summary.name}</Text>
      <VialBadges summary={summary} />
      <LevelBar summary={summary} />
      {/* The free tier draws a 1 mL syringe, which can hold a draw that the vial's own does not. */}
      {draw?.verdict === 'fits' && draw.exactUnits.gt(getCapacityUnits(syringeMl)) && (
        <Notice
          tone="danger"
          title={`Too much for this vial’s ${syringeMl} mL syringe`}
          message={describeOverflow(draw, syringeMl)}
        />
      )}
      <Text variant="caption" color="muted">
        This vial is already mixed, so its mg and water are fixed. Nothing that you type here
        changes it.
      </Text>
    </Card>
  );
}
