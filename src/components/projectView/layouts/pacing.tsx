import {
  createContext,
  memo,
  useContext,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {usePendingSteps, type Step} from '../../../stores/edit';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useDebouncedValue} from '../../../stores/useDebouncedValue';
import {Held, useStaggeredRender, type HeldProps} from '../../common';
import {createPacer, useIsRowDue} from '../../layout';
import {ItemControlsContext, useItemControls} from '../itemsContext';

const PacerContext = createContext(createPacer());
const StepsContext = createContext<readonly Step[]>([]);

/** The pending steps that go with the view as drawn. With newer ones, a card would jump back as its move is confirmed. */
export const useDrawnSteps = () => useContext(StepsContext);

/** `Held`, for the rows and headers of a view. */
export function Deferred({children, ...held}: HeldProps) {
  // Held too, or a filter that hides a field would first redraw the outgoing rows.
  const controls = useItemControls();
  return (
    <Held {...held}>
      <ItemControlsContext value={controls}>{children}</ItemControlsContext>
    </Held>
  );
}

/** Surrounds a view's layout. One task finds the groups, and the next begins to draw them. */
export function PacedLayout({
  view: {groups, state},
  children,
}: PropsWithChildren<{view: ItemView}>) {
  const [pacer] = useState(createPacer);
  const cause = useMemo(() => [groups, state], [groups, state]);
  const turn = useStaggeredRender(cause, 1);
  const steps = usePendingSteps();
  const formerSteps = useDebouncedValue(steps, 0);
  // A new edit doesn't wait, or a dropped card would jump back.
  const hasNewEdit = steps.some(step => !formerSteps.includes(step));
  return (
    <PacerContext value={pacer}>
      <Deferred isDue={turn > 0 || hasNewEdit}>
        <StepsContext value={steps}>{children}</StepsContext>
      </Deferred>
    </PacerContext>
  );
}

/**
 * Paces a list's rows whenever all of them may be redrawn: for other rows, another
 * look, or a jump to the top. Tell the returned function how far the list has scrolled.
 */
export function usePacedRows(rows: readonly unknown[]) {
  const pacer = useContext(PacerContext);
  const controls = useItemControls();
  const [seen, setSeen] = useState<unknown[]>([]);
  if (seen[0] !== rows || seen[1] !== controls) {
    setSeen([rows, controls]);
    pacer.begin();
  }
  return (offset: number) => offset <= 0 && pacer.begin();
}

/** The room that a waiting card may take, where others beside it have set that. */
export const RoomContext = createContext<number | undefined>(undefined);

function Room({height}: {height: number}) {
  return <View style={{height: useContext(RoomContext) ?? height}} />;
}

/**
 * `memo` for a row, card or header. When the task has no time left, it stays as it
 * was until a later one. A new one meanwhile takes up `roomHeight`.
 */
export function paced<Props extends object>(
  Row: ComponentType<Props>,
  roomHeight = 44,
) {
  const room = <Room height={roomHeight} />;
  return memo(function Paced(props: Props) {
    const isDue = useIsRowDue(useContext(PacerContext));
    return (
      <Deferred isDue={isDue} placeholder={room}>
        <Row {...props} />
      </Deferred>
    );
  });
}

/** On the tall side, since a list mounts as many rows as fit. */
export const CARD_ROOM = 200;

/** A row with its line. FlashList ignores a change of one pixel, so with 44 the next row would cover the line. */
export const RULED_ROOM = 45;
