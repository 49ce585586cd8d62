import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {useTable} from './tableContext';

/** A row's first cell, under which the others scroll. */
export function TitleColumn({children}: {children: ReactNode}) {
  const {titleWidth, pinned} = useTable();
  return (
    <Animated.View style={[styles.raised, {width: titleWidth}, pinned]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({raised: {zIndex: 1}});
