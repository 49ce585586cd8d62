import {
  useFlashListContext,
  useLayoutState,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {createPacer, type Pacer} from './pacer';

/** Whether a list's row may draw in this task. If not, it renders again in a later one. */
export function useIsRowDue(pacer: Pacer | undefined): boolean {
  // Unlike `useState`, this has the list measure the row before it is painted.
  const [tries, setTries] = useLayoutState(0);
  const isDue = pacer?.hasTime() ?? true;
  useLayoutEffect(() =>
    isDue ? undefined : pacer?.wait(() => setTries(tries + 1)),
  );
  return isDue;
}

interface NewRowProps extends PropsWithChildren {
  /** The list's own. */
  pacer: Pacer;
  /** What the row takes up while it waits. */
  roomHeight: number;
}

/**
 * Paces a row's first drawing, since FlashList mounts a screenful in one task. A recycled
 * row doesn't wait. Nor does one in a scrolled list, where it would push away what is in view.
 */
export function NewRow({pacer, roomHeight, children}: NewRowProps) {
  const isDrawn = useRef(false);
  const list = useFlashListContext()?.getRef();
  const mayWait = !isDrawn.current && (list?.getFirstVisibleIndex() ?? 0) <= 0;
  const awaited = mayWait ? pacer : undefined;
  awaited?.begin();
  const isDue = useIsRowDue(awaited);
  useLayoutEffect(() => {
    isDrawn.current = isDue;
  }, [isDue]);
  return isDue ? children : <View style={{height: roomHeight}} />;
}

/** Makes each of a list's rows a `NewRow`. Keep `render` stable. */
export function useNewRows<Row>(
  render: ListRenderItem<Row>,
  roomHeight: number,
) {
  const [pacer] = useState(createPacer);
  return useCallback<ListRenderItem<Row>>(
    info => (
      <NewRow pacer={pacer} roomHeight={roomHeight}>
        {render(info)}
      </NewRow>
    ),
    [pacer, render, roomHeight],
  );
}
