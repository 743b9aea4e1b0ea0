import type { AdherenceRatio, AdherenceScore } from '@drawline/core/adherence';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { formatPercent, formatRatioCounts, NO_VALUE_TEXT } from './adherence-text';

interface Figure {
  label: string;
  value?: string;
  detail?: string;
}

function getRatioFigure(label: string, ratio: AdherenceRatio | undefined): Figure {
  return { label, value: ratio && formatPercent(ratio), detail: ratio && formatRatioCounts(ratio) };
}

function listFigures(score: AdherenceScore | undefined): Figure[] {
  return [
    {
      label: 'dose streak',
      value: score && String(score.streak),
      detail: score && `best ${score.bestStreak}`,
    },
    getRatioFigure('7 days', score?.days7),
    getRatioFigure('30 days', score?.days30),
  ];
}

interface AdherenceFiguresProps {
  /** Undefined while loading. The row has the same height either way. */
  score: AdherenceScore | undefined;
  /** Adds the best streak and the counts. */
  showsDetails?: boolean;
}

/** The parent provides the accessible name, from `describeScore`. */
export function AdherenceFigures({
  score,
  showsDetails = false,
}: AdherenceFiguresProps): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {listFigures(score).map(({ label, value = NO_VALUE_TEXT, detail }, index) => (
        <View
          key={label}
          className={`flex-1 items-center border-divider px-0.5 ${index > 0 ? 'border-l' : ''}`}
        >
          <Text
            variant="monoTitle"
            color={value === NO_VALUE_TEXT ? 'muted' : 'brand'}
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </Text>
          <Text variant="caption" color={showsDetails ? 'ink' : 'muted'} className="text-center">
            {label}
          </Text>
          {showsDetails && (
            <Text variant="monoCaption" color="muted" className="text-center">
              {detail}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
