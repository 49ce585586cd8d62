import clsx from 'clsx';
import {useMemo} from 'react';
import {View} from 'react-native';
import {isUnderWay} from '../../../domain/calendar';
import {disabledText} from '../../../domain/disabledReason';
import {weakMemoize} from '../../../domain/memo';
import type {Entry, Iteration} from '../../../domain/project';
import {
  sumsOf,
  weightText,
  type WeightFields,
} from '../../../domain/project/weight';
import type {Group} from '../../../domain/projectView/grouping';
import {countOf, withCommas} from '../../../domain/text';
import {
  isSaturated,
  useSelection,
} from '../../../stores/projectView/selectionStore';
import {useToday} from '../../../stores/todayStore';
import {
  Avatars,
  Badge,
  Button,
  Icon,
  IconButton,
  OptionDot,
  Pressable,
  Spinner,
  Text,
} from '../../common';
import {useItemControls} from '../itemsContext';
import {paced, RULED_ROOM} from './pacing';

interface GroupProps {
  group: Group;
}

export const spokenTitleOf = ({title, entries}: Group) =>
  `${title}, ${countOf(entries.length, 'item')}`;

function CurrentBadge({iteration}: {iteration: Iteration}) {
  const today = useToday(state => state.day);
  return isUnderWay(iteration, today) ? (
    <Badge label="Current" tone="brand-ink" isRigid />
  ) : null;
}

const sumTextIn = weakMemoize((fields: WeightFields) =>
  weakMemoize((entries: Entry[]) =>
    sumsOf(entries, fields)
      .map(({name, total}) => `${name} ${weightText(total)}`)
      .join(' · '),
  ),
);

/** "Estimate 13", or nothing where no field is summed. */
export const useSumText = ({entries}: Group): string =>
  sumTextIn(useItemControls().sumFields)(entries);

/** A group's name, with its count and sum beside it or, in a narrow column, below. */
export function GroupTitle({group}: GroupProps) {
  const {title, color, isUnset, iteration, entries, grouping, example} = group;
  const sum = useSumText(group);
  const people = grouping.by === 'assignee' && example?.assignees;
  return (
    <View className="shrink flex-row flex-wrap content-center items-center gap-x-2">
      <View className="shrink flex-row items-center gap-2">
        {(color || isUnset) && <OptionDot color={color} />}
        {people && <Avatars people={people} />}
        <Text font="semibold" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {iteration && <CurrentBadge iteration={iteration} />}
      </View>
      <View className="shrink flex-row items-center gap-1">
        <Text size="caption" tone="ink-faint">
          {withCommas(entries.length)}
          {sum && ' ·'}
        </Text>
        {sum ? (
          <Text
            size="caption"
            tone="ink-faint"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="shrink">
            {sum}
          </Text>
        ) : null}
      </View>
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

interface GroupActionProps extends GroupProps {
  hasQuickAdd?: boolean;
}

/** The button at the end of a header: quick add, or "Select all" in select mode. */
export function GroupAction({group, hasQuickAdd = true}: GroupActionProps) {
  const {isSelecting, disabledReason, canAddTo, startAdding} =
    useItemControls();
  if (isSelecting) {
    return group.entries.length > 0 ? <SelectAll group={group} /> : null;
  }
  return hasQuickAdd && canAddTo(group) ? (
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

interface GroupHeaderProps extends GroupActionProps {
  isCollapsed: boolean;
  onToggle(): void;
  /** Drawn as a tinted strip from edge to edge. */
  isBand?: boolean;
  /** Its count waits for GitHub to confirm a move. */
  isPending?: boolean;
}

/** The header of a group that folds. */
export const GroupHeader = paced(function Header({
  group,
  isCollapsed,
  onToggle,
  isBand,
  isPending,
  hasQuickAdd,
}: GroupHeaderProps) {
  return (
    <View
      className={clsx(
        'flex-row items-center',
        isBand ? 'border-b border-line bg-panel pl-4 pr-1.5' : '-mr-1',
      )}>
      <Pressable
        role="button"
        aria-label={spokenTitleOf(group)}
        aria-expanded={!isCollapsed}
        accessibilityHint={useSumText(group)}
        onPress={onToggle}
        className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-60">
        <Icon
          name={isCollapsed ? 'chevron-right' : 'chevron-down'}
          size={16}
          tone="ink-faint"
        />
        <GroupTitle group={group} />
        {isPending && <Spinner label="Saving" tone="brand-ink" />}
      </Pressable>
      <GroupAction group={group} hasQuickAdd={hasQuickAdd} />
    </View>
  );
}, RULED_ROOM);
