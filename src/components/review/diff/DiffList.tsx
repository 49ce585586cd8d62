import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {whyNoPatch, type ChangedFile} from '../../../domain/review/diff';
import {useIsWide} from '../../../theme';
import {Text} from '../../common';
import {PAGE_LIST} from '../../layout';
import {OpenOnGitHub} from '../../markdown';
import {DiffLineView} from './DiffLineView';
import {diffRows, type DiffRow} from './diffRows';
import {FileHeader} from './FileHeader';

interface DiffListProps extends Pick<
  FlashListProps<DiffRow>,
  'refreshControl'
> {
  files: ChangedFile[];
  /** The same changes on GitHub. */
  url?: string;
}

const keyOf = ({key}: DiffRow) => key;
const typeOf = ({type}: DiffRow) => type;

export function DiffList({files, url, refreshControl}: DiffListProps) {
  const isWide = useIsWide();
  const list = useRef<FlashListRef<DiffRow>>(null);
  const [folded, setFolded] = useState<Record<string, boolean>>({});
  const rows = useMemo(() => diffRows(files, folded), [files, folded]);
  const headers = useMemo(
    () => rows.flatMap(({type}, index) => (type === 'file' ? index : [])),
    [rows],
  );

  const toggle = useCallback((key: string, index: number) => {
    // Folding a file from its middle would leave the reader far into later ones.
    const top = list.current?.getLayout(index)?.y ?? 0;
    if (top < (list.current?.getAbsoluteLastScrollOffset() ?? 0)) {
      list.current?.scrollToOffset({offset: top, animated: false});
    }
    setFolded(before => ({...before, [key]: !before[key]}));
  }, []);

  const renderRow = useCallback(
    ({item: row, index}: {item: DiffRow; index: number}) => {
      switch (row.type) {
        case 'file':
          return (
            <FileHeader
              file={row.file}
              isFolded={row.isFolded}
              onPress={() => toggle(row.key, index)}
            />
          );
        case 'line':
          return (
            <DiffLineView
              line={row.line}
              digits={row.digits}
              hasRoom={isWide}
            />
          );
        case 'noPatch':
          return (
            <View className="flex-row flex-wrap items-center justify-between py-1 pl-3">
              <Text size="footnote" tone="ink-faint" className="grow basis-40">
                {whyNoPatch(row.file)}
              </Text>
              <OpenOnGitHub url={url} />
            </View>
          );
      }
    },
    [isWide, toggle, url],
  );

  return (
    <FlashList
      {...PAGE_LIST}
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={headers}
      refreshControl={refreshControl}
    />
  );
}
