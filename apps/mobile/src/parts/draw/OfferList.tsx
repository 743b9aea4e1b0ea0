import type { DrawAdvice, DrawOffer } from '@drawline/core/draw';
import type { SyringeMl } from '@drawline/core/records';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Text } from '../../ui/Text';
import { describeOffer, describeOutOfRangeWater } from './draw-text';

/** An offer is a button when each of its changes has a handler, and plain advice otherwise. */
export interface OfferHandlers {
  onSyringeChange?: (syringeMl: SyringeMl) => void;
  /** Omit for a vial that is already mixed: another water figure would change the dose drawn. */
  onWaterChange?: (waterMl: number) => void;
}

export function OfferList({
  advice,
  ...handlers
}: OfferHandlers & { advice: DrawAdvice }): ReactElement {
  return (
    <>
      {advice.offers.map((offer, index) => (
        <Offer key={index} offer={offer} {...handlers} />
      ))}
      {advice.outOfRangeWaterMl !== undefined && (
        <Text variant="caption" color="muted">
          {describeOutOfRangeWater(advice.outOfRangeWaterMl)}
        </Text>
      )}
    </>
  );
}

function Offer({
  offer,
  onSyringeChange,
  onWaterChange,
}: OfferHandlers & { offer: DrawOffer }): ReactElement {
  const { syringeMl, waterMl } = offer;
  const { action, condition } = describeOffer(offer);
  const label = condition === undefined ? action : `${action} ${condition}`;
  const isHandlerMissing =
    (syringeMl !== undefined && !onSyringeChange) || (waterMl !== undefined && !onWaterChange);
  if (isHandlerMissing) return <Text variant="caption">{label}.</Text>;

  function applyOffer(): void {
    if (syringeMl !== undefined) onSyringeChange?.(syringeMl);
    if (waterMl !== undefined) onWaterChange?.(waterMl);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={applyOffer}
      className="min-h-12 items-center justify-center rounded-[10px] bg-brandSoft px-2 py-1 active:opacity-70"
    >
      <Text variant="captionStrong" color="brand" className="text-center">
        {action}
      </Text>
      {condition !== undefined && (
        <Text variant="caption" color="brand" className="text-center">
          {condition}
        </Text>
      )}
    </Pressable>
  );
}
