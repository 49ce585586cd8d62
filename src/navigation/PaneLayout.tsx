import clsx from 'clsx';
import {useMemo, type PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {covered, CoveredContext, useBackButton} from '../components/common';
import {
  PaneFrameContext,
  RouterContext,
  TakenWidthContext,
  useRouter,
  type Router,
} from '../components/layout';
import type {ItemParams} from '../domain/routes';
import {ItemScreen} from '../screens/ItemScreen';
import {usePane} from '../stores/navigation/paneStore';
import {useIsWide, WideContext} from '../theme';
import {Scene} from './Scene';

const PANE_WIDTH = {share: 0.35, min: 420, max: 560};

const paneWidthIn = (windowWidth: number) =>
  Math.min(
    PANE_WIDTH.max,
    Math.max(PANE_WIDTH.min, Math.round(windowWidth * PANE_WIDTH.share)),
  );

interface SideProps extends PropsWithChildren {
  /** The edge that a neighbour stands at, and how wide that is. */
  edge: 'left' | 'right';
  taken: number;
  isCovered: boolean;
}

/** The part of the window that its neighbour leaves. */
function Side({edge, taken, isCovered, children}: SideProps) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(
    () => (taken > 0 ? {...insets, [edge]: 0} : insets),
    [insets, edge, taken],
  );
  return (
    <View
      className={clsx(
        'absolute inset-0',
        edge === 'left' && taken > 0 && 'border-l border-line',
      )}
      style={{[edge]: taken}}
      {...covered(isCovered)}>
      <CoveredContext value={isCovered}>
        <TakenWidthContext value={taken}>
          <SafeAreaInsetsContext value={remaining}>
            {children}
          </SafeAreaInsetsContext>
        </TakenWidthContext>
      </CoveredContext>
    </View>
  );
}

/** Items open on top of each other in the pane. Other screens cover the window. */
function usePaneRouter(): Router {
  const router = useRouter();
  const push = usePane(pane => pane.push);
  const stepTo = usePane(pane => pane.stepTo);
  const goBack = usePane(pane => pane.goBack);
  return useMemo(
    () => ({
      ...router,
      stepTo,
      goBack,
      canGoBack: () => true,
      openScreen: (...destination) =>
        destination[0] === 'Item'
          ? push(destination[1])
          : router.openScreen(...destination),
    }),
    [router, push, stepTo, goBack],
  );
}

function PaneItem({params, isFirst}: {params: ItemParams; isFirst: boolean}) {
  const router = usePaneRouter();
  const isWide = useIsWide();
  const isExpanded = usePane(pane => pane.isExpanded);
  const toggleExpanded = usePane(pane => pane.toggleExpanded);
  const frame = useMemo(
    () => (isWide ? {isFirst, isExpanded, toggleExpanded} : undefined),
    [isWide, isFirst, isExpanded, toggleExpanded],
  );
  useBackButton(router.goBack);

  return (
    <View role="complementary" aria-label="Item" className="flex-1 bg-page">
      <RouterContext value={router}>
        <PaneFrameContext value={frame}>
          <WideContext value={isWide && isExpanded}>
            <Scene>
              <ItemScreen route={{params}} />
            </Scene>
          </WideContext>
        </PaneFrameContext>
      </RouterContext>
    </View>
  );
}

/**
 * Shows the pane beside the tabs, or over them once it is expanded or the window
 * has narrowed. Neither moves in the view tree, so nothing typed or scrolled is lost.
 */
export function PaneLayout({children}: PropsWithChildren) {
  const history = usePane(pane => pane.history);
  const isExpanded = usePane(pane => pane.isExpanded);
  const {width} = useWindowDimensions();
  const isOpen = history.length > 0;
  const isBeside = useIsWide() && isOpen && !isExpanded;
  const paneWidth = paneWidthIn(width);

  return (
    <View className="flex-1">
      <Side
        edge="right"
        taken={isBeside ? paneWidth : 0}
        isCovered={isOpen && !isBeside}>
        {children}
      </Side>
      {history.map(({id, params}, index) => (
        <Side
          key={id}
          edge="left"
          taken={isBeside ? Math.max(0, width - paneWidth) : 0}
          isCovered={index < history.length - 1}>
          <PaneItem params={params} isFirst={index === 0} />
        </Side>
      ))}
    </View>
  );
}
