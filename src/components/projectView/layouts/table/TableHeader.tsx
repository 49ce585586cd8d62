import {memo} from 'react';
import {View} from 'react-native';
import {
  directionBy,
  nextSort,
  sortSubjectOf,
} from '../../../../domain/projectView/headerSort';
import type {SortSubject} from '../../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../../stores/projectView/itemView';
import {useViewStates} from '../../../../stores/projectView/viewStateStore';
import {Icon, PINNED_TEXT_SCALE, Pressable, Text} from '../../../common';
import type {Column} from './columnModel';
import {TitleColumn} from './TitleColumn';

const DIRECTIONS = {
  asc: {icon: 'arrow-up', name: 'ascending'},
  desc: {icon: 'arrow-down', name: 'descending'},
} as const;

type Sorting = Pick<ItemView, 'scope' | 'sort'>;

interface HeadingProps extends Sorting {
  label: string;
  /** Missing where items can't be sorted by the column. */
  subject?: SortSubject;
  width?: number;
}

function Heading({scope, sort, label, subject, width}: HeadingProps) {
  const amend = useViewStates(state => state.amend);
  const sorted = subject && directionBy(sort, subject);
  const direction = sorted && DIRECTIONS[sorted];
  return (
    <Pressable
      role="button"
      aria-label={direction ? `${label}, sorted ${direction.name}` : label}
      accessibilityHint={subject && 'Sorts by this column'}
      disabled={!subject}
      onPress={() =>
        subject &&
        amend(scope, state => ({sort: nextSort(state.sort ?? sort, subject)}))
      }
      style={{width}}
      className="min-h-11 flex-row items-center gap-1.5 border-r border-line bg-page pl-4 pr-2 active:bg-pressed">
      <Text
        size="footnote"
        tone={direction ? 'ink' : 'ink-faint'}
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        className="shrink">
        {label}
      </Text>
      {direction && <Icon name={direction.icon} size={14} />}
    </Pressable>
  );
}

export const TableHeader = memo(function Headings({
  columns,
  ...sorting
}: Sorting & {columns: readonly Column[]}) {
  return (
    <View
      role="group"
      aria-label="Columns"
      className="flex-row border-y border-line">
      <TitleColumn>
        <Heading {...sorting} label="Title" subject={{by: 'title'}} />
      </TitleColumn>
      {columns.map(({key, label, field, width}) => (
        <Heading
          key={key}
          {...sorting}
          label={label}
          subject={sortSubjectOf(field)}
          width={width}
        />
      ))}
    </View>
  );
});
