import {memo} from 'react';
import {
  disabledText,
  type DisabledReason,
} from '../../../../domain/disabledReason';
import type {Entry} from '../../../../domain/project';
import {Avatars, Badge, Pressable, Text} from '../../../common';
import {firstTags} from '../../card/entryFacts';
import {shownValueOf} from '../../card/shownValue';
import {WHOLE} from '../../card/useEntryPress';
import {isEditable} from './cellEdits';
import type {Column} from './columnModel';
import type {CellAddress} from './tableContext';

const MAX_TAGS = 2;

interface CellProps {
  entry: Entry;
  column: Column;
  isOverdue: boolean;
  disabledReason?: DisabledReason;
  onPress(cell: CellAddress): void;
}

export const Cell = memo(function TableCell({
  entry,
  column,
  isOverdue,
  disabledReason,
  onPress,
}: CellProps) {
  const {field, label, left, width} = column;
  const {text, tags, isTargetDate} = shownValueOf(entry, field);
  const isMissed = isTargetDate && isOverdue;
  const people = (field.by === 'assignee' && entry.content?.assignees) || [];
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text || 'None'}${isMissed ? ', overdue' : ''}`}
      accessibilityHint={disabledText(disabledReason)}
      disabled={Boolean(disabledReason) || !isEditable(entry, field)}
      recyclingKey={entry.item.id}
      onPress={() => onPress({itemId: entry.item.id, field})}
      style={[WHOLE, {left, width}]}
      className="absolute inset-y-0 select-none flex-row items-center gap-1.5 border-r border-line pl-4 pr-2 active:bg-pressed">
      {people.length > 0 && <Avatars people={people} />}
      {tags
        ? firstTags(tags, MAX_TAGS).map((tag, place) => (
            <Badge key={place} {...tag} />
          ))
        : text !== '' &&
          people.length <= 1 && (
            <Text
              size="footnote"
              tone={isMissed ? 'bad' : 'ink'}
              numberOfLines={1}
              className="shrink">
              {text}
            </Text>
          )}
    </Pressable>
  );
});
