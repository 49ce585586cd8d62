import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import {View, type ScrollView} from 'react-native';

export type Scroller = ComponentRef<typeof ScrollView>;

/** Gives the view that scrolls the bodies inside it. */
export const ScrollerContext = createContext<() => Scroller | null | undefined>(
  () => undefined,
);

/** Goes to an anchor of the surrounding body. */
export const JumpContext = createContext(
  (_anchor: string, onMissing: () => void) => onMissing(),
);

/** A jump under way. Whatever hides its anchor opens, and the anchor then ends it. */
export const PendingJumpContext = createContext<
  {anchor: string; end(): void} | undefined
>(undefined);

const TOP_MARGIN = 8;
/** A list learns the height of what just opened a few frames later. */
const LAYOUT_MS = 80;

export function AnchorTarget({
  anchors,
  children,
}: PropsWithChildren<{anchors: string[]}>) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const scrollerOf = useContext(ScrollerContext);
  const jump = useContext(PendingJumpContext);
  const isTarget = jump && anchors.includes(jump.anchor);
  useEffect(() => {
    if (!isTarget) {
      return;
    }
    const timer = setTimeout(() => {
      const scroller = scrollerOf();
      const content = scroller?.getInnerViewRef();
      if (content) {
        view.current?.measureLayout(content, (_, top) =>
          scroller?.scrollTo({
            y: Math.max(0, top - TOP_MARGIN),
            animated: false,
          }),
        );
      }
      jump.end();
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [isTarget, jump, scrollerOf]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
