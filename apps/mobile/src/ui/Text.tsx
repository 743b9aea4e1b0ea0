import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from './theme/hooks';
import type { ColorName } from './theme/tokens';

const VARIANT_CLASSES = {
  title: 'font-sansStrong text-[22px] leading-[28px]',
  heading: 'font-sansStrong text-[18px] leading-[24px]',
  body: 'font-sans text-[16px] leading-[23px]',
  bodyStrong: 'font-sansStrong text-[16px] leading-[23px]',
  caption: 'font-sans text-[14px] leading-[19px]',
  captionStrong: 'font-sansStrong text-[14px] leading-[19px]',
  small: 'font-sansStrong text-[12px] leading-[16px]',
  label: 'font-sansStrong text-[12px] uppercase leading-[16px] tracking-[0.6px]',
  monoDisplay: 'font-monoStrong text-[44px] leading-[50px]',
  monoTitle: 'font-monoStrong text-[26px] leading-[32px]',
  monoStrong: 'font-monoStrong text-[16px] leading-[23px]',
  mono: 'font-mono text-[16px] leading-[23px]',
  monoCaption: 'font-mono text-[13px] leading-[19px]',
  monoCaptionStrong: 'font-monoStrong text-[13px] leading-[19px]',
};

/** Android's largest setting. iOS goes up to 3.57, where a line break can split an amount. */
const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  /** Amounts, times and counts use a `mono` variant. */
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
