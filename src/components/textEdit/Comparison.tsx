import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import {compareTexts} from '../../domain/textEdit/comparison';
import {Text} from '../common';

const SIDES = {
  both: {label: '', tone: 'ink-faint', ground: 'bg-card', mark: ''},
  theirs: {
    label: 'On GitHub',
    tone: 'caution',
    ground: 'bg-caution-tint',
    mark: 'bg-caution/25',
  },
  mine: {
    label: 'Yours',
    tone: 'brand-ink',
    ground: 'bg-brand-tint',
    mark: 'bg-brand/30',
  },
} as const;

/** Where two texts differ, with a line of what they share around each place. */
export const Comparison = memo(function Differences({
  theirs,
  mine,
}: {
  theirs: string;
  mine: string;
}) {
  return (
    <View className="overflow-hidden rounded-md border border-line">
      {compareTexts(theirs, mine).map(({side, spans}, place) => {
        const {label, tone, ground, mark} = SIDES[side];
        return (
          <View key={place} className={clsx('gap-0.5 px-3 py-2', ground)}>
            {label ? (
              <Text size="caption" font="semibold" tone={tone}>
                {label}
              </Text>
            ) : null}
            <Text selectable size="footnote" tone={label ? 'ink' : tone}>
              {spans.map(({text, isMarked}, index) =>
                isMarked ? (
                  <Text key={index} size="footnote" className={mark}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
});
