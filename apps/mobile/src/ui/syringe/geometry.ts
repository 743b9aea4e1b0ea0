import type { SyringeScale } from '@drawline/core/draw';

export const SYRINGE_HEIGHT = 68;
export const AXIS_Y = 32;
export const WALL_THICKNESS = 2;
export const STOPPER_WIDTH = 13;
export const FLANGE_WIDTH = 5;
export const THUMB_PRESS_WIDTH = 4;
/** The length of rod between the flange and the thumb press of an empty syringe. */
export const MIN_EXPOSED_ROD_LENGTH = 3;

const BARREL_END_LENGTH = STOPPER_WIDTH + 2;
/** The 12 px numerals "90" and "100" touch on a shorter scale. */
const MIN_SCALE_LENGTH = 212;

const PROPORTIONS = {
  0.3: { barrelHeight: 22, lengthRatio: 0.86 },
  0.5: { barrelHeight: 28, lengthRatio: 0.93 },
  1: { barrelHeight: 36, lengthRatio: 1 },
};

/** All values are in points, measured from the top left corner of the drawing. */
export interface SyringeGeometry {
  width: number;
  hubX: number;
  zeroX: number;
  scaleLength: number;
  flangeX: number;
  barrelTop: number;
  barrelBottom: number;
  barrelHeight: number;
  rodHeight: number;
  /** Foreshortened, because the true travel would double the width of the drawing. */
  thumbPressTravel: number;
}

export function getSyringeGeometry(width: number, { syringeMl }: SyringeScale): SyringeGeometry {
  const { barrelHeight, lengthRatio } = PROPORTIONS[syringeMl];
  const flexibleLength =
    width - (BARREL_END_LENGTH + FLANGE_WIDTH + MIN_EXPOSED_ROD_LENGTH + THUMB_PRESS_WIDTH + 1);
  const scaleLength = Math.max(flexibleLength * 0.8, MIN_SCALE_LENGTH) * lengthRatio;
  // The needle and the hub get three quarters of what the scale leaves.
  const zeroX = Math.round((flexibleLength - scaleLength) * 0.75);
  return {
    width,
    hubX: Math.max(zeroX * 0.5, zeroX - 28),
    zeroX,
    scaleLength,
    flangeX: zeroX + scaleLength + BARREL_END_LENGTH,
    barrelTop: AXIS_Y - barrelHeight / 2,
    barrelBottom: AXIS_Y + barrelHeight / 2,
    barrelHeight,
    rodHeight: Math.round(barrelHeight * 0.2) * 2,
    thumbPressTravel: flexibleLength - scaleLength - zeroX,
  };
}
