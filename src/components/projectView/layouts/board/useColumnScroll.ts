import {useEffect, useRef, useState, type ComponentRef} from 'react';
import type {ScrollView} from 'react-native';
import {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';
import type {Group} from '../../../../domain/projectView/grouping';
import {holds} from '../../../../domain/projectView/swimlanes';
import {useOpenRowKey} from '../../../../stores/navigation/paneStore';
import {useLatest} from '../../../common';
import type {ItemLayoutProps} from '../types';
import {columnAt, type BoardGeometry} from './columnModel';

/** A board's sideways scrolling, which brings a filter's hits and a revealed or open item into view. */
export function useColumnScroll(
  {view, revealedId}: ItemLayoutProps,
  geometry: BoardGeometry,
  width: number,
) {
  const {
    groups,
    isFiltered,
    state: {filter, githubViewId},
  } = view;
  const {stride, gutter, margin} = geometry;
  const scroller = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const offset = useScrollOffset(scroller);
  const scrollX = useRef(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const animated = !useReducedMotion();

  const isInView = (index: number) => {
    const left = margin + index * stride - scrollX.current;
    return left + gutter >= 0 && left + stride - gutter <= width;
  };
  const showOneThat = useLatest((isWanted: (group: Group) => boolean) => {
    const wanted = groups.flatMap((group, index) =>
      isWanted(group) ? index : [],
    );
    const [first] = wanted;
    if (first !== undefined && !wanted.some(isInView)) {
      scroller.current?.scrollTo({x: first * stride, animated: false});
    }
  });

  useEffect(() => {
    if (isFiltered) {
      showOneThat.current(({entries}) => entries.length > 0);
    }
  }, [showOneThat, isFiltered, filter, githubViewId]);

  useEffect(() => {
    if (revealedId) {
      showOneThat.current(holds(revealedId));
    }
  }, [showOneThat, revealedId]);

  // The pane narrows the board as it opens, which can hide the card that was tapped.
  const openId = useOpenRowKey();
  useEffect(() => {
    if (openId) {
      showOneThat.current(holds(openId));
    }
  }, [showOneThat, openId, width]);

  return {
    scroller,
    offset,
    /** The column nearest to the left edge. */
    leading: Math.min(scrolledTo, groups.length - 1),
    scrollX: () => scrollX.current,
    turnTo: (page: number) =>
      scroller.current?.scrollTo({x: page * stride, animated}),
    noteScroll(x: number) {
      scrollX.current = x;
      setScrolledTo(columnAt(x + stride / 2, geometry, groups.length));
    },
  };
}
