import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {PixelRatio, ScrollView, View} from 'react-native';
import type {Cell, Table} from '../../domain/markdown/nodes';
import {MAX_TEXT_SCALE} from '../common';

/** Columns grow with the system's text size. */
const scaled = (width: number) => ({
  width: width * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE),
});

export function TableFrame({node, children}: PropsWithChildren<{node: Table}>) {
  return (
    <ScrollView horizontal tabIndex={0}>
      <View className="overflow-hidden rounded-sm border border-line">
        {/* Each cell draws its top and left line; the frame hides the outer ones. */}
        <View role="table" className="-ml-px -mt-px" style={scaled(node.width)}>
          {children}
        </View>
      </View>
    </ScrollView>
  );
}

export function TableCell({node, children}: PropsWithChildren<{node: Cell}>) {
  return (
    <View
      role={node.isHeader ? 'columnheader' : 'cell'}
      style={scaled(node.width)}
      className={clsx(
        'gap-1.5 border-l border-line px-2.5 py-1.5',
        node.isHeader && 'bg-panel',
      )}>
      {children}
    </View>
  );
}
