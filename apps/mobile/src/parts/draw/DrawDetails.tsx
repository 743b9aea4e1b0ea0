import type { SyringeScale } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../ui/fields/Field';
import { Notice } from '../../ui/Notice';
import { Magnifier } from '../../ui/syringe/Magnifier';
import { Text } from '../../ui/Text';
import {
  describeEdgePosition,
  describeMoreThanVial,
  describeOverflow,
  describeScale,
  type DrawResult,
  listDeliveryLines,
} from './draw-text';
import { type OfferHandlers, OfferList } from './OfferList';

interface DrawDetailsProps extends OfferHandlers {
  result: DrawResult | null;
  scale: SyringeScale;
  /** Shown while `result` is null. */
  emptyMessage?: string;
  /** Replaces everything under the caption. */
  children?: ReactElement;
}

/** Explains the gauge above it: the magnified edge, or the reason that there is none. */
export function DrawDetails({ children, ...props }: DrawDetailsProps): ReactElement {
  return (
    <View className="grow gap-2">
      <Text variant="small" color="muted" className="text-center">
        {describeScale(props.scale)}
      </Text>
      {children ?? <VerdictDetails {...props} />}
    </View>
  );
}

function VerdictDetails({
  result,
  scale,
  emptyMessage,
  ...handlers
}: DrawDetailsProps): ReactElement | null {
  if (result === null) {
    if (emptyMessage === undefined) return null;
    return (
      <View className="grow justify-center rounded-[10px] bg-page px-8 py-3">
        <Text variant="caption" color="muted" className="text-center">
          {emptyMessage}
        </Text>
      </View>
    );
  }
  const { input, draw } = result;
  if (draw.verdict === 'more-than-vial')
    return <Notice tone="danger" {...describeMoreThanVial(input)} />;
  if (draw.verdict === 'overflow') {
    return (
      <>
        <FieldError message={describeOverflow(draw, scale.syringeMl)} />
        <OfferList advice={draw} {...handlers} />
      </>
    );
  }
  return (
    <>
      <Magnifier
        scale={scale}
        units={draw.shownUnits}
        label={describeEdgePosition(draw.shownUnits, scale)}
      />
      <Text
        variant="caption"
        color={draw.verdict === 'too-small' ? 'caution' : 'ink'}
        className="text-center"
      >
        {listDeliveryLines(input, draw).join('\n')}
      </Text>
    </>
  );
}
