import clsx from 'clsx';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {floatingShadow} from '../../../../theme';
import {entryPadding} from '../../card/EntryButton';
import {EntrySummary} from '../../card/EntrySummary';
import {useItemControls} from '../../itemsContext';
import type {DragState} from './dragStore';
import type {CardDrag} from './useCardDrag';

interface LiftedCardProps {
  drag: CardDrag;
  width: number;
}

function CardInHand({
  drag: {pointer, store},
  width,
  lifted,
}: LiftedCardProps & Required<Pick<DragState, 'lifted'>>) {
  const {look} = useItemControls();
  const {entry, grip} = lifted;
  const isOutside = useStore(store, state => state.isOutside);
  const following = useAnimatedStyle(() => ({
    transform: [
      {translateX: pointer.get().x - grip.x},
      {translateY: pointer.get().y - grip.y},
      {rotate: '-2deg'},
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="lifted-card"
      style={[styles.card, {width}, following]}>
      <View
        className={clsx(
          'rounded-md border bg-card',
          isOutside ? 'border-line opacity-60' : 'border-brand-ink opacity-100',
          entryPadding(look.isCompact),
        )}
        style={styles.raised}>
        <EntrySummary entry={entry} {...look} />
      </View>
    </Animated.View>
  );
}

/** The card that follows the finger. It fades where letting go would cancel. */
export function LiftedCard(props: LiftedCardProps) {
  const lifted = useStore(props.drag.store, state => state.lifted);
  return lifted ? <CardInHand {...props} lifted={lifted} /> : null;
}

// Animated views take no classes.
const styles = StyleSheet.create({
  card: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
  raised: {boxShadow: floatingShadow},
});
