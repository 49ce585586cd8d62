import clsx from 'clsx';
import {View} from 'react-native';
import {
  titleOf,
  type Entry,
  type ProjectItem,
} from '../../../../domain/project';
import {spanOf, spanText} from '../../../../domain/roadmap/span';
import {extentOf} from '../../../../domain/roadmap/timeline';
import {useAskedItem} from '../../../../stores/edit';
import {useProjectDisabledReason} from '../../../../stores/edit/disabledReasons';
import {useItem} from '../../../../stores/records/recordStore';
import {Avatars, CheckMark, Icon, Pressable, Spinner} from '../../../common';
import {EntryTitle} from '../../card/EntryTitle';
import {useEntryPress} from '../../card/useEntryPress';
import {useItemControls} from '../../itemsContext';
import {paced} from '../pacing';
import {Bar} from './Bar';
import {Pinned} from './Pinned';
import {useRoadmap} from './roadmapContext';
import {JumpButton, SetDatesButton} from './RowButtons';

/** The title column's width from which it also shows assignees. */
const ROOMY_TITLE = 200;

interface RowProps {
  entry: Entry;
  /** With the dates that GitHub has yet to confirm. */
  item: ProjectItem;
  isConfirmed: boolean;
}

const Row = paced(function TitleAndBar({entry, item, isConfirmed}: RowProps) {
  const {isSelecting} = useItemControls();
  const {timeline, width, titleWidth, fieldsOf, editDates} = useRoadmap();
  const {press, isPending, isSelected} = useEntryPress(entry);
  const disabledReason = useProjectDisabledReason(entry.project);
  const fields = fieldsOf(entry.project);
  const span = fields && spanOf(item, fields);
  const bar = span && {
    extent: extentOf(timeline, span),
    label: `${spanText(span, timeline.today)}${span.isReversed ? ', ends before it starts' : ''}`,
  };
  const people = (titleWidth >= ROOMY_TITLE && entry.content?.assignees) || [];
  const pressDates = isSelecting ? press.onPress : () => editDates(item.id);

  return (
    <View role="group" aria-label={titleOf(entry)}>
      <Pinned>
        <Pressable
          {...press}
          className={clsx(
            'min-h-11 select-none flex-row items-center gap-2 py-1 pl-4 pr-2 active:bg-pressed',
            isSelected ? 'bg-brand-tint' : 'bg-page',
          )}>
          {isSelecting && <CheckMark checked={isSelected} />}
          <EntryTitle entry={entry} />
          {span?.isReversed && (
            <Icon name="triangle-alert" size={14} tone="caution" />
          )}
          {isPending ? (
            <Spinner label="Saving" tone="brand-ink" />
          ) : (
            people.length > 0 && <Avatars people={people} max={2} />
          )}
        </Pressable>
        <View className="absolute bottom-0 h-px bg-line" style={{width}} />
        {bar && <JumpButton {...bar} onBeyondReach={pressDates} />}
        {fields && !bar && entry.content && (
          <SetDatesButton
            itemId={item.id}
            disabledReason={disabledReason}
            onPress={pressDates}
          />
        )}
      </Pinned>
      {fields && bar && (
        <Bar
          {...bar}
          entry={{...entry, item}}
          fields={fields}
          isDraggable={!disabledReason && !isSelecting}
          isOpen={isSelected && !isSelecting}
          isPending={!isConfirmed}
          onPress={pressDates}
        />
      )}
    </View>
  );
});

export function RoadmapRow({entry}: {entry: Entry}) {
  // The entry lags a task, in which a bar would jump back as its move is confirmed.
  const confirmed = useItem(entry.item.id) ?? entry.item;
  const asked = useAskedItem(confirmed);
  return <Row entry={entry} item={asked} isConfirmed={asked === confirmed} />;
}
