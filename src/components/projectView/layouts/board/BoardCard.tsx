import clsx from 'clsx';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {Entry} from '../../../../domain/project';
import {useIsPending} from '../../../../stores/edit';
import {EntryButton} from '../../card/EntryButton';
import {CARD_ROOM, paced} from '../pacing';
import {isGap, type DragStore, type Place} from './dragStore';

const FRAMES = {
  resting: 'border-solid border-line bg-card',
  gap: 'border-dashed border-brand-ink bg-brand-tint',
  pending: 'border-dashed border-brand-ink bg-card',
};

/** While it is dragged, a card is a gap: where it will land or, in swimlanes, where it came from. */
export const BoardCard = paced(function Card({
  entry,
  store,
  place,
  className,
}: {
  entry: Entry;
  store: DragStore;
  /** In swimlanes. */
  place?: Place;
  className?: string;
}) {
  const {id, contentId} = entry.item;
  const isAway = useStore(store, state => isGap(state, entry, place));
  const isContentPending = useIsPending(contentId);
  const isPending = useIsPending(id) || isContentPending;
  const phase = isAway ? 'gap' : isPending ? 'pending' : 'resting';
  return (
    <View
      testID={phase === 'gap' ? 'gap' : undefined}
      onStartShouldSetResponderCapture={({nativeEvent}) => {
        const grip = {x: nativeEvent.locationX, y: nativeEvent.locationY};
        store.getState().touch({itemId: id, grip});
        return false;
      }}
      className={clsx('mb-2 rounded-md border', FRAMES[phase], className)}>
      <EntryButton
        entry={entry}
        isDraggable
        className={clsx(
          'rounded-[9px]',
          phase === 'gap' ? 'opacity-0' : 'opacity-100',
        )}
      />
    </View>
  );
}, CARD_ROOM);
