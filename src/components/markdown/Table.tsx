import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {PixelRatio, ScrollView, View} from 'react-native';
import type {Cell, Table} from '../../domain/markdown/nodes';
import {MAX_TEXT_SCALE} from '../common';

/** Fills the page's width, and scrolls sideways where its text needs more. */
export function TableFrame({node, children}: PropsWithChildren<{node: Table}>) {
  const textScale = Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
  return (
    <View className="overflow-hidden rounded-md border border-line">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        {/* Each cell has a top and a left line; the frame hides the outer ones. */}
        <View
          role="table"
          className="-ml-px -mt-px grow"
          style={{width: node.width * textScale}}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

export function TableCell({node, children}: PropsWithChildren<{node: Cell}>) {
  return (
    <View
      role={node.isHeader ? 'columnheader' : 'cell'}
      style={{width: `${node.share * 100}%`}}
      className={clsx(
        'gap-1.5 border-l border-line px-2.5 py-1.5',
        node.isHeader && 'bg-panel',
      )}>
      {children}
    </View>
  );
}
