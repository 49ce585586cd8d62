import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useRoadmap} from './roadmapContext';

interface PinnedProps {
  children: ReactNode;
  /** It is as tall as its parent, and takes no room there. */
  isOverlay?: boolean;
}

/** A part of the title column, under which the timeline scrolls. */
export function Pinned({children, isOverlay}: PinnedProps) {
  const {titleWidth, scroll} = useRoadmap();
  return (
    <Animated.View
      style={[
        isOverlay ? styles.overlay : styles.raised,
        {width: titleWidth},
        scroll.pinned,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  raised: {zIndex: 1},
  overlay: {position: 'absolute', top: 0, bottom: 0},
});
