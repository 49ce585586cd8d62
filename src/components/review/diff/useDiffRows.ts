import {useCallback, useMemo, useState} from 'react';
import type {Content} from '../../../domain/content';
import {fullThreads} from '../../../domain/conversation/threads';
import type {ChangedFile} from '../../../domain/review/diff';
import {pathsFoldedAtFirst} from '../../../domain/review/folding';
import {conversation} from '../../../stores/conversation/conversation';
import {loaderOf, useResource} from '../../../stores/resource';
import {fileLines} from '../../../stores/review/changes';
import {useDrafts} from '../../../stores/review/draftComments';
import {viewedPaths} from '../../../stores/review/viewedFiles';
import {useAccount} from '../../../stores/scope';
import {toastsOf} from '../../../stores/toastStore';
import {useDebouncedValue} from '../../../stores/useDebouncedValue';
import {diffRows, GAP_STEP, type NoteRow, type OpenedFile} from './diffRows';

function useNotes(pullRequestId: string): NoteRow[] {
  const {data} = useResource(conversation, pullRequestId);
  // Compared by value and without their text, so that typing builds no rows.
  const drafts = JSON.stringify(
    useDrafts(pullRequestId).map(({id, value}): NoteRow => ({
      type: 'draft',
      key: id,
      place: value.place,
    })),
  );
  return useMemo(
    () => [
      ...(data ? fullThreads(data) : []).map((full): NoteRow => ({
        type: 'thread',
        key: full.thread.id,
        ...full,
      })),
      ...(JSON.parse(drafts) as NoteRow[]),
    ],
    [data, drafts],
  );
}

export interface ShownDiff {
  content: Content;
  commit: string;
  files: ChangedFile[];
  isSplit: boolean;
}

/** A diff's rows, and the ways to fold and open them. */
export function useDiffRows({content, commit, files, isSplit}: ShownDiff) {
  const account = useAccount();
  const repository = content.repository?.nameWithOwner ?? '';
  // Rows are built in a task of their own, not in the one that brings their data.
  const notes = useDebouncedValue(useNotes(content.id), 0);
  const paths = useDebouncedValue(useResource(viewedPaths, content.id).data, 0);
  const viewed = useMemo(() => new Set(paths), [paths]);
  const foldedAtFirst = useMemo(() => pathsFoldedAtFirst(files), [files]);
  const [chosen, setChosen] = useState(new Map<string, boolean>());
  const [opened, setOpened] = useState(new Map<string, OpenedFile>());

  const rows = useMemo(() => {
    const isFolded = (path: string) =>
      chosen.get(path) ?? (viewed.has(path) || foldedAtFirst.has(path));
    return diffRows({commit, files, notes, isSplit, isFolded, opened});
  }, [commit, files, notes, isSplit, chosen, viewed, foldedAtFirst, opened]);

  const setFolded = useCallback(
    (path: string, isFolded: boolean) =>
      setChosen(before => new Map(before).set(path, isFolded)),
    [],
  );

  const openGap = useCallback(
    async (path: string, index: number) => {
      const loader = loaderOf(account, fileLines, {repository, commit, path});
      const {data: lines, failure} = await loader.load('open');
      if (lines) {
        setOpened(before => {
          const {reaches = {}} = before.get(path) ?? {};
          const reach = (reaches[index] ?? 0) + GAP_STEP;
          return new Map(before).set(path, {
            lines,
            reaches: {...reaches, [index]: reach},
          });
        });
      } else if (failure) {
        toastsOf(account).showFailure(failure);
      }
    },
    [account, repository, commit],
  );

  return {rows, viewed, setFolded, openGap};
}
