import type { Draw } from '@drawline/core/draw';
import type Fraction from 'fraction.js';
import { memo, type ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { describeShortage, describeTooSmall } from './draw-text';
import { type OfferHandlers, OfferList } from './OfferList';

interface DrawCautionsProps extends Pick<OfferHandlers, 'onWaterChange'> {
  draw: Draw;
  remainingMl?: Fraction;
}

/** The amber warnings. Neither prevents the draw. */
export const DrawCautions = memo(function DrawCautions({
  draw,
  remainingMl,
  onWaterChange,
}: DrawCautionsProps): ReactElement | null {
  if (draw.verdict === 'more-than-vial') return null;
  return (
    <>
      {remainingMl?.lt(draw.volumeMl) && (
        <Notice
          tone="caution"
          title="Not enough left"
          message={describeShortage(draw.volumeMl, remainingMl)}
        />
      )}
      {draw.verdict === 'too-small' && (
        <Notice tone="caution" message={describeTooSmall(draw)}>
          <OfferList advice={draw} onWaterChange={onWaterChange} />
        </Notice>
      )}
    </>
  );
});
