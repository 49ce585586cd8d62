import {View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import {titleOf, type Entry} from '../../../domain/project';
import {statusFieldOf} from '../../../domain/project/fields';
import {movesContent, planMove} from '../../../domain/projectItem/plans';
import {positionFor, slotsFor} from '../../../domain/projectItem/slots';
import {arrangementLabel} from '../../../domain/projectView/arrangement';
import {
  groupEntries,
  groupingFieldOf,
  type Group,
} from '../../../domain/projectView/grouping';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {
  moveEntry,
  useIsOrderComplete,
  type Move,
} from '../../../stores/projectItem/itemMoves';
import {useAskedView} from '../../../stores/projectView/askedView';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useAccount} from '../../../stores/scope';
import {
  Button,
  Card,
  Notice,
  OptionDot,
  PickerRow,
  SectionLabel,
  Sheet,
  Text,
} from '../../common';

/** The view's own groups where a move can set them. Status is offered unless another field is. */
function destinationsOf(
  entry: Entry,
  view: ItemView,
): {name: string; groups: Group[]}[] {
  const grouped = groupingFieldOf(entry.project, view.grouping);
  const status = statusFieldOf(entry.project);
  if (grouped) {
    return [{name: grouped.name, groups: view.groups}];
  }
  return [
    status && {
      name: status.name,
      groups: groupEntries([entry], [entry.project], {by: 'status'}),
    },
    movesContent(view.grouping)
      ? {name: arrangementLabel(view.grouping), groups: view.groups}
      : undefined,
  ].filter(destinations => destinations !== undefined);
}

interface ChoicesProps {
  entry: Entry;
  view: ItemView;
  disabled: boolean;
  onMove(move: Move): void;
}

function Destinations({entry, view, disabled, onMove}: ChoicesProps) {
  return destinationsOf(entry, view).map(({name, groups}) => (
    <View key={name}>
      <SectionLabel>{name}</SectionLabel>
      <Card>
        {groups.map(group => {
          const {refusal} = planMove(entry, group);
          return (
            <PickerRow
              key={group.key}
              option={{
                id: group.key,
                label: group.title,
                detail: refusal,
                leading: <OptionDot color={group.color} />,
                disabled: disabled || Boolean(refusal),
              }}
              checked={group.entries.includes(entry)}
              onPress={() => onMove({group})}
            />
          );
        })}
      </Card>
    </View>
  ));
}

function Positions({entry, view, disabled, onMove}: ChoicesProps) {
  const home = view.groups.find(({entries}) => entries.includes(entry));
  const slots = slotsFor(entry, home?.entries ?? [], view);
  const isComplete = useIsOrderComplete(entry.project.id);
  const steps = [
    {label: 'Top', icon: 'arrow-up-to-line', slot: slots.first},
    {label: 'Up', icon: 'arrow-up', slot: slots.natural - 1},
    {label: 'Down', icon: 'arrow-down', slot: slots.natural + 1},
    {
      label: 'Bottom',
      icon: 'arrow-down-to-line',
      slot: isComplete ? slots.last : slots.natural,
    },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {steps.map(({slot, ...step}) => {
        const position = positionFor(slots, slot);
        return (
          <Button
            key={step.label}
            {...step}
            variant="secondary"
            compact
            disabled={disabled || !position}
            onPress={() => onMove({position})}
            className="min-w-[45%] grow"
          />
        );
      })}
      {!isComplete && (
        <Text size="footnote" tone="ink-soft" className="w-full px-0.5 pt-1">
          Bottom is available once the whole project has loaded.
        </Text>
      )}
    </View>
  );
}

interface MoveSheetProps {
  itemId: string;
  view: ItemView;
  onClose(): void;
}

/** Does by taps what dragging a card does. */
export function MoveSheet({itemId, view: shown, onClose}: MoveSheetProps) {
  const account = useAccount();
  const view = useAskedView(shown);
  const entry = view.entries.find(({item}) => item.id === itemId);
  const disabledReason = useProjectDisabledReason(entry?.project);
  if (!entry) {
    return null;
  }
  const choices: ChoicesProps = {
    entry,
    view,
    disabled: Boolean(disabledReason),
    onMove(move) {
      onClose();
      moveEntry(account, entry, move);
    },
  };
  return (
    <Sheet title="Move to…" subtitle={titleOf(entry)} onClose={onClose}>
      {disabledReason ? (
        <Notice
          tone="caution"
          title={disabledText(disabledReason)}
          className="mb-3"
        />
      ) : null}
      <View className="-mt-3">
        <Destinations {...choices} />
        <SectionLabel>Position</SectionLabel>
        {view.sort.length === 0 ? (
          <Positions {...choices} />
        ) : (
          <Text size="footnote" tone="ink-soft" className="px-0.5">
            Sort by position to put items in your own order.
          </Text>
        )}
      </View>
    </Sheet>
  );
}
