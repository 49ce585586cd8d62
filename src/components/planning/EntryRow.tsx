import clsx from 'clsx';
import {memo} from 'react';
import {View} from 'react-native';
import type {Measure} from '../../domain/planning/figures';
import type {Entry} from '../../domain/project';
import {iterationFieldOf, targetFieldOf} from '../../domain/project/fields';
import {byField} from '../../domain/projectView/arrangement';
import {useIsPending} from '../../stores/edit';
import {useRowInView} from '../../stores/resource';
import {CheckMark, Icon, Pressable} from '../common';
import {useRouter} from '../layout';
import {EntrySummary} from '../projectView/card/EntrySummary';

interface EntryRowProps {
  entry: Entry;
  measure: Measure;
  /** Default true. */
  marksArchived?: boolean;
  checked?: boolean;
  /** Given, a tap ticks the item instead of opening it. */
  onToggle?(itemId: string): void;
}

/** An item with the values that its figures rest on. */
export const EntryRow = memo(function PlannedEntry({
  entry,
  measure,
  marksArchived = true,
  checked,
  onToggle,
}: EntryRowProps) {
  const {item, content, project} = entry;
  const {openScreen} = useRouter();
  const fields = [
    measure.statusField,
    measure.weightField,
    iterationFieldOf(project),
    targetFieldOf(project),
  ].filter(field => field !== undefined);
  useRowInView(item);

  return (
    <Pressable
      role={onToggle ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={!onToggle && !content}
      testID="item"
      recyclingKey={entry.item.id}
      onPress={() =>
        onToggle
          ? onToggle(item.id)
          : content &&
            openScreen('Item', {contentId: content.id, projectId: project.id})
      }
      className={clsx(
        'flex-row gap-3 px-3.5 py-2.5 active:bg-pressed',
        checked && 'bg-brand-tint',
      )}>
      {onToggle && (
        <View className="pt-2.5">
          <CheckMark checked={Boolean(checked)} />
        </View>
      )}
      <EntrySummary
        entry={entry}
        fields={[
          {by: 'assignee'},
          ...byField(fields, {kind: 'project', projectId: project.id}),
        ]}
        omittedLabels={[]}
        projects={[project]}
        isPending={useIsPending(item.id)}
        isCompact
        alertsOnly={false}
        showsProject={false}
      />
      {item.archived && marksArchived && (
        <View role="img" aria-label="Archived" className="-ml-1 pt-0.5">
          <Icon name="archive" size={15} tone="ink-faint" />
        </View>
      )}
    </Pressable>
  );
});
