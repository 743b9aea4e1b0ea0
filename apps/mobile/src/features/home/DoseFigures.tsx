import { formatDose } from '@drawline/core/amounts';
import { calculateDraw, formatUnits, formatUnitsChange } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StackEntry } from '../../data/vials/stack';
import {
  describeExactUnits,
  describeMoreThanVial,
  describeOverflow,
  describeRounding,
  describeShortage,
  describeTooSmall,
} from '../../parts/draw/draw-text';
import { joinAmountsToUnits } from '../../ui/format/line-breaks';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const UNITS_COLORS = { fits: 'brand', 'too-small': 'caution', overflow: 'danger' } as const;

/** The units to draw beside the vial's saved dose, with every warning about that draw. */
export function DoseFigures({ entry }: { entry: StackEntry }): ReactElement {
  const { vial, name, lastLog, remainingMl, status } = entry;
  const draw = calculateDraw(vial);
  if (draw.verdict === 'more-than-vial') {
    const { title } = describeMoreThanVial(vial);
    return <Notice tone="danger" title={title} message="Edit the vial and check mcg or mg." />;
  }
  const changeText = formatUnitsChange(vial, lastLog);
  // Rounding could show an overflowing draw as a full syringe.
  const isOverflow = draw.verdict === 'overflow';
  const unitsText = isOverflow ? describeExactUnits(draw) : formatUnits(draw.shownUnits);
  const roundingText = isOverflow ? null : describeRounding(vial, draw);
  return (
    <>
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="monoTitle" color={UNITS_COLORS[draw.verdict]} className="shrink">
            {unitsText}
            {changeText !== null && (
              <Text variant="monoCaptionStrong" color="caution">
                {` ${changeText}`}
              </Text>
            )}
          </Text>
          <Text variant="mono">{formatDose(vial.doseMcg, vial.doseUnit)}</Text>
        </View>
        {roundingText !== null && (
          <Text variant="caption" color="muted">
            {joinAmountsToUnits(roundingText)}
          </Text>
        )}
        {vial.blend.length > 0 && (
          <Text variant="caption" color="muted">
            The dose is of {name}. The draw also holds{' '}
            {vial.blend.map((component) => component.name).join(', ')}.
          </Text>
        )}
      </View>
      {isOverflow && (
        <Notice
          tone="danger"
          title="Does not fit"
          message={describeOverflow(draw, vial.syringeMl)}
        />
      )}
      {draw.verdict === 'too-small' && <Notice tone="caution" message={describeTooSmall(draw)} />}
      {status !== 'empty' && draw.volumeMl.gt(remainingMl) && (
        <Notice
          tone="caution"
          title="Not enough left"
          message={describeShortage(draw.volumeMl, remainingMl)}
        />
      )}
    </>
  );
}
