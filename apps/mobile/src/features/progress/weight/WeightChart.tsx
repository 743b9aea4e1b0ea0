import { toLocalDateTime } from '@drawline/core/time';
import {
  buildWeightChart,
  formatWeight,
  type WeightSample,
  type WeightUnit,
} from '@drawline/core/weight';
import { range } from 'es-toolkit/math';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useCurrentTime } from '../../../data/current-time';
import { formatDate } from '../../../ui/format/dates';
import { MeasuredView } from '../../../ui/syringe/MeasuredView';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme/hooks';
import { FONT_FAMILIES } from '../../../ui/theme/tokens';

const PLOT_HEIGHT = 132;
/** Includes the margins that `LineChart` adds around the plot. */
const CHART_HEIGHT = PLOT_HEIGHT + 16;
/** Keeps the first and last markers inside the plot. */
const PLOT_INSET = 8;
const AXIS_LABEL_WIDTH = 44;
const MAX_MARKER_COUNT = 35;

interface WeightChartProps {
  /** Sorted by time. */
  samples: WeightSample[];
  unit: WeightUnit;
}

export function WeightChart({ samples, unit }: WeightChartProps): ReactElement {
  const { timeZone } = useCurrentTime();
  const labelWidth = AXIS_LABEL_WIDTH * useWindowDimensions().fontScale;
  const firstSample = samples[0];
  const lastSample = samples.at(-1);
  if (!firstSample || !lastSample) {
    return (
      <Text color="muted" className="text-center">
        No weights in this period.
      </Text>
    );
  }

  const firstDateText = formatDate(toLocalDateTime(firstSample.at, timeZone).date);
  const lastDateText = formatDate(toLocalDateTime(lastSample.at, timeZone).date);
  const dateTexts = [...new Set([firstDateText, lastDateText])];
  return (
    <View
      accessible
      role="img"
      aria-label={`Weight chart, from ${formatWeight(firstSample.kg, unit)} on ${firstDateText} to ${formatWeight(lastSample.kg, unit)} on ${lastDateText}`}
    >
      <MeasuredView height={CHART_HEIGHT}>
        {(width) => (
          <Plot samples={samples} unit={unit} width={width - labelWidth} labelWidth={labelWidth} />
        )}
      </MeasuredView>
      <View
        className={`flex-row flex-wrap ${dateTexts.length === 1 ? 'justify-center' : 'justify-between'}`}
        style={{ paddingLeft: labelWidth }}
      >
        {dateTexts.map((dateText) => (
          <Text key={dateText} variant="monoCaption" color="muted">
            {dateText}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface PlotProps extends WeightChartProps {
  width: number;
  labelWidth: number;
}

function Plot({ samples, unit, width, labelWidth }: PlotProps): ReactElement {
  const palette = usePalette();
  const { points, axis } = useMemo(() => buildWeightChart(samples, unit), [samples, unit]);
  const lineWidth = width - 2 * PLOT_INSET;
  // A point's `spacing` is its distance to the next point.
  const data = useMemo(
    () =>
      points.map(({ x, value }, index) => ({
        value: value - axis.min,
        spacing: ((points[index + 1]?.x ?? 1) - x) * lineWidth,
      })),
    [points, axis, lineWidth],
  );
  return (
    <LineChart
      data={data}
      width={width - PLOT_INSET}
      height={PLOT_HEIGHT}
      initialSpacing={PLOT_INSET + (points[0]?.x ?? 0) * lineWidth}
      endSpacing={PLOT_INSET}
      disableScroll
      // Even without `isAnimated`, the default runs 4 s of invisible animations on the JS thread.
      animationDuration={0}
      color={palette.brand}
      thickness={2}
      hideDataPoints={points.length > MAX_MARKER_COUNT}
      dataPointsColor={palette.brand}
      dataPointsRadius={3}
      noOfSections={axis.sectionCount}
      maxValue={axis.sectionCount * axis.step}
      yAxisLabelTexts={range(axis.sectionCount + 1).map((index) =>
        (axis.min + index * axis.step).toFixed(axis.step < 1 ? 1 : 0),
      )}
      yAxisLabelWidth={labelWidth}
      yAxisTextStyle={{ color: palette.muted, fontFamily: FONT_FAMILIES.mono, fontSize: 12 }}
      yAxisThickness={0}
      xAxisColor={palette.outline}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={palette.divider}
    />
  );
}
