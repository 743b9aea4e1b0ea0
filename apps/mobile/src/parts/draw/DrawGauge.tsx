import type { SyringeScale } from '@drawline/core/draw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PlungerControl } from '../../ui/syringe/PlungerDragArea';
import { Syringe } from '../../ui/syringe/Syringe';
import { Text, type TextVariant } from '../../ui/Text';
import type { GaugeState } from './gauge-state';

/** The gauge shares a small screen with the keyboard and a field, so its text grows only this much. */
const MAX_FONT_SCALE = 1.25;
const FIGURE_LINE_HEIGHT = 52;

interface DrawGaugeProps {
  state: GaugeState;
  scale: SyringeScale;
  control?: PlungerControl;
}

/** A long figure is set smaller. It is never truncated. */
function getFigureVariant(figure: string): TextVariant {
  if (figure.length <= 5) return 'monoDisplay';
  return figure.length <= 8 ? 'monoTitle' : 'monoStrong';
}

/** The main figure above the syringe. Its height does not depend on `state`. */
export function DrawGauge({ state, scale, control }: DrawGaugeProps): ReactElement {
  const { tone, title, qualifier, figure, unit, statistics } = state;
  return (
    <View>
      <View accessible aria-live="polite" testID="readout">
        <View className="flex-row flex-wrap gap-x-1.5">
          <Text
            variant="label"
            color={tone === 'brand' ? 'muted' : tone}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {qualifier}
          </Text>
        </View>
        <View className="flex-row items-center justify-between gap-2">
          <View testID="readout-figure" className="shrink flex-row flex-wrap items-baseline">
            <Text
              variant={getFigureVariant(figure)}
              color={tone}
              style={{ lineHeight: FIGURE_LINE_HEIGHT }}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {figure}
            </Text>
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>{` ${unit}`}</Text>
          </View>
          <View className="items-end">
            {statistics.map((statistic, index) => (
              <Text
                key={index}
                variant="monoCaption"
                color="muted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {statistic}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <View className="-mx-2">
        <Syringe
          scale={scale}
          content={state.content}
          accessibilityLabel={state.accessibilityLabel}
          control={control}
        />
      </View>
    </View>
  );
}
