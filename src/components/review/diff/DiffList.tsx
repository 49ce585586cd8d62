import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {whyNoPatch, type ChangedFile} from '../../../domain/review/diff';
import {setViewed} from '../../../stores/review/viewedFiles';
import {useAccount} from '../../../stores/scope';
import {Notice, SectionLabel, Text} from '../../common';
import {READING_LIST, useNewRows} from '../../layout';
import {OpenOnGitHub} from '../../markdown';
import {DraftCard, DraftSheet, ThreadView} from '../threads';
import type {DiffRow} from './diffRows';
import {FileHeader} from './FileHeader';
import {FileListSheet} from './FileListSheet';
import {GapButton} from './GapButton';
import {LineRowView} from './LineRowView';
import {NoteFrame} from './NoteFrame';
import {useDiffRows, type ShownDiff} from './useDiffRows';
import {useLineChoice} from './useLineChoice';

interface DiffListProps
  extends ShownDiff, Pick<FlashListProps<DiffRow>, 'refreshControl'> {
  /** The whole pull request's, which alone take comments. */
  ownFiles: ChangedFile[];
  whyNoComments?: string;
  whyNotMarkable?: string;
  /** Given while the file list is open. */
  onCloseFileList?(): void;
}

/** More than the tallest screen holds. */
const FIRST_ROWS = 100;
const ROW_ROOM = 100;

const keyOf = ({key}: DiffRow) => key;
const typeOf = ({type}: DiffRow) => type;

const headerIndexIn = (rows: readonly DiffRow[], path: string) =>
  rows.findIndex(row => row.type === 'file' && row.file.path === path);

export function DiffList({
  ownFiles,
  whyNoComments,
  whyNotMarkable,
  onCloseFileList,
  refreshControl,
  ...shown
}: DiffListProps) {
  const {content, commit, files} = shown;
  const account = useAccount();
  const list = useRef<FlashListRef<DiffRow>>(null);
  const {rows, viewed, setFolded, openGap} = useDiffRows(shown);
  const {actions, anchor, cancelRange, draft, setDraft} = useLineChoice({
    pullRequestId: content.id,
    commit,
    ownFiles,
    isComparison: files !== ownFiles,
    whyNoComments,
  });
  // FlashList lays out every row in each of the rounds that fill its first screen.
  const [isLoaded, setIsLoaded] = useState(false);
  const listed = useMemo(
    () => (isLoaded ? rows : rows.slice(0, FIRST_ROWS)),
    [rows, isLoaded],
  );
  const headers = useMemo(
    () => listed.flatMap(({type}, index) => (type === 'file' ? index : [])),
    [listed],
  );

  const fold = useCallback(
    (path: string, isFolded: boolean) => {
      // Folding a file from its middle would leave the reader far into later ones.
      const {current} = list;
      const data = current?.props.data ?? [];
      const index = headerIndexIn(data, path);
      const next = data.findIndex(
        (row, at) => at > index && row.type === 'file',
      );
      const first = current?.getFirstVisibleIndex() ?? 0;
      if (isFolded && index < first && (next < 0 || first < next)) {
        current?.scrollToOffset({
          offset: current.getLayout(index)?.y ?? 0,
          animated: false,
        });
      }
      setFolded(path, isFolded);
    },
    [setFolded],
  );

  const mark = useCallback(
    async (path: string, isFolded: boolean) => {
      const isViewed = !viewed.has(path);
      // The file stays as it is until `fold` can keep the reader's place.
      setFolded(path, isFolded);
      const {ok} = await setViewed(account, {
        pullRequestId: content.id,
        path,
        isViewed,
      });
      if (ok) {
        fold(path, isViewed);
      }
    },
    [account, content.id, fold, setFolded, viewed],
  );

  function goTo(path: string) {
    const index = headerIndexIn(rows, path);
    setFolded(path, false);
    // Until the file's rows are there, the list may be too short to scroll that far.
    requestAnimationFrame(() =>
      list.current?.scrollToIndex({index, animated: false}),
    );
  }

  const renderRow = useCallback(
    ({item: row}: {item: DiffRow}) => {
      switch (row.type) {
        case 'file':
          return (
            <FileHeader
              pullRequestId={content.id}
              file={row.file}
              noteCount={row.noteCount}
              isFolded={row.isFolded}
              isViewed={viewed.has(row.file.path)}
              whyNotMarkable={whyNotMarkable}
              onPress={() => fold(row.file.path, !row.isFolded)}
              onMark={() => mark(row.file.path, row.isFolded)}
            />
          );
        case 'line':
        case 'pair':
          return <LineRowView row={row} selected={anchor} {...actions} />;
        case 'gap':
          return (
            <GapButton
              key={row.key}
              count={row.count}
              heading={row.heading}
              onPress={() => openGap(row.path, row.index)}
            />
          );
        case 'thread':
          return (
            <NoteFrame key={row.key} column={row.column}>
              <ThreadView
                content={content}
                thread={row.thread}
                comments={row.comments}
                isAtLine={row.isAtLine}
              />
            </NoteFrame>
          );
        case 'draft':
          return (
            <NoteFrame key={row.key} column={row.column}>
              <DraftCard
                content={content}
                id={row.key}
                isAtLine={row.isAtLine}
                commit={commit}
                files={ownFiles}
                onEdit={setDraft}
              />
            </NoteFrame>
          );
        case 'otherFiles':
          return <SectionLabel className="mx-3">On other files</SectionLabel>;
        case 'noPatch':
          return (
            <View className="flex-row flex-wrap items-center justify-between py-1 pl-3">
              <Text size="footnote" tone="ink-faint" className="grow basis-40">
                {whyNoPatch(row.file)}
              </Text>
              <OpenOnGitHub url={content.url && `${content.url}/files`} />
            </View>
          );
      }
    },
    [
      actions,
      anchor,
      commit,
      content,
      fold,
      mark,
      openGap,
      ownFiles,
      setDraft,
      viewed,
      whyNotMarkable,
    ],
  );

  const renderItem = useNewRows(renderRow, ROW_ROOM);
  // Building the rows and laying them out are a task each.
  const isBuilt = useDeferredValue(true, false);
  // Every keystroke in a comment renders this component, and must not render the list.
  const flashList = useMemo(
    () => (
      <FlashList
        {...READING_LIST}
        ref={list}
        data={listed}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        stickyHeaderIndices={headers}
        refreshControl={refreshControl}
        onLoad={() => setIsLoaded(true)}
      />
    ),
    [listed, renderItem, headers, refreshControl],
  );

  return (
    <>
      {isBuilt && flashList}
      {anchor && (
        <Notice
          title="Tap the other end of the range"
          action={{label: 'Cancel', onPress: cancelRange}}
          className="m-3"
        />
      )}
      {draft && (
        <DraftSheet
          content={content}
          draft={draft}
          file={
            draft.value.place.commit === commit
              ? ownFiles.find(({path}) => path === draft.value.place.path)
              : undefined
          }
          onClose={() => setDraft(undefined)}
        />
      )}
      {onCloseFileList && (
        <FileListSheet
          files={files}
          viewed={viewed}
          onPick={goTo}
          onClose={onCloseFileList}
        />
      )}
    </>
  );
}
