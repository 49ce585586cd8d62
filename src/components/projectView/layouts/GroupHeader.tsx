import {useMemo} from 'react';
import {View} from 'react-native';
import {lastDayOf} from '../../../domain/calendar';
import {disabledText} from '../../../domain/disabledReason';
import type {Iteration} from '../../../domain/project';
import type {Group} from '../../../domain/projectView/grouping';
import {countOf, withCommas} from '../../../domain/text';
import {
  isSaturated,
  useSelection,
} from '../../../stores/projectView/selectionStore';
import {useToday} from '../../../stores/todayStore';
import {Badge, Button, IconButton, OptionDot, Text} from '../../common';
import {useItemControls} from '../itemsContext';

interface GroupProps {
  group: Group;
}

export const spokenTitleOf = ({title, entries}: Group) =>
  `${title}, ${countOf(entries.length, 'item')}`;

function CurrentBadge({iteration}: {iteration: Iteration}) {
  const today = useToday(state => state.day);
  const isCurrent =
    iteration.startDate <= today && today <= lastDayOf(iteration);
  return isCurrent ? <Badge label="Current" tone="brand-ink" /> : null;
}

export function GroupTitle({group}: GroupProps) {
  const {title, color, isUnset, iteration, entries} = group;
  return (
    <View className="shrink flex-row items-center gap-2">
      {(color || isUnset) && <OptionDot color={color} />}
      <Text font="semibold" numberOfLines={1} className="shrink">
        {title}
      </Text>
      <Text size="footnote" tone="ink-faint">
        {withCommas(entries.length)}
      </Text>
      {iteration && <CurrentBadge iteration={iteration} />}
    </View>
  );
}

function SelectAll({group: {title, entries}}: GroupProps) {
  const {scopeKey} = useItemControls();
  const itemIds = useMemo(() => entries.map(({item}) => item.id), [entries]);
  const toggle = useSelection(state => state.toggle);
  const label = useSelection(({selected}) =>
    isSaturated(selected[scopeKey] ?? [], itemIds)
      ? 'Deselect all'
      : 'Select all',
  );
  return (
    <Button
      label={label}
      aria-label={`${label} in ${title}`}
      variant="plain"
      compact
      onPress={() => toggle(scopeKey, itemIds)}
    />
  );
}

/** The button at the end of a header: quick add, or "Select all" in select mode. */
export function GroupAction({group}: GroupProps) {
  const {isSelecting, disabledReason, canAddTo, startAdding} =
    useItemControls();
  if (isSelecting) {
    return group.entries.length > 0 ? <SelectAll group={group} /> : null;
  }
  return canAddTo(group) ? (
    <IconButton
      icon="plus"
      label={`Quick add to ${group.title}`}
      variant="plain"
      disabled={Boolean(disabledReason)}
      hint={disabledText(disabledReason)}
      onPress={() => startAdding(group)}
    />
  ) : null;
}
