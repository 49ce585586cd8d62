import {useMemo, useState} from 'react';
import {View} from 'react-native';
import type {Day} from '../../../domain/calendar';
import type {Entry} from '../../../domain/project';
import {isBlocked, isPastTarget} from '../../../domain/projectItem/attention';
import {countOf, withCommas} from '../../../domain/text';
import type {Planning} from '../../../stores/planning/usePlanning';
import {Pressable, Text} from '../../common';
import {EntriesSheet} from '../EntryList';

const tilesOf = (unfinished: Entry[], today: Day) => [
  {label: 'Blocked', data: unfinished.filter(isBlocked), isAlarming: true},
  {
    label: 'Overdue',
    data: unfinished.filter(entry => isPastTarget(entry, today)),
    isAlarming: true,
  },
  {
    label: 'Unassigned',
    data: unfinished.filter(({content}) => content?.assignees.length === 0),
  },
];

/** How many of the project's unfinished items need someone to act. */
export function Attention({planning}: {planning: Planning}) {
  const {total, today} = planning;
  const tiles = useMemo(
    () => tilesOf(total.unfinished, today),
    [total.unfinished, today],
  );
  const [listedLabel, setListedLabel] = useState<string>();
  const listed = tiles.find(({label}) => label === listedLabel);
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({label, data, isAlarming}) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`${withCommas(data.length)} ${label}`}
          onPress={() => setListedLabel(label)}
          className="min-w-[30%] grow rounded-lg border border-line bg-card px-3.5 py-2.5 active:bg-pressed">
          <Text
            size="title"
            font="bold"
            tone={isAlarming && data.length > 0 ? 'bad' : 'ink'}>
            {withCommas(data.length)}
          </Text>
          <Text size="footnote" tone="ink-soft">
            {label}
          </Text>
        </Pressable>
      ))}
      {listed && (
        <EntriesSheet
          title={listed.label}
          subtitle={countOf(listed.data.length, 'unfinished item')}
          sections={[listed]}
          measure={planning.measure}
          emptyText={`Nothing is ${listed.label.toLowerCase()}`}
          onClose={() => setListedLabel(undefined)}
        />
      )}
    </View>
  );
}
