import {View} from 'react-native';
import {disabledText} from '../../../domain/disabledReason';
import {titleOf} from '../../../domain/project';
import {positionFor, slotsFor} from '../../../domain/projectItem/slots';
import {cellHolding} from '../../../domain/projectView/swimlanes';
import {useProjectDisabledReason} from '../../../stores/edit/disabledReasons';
import {
  moveEntry,
  useIsOrderComplete,
} from '../../../stores/projectItem/itemMoves';
import {useAskedView} from '../../../stores/projectView/askedView';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useAccount} from '../../../stores/scope';
import {Button, Notice, SectionLabel, Sheet, Text} from '../../common';
import {Destinations, type ChoicesProps} from './Destinations';

function Positions({entry, view, disabled, onMove}: ChoicesProps) {
  const home = cellHolding(view, entry.item.id);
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
