import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {isClosed} from '../../domain/content';
import {union} from '../../domain/lists';
import type {Filter} from '../../domain/projectView/viewConfig';
import {firstFilterOf, type Candidate} from '../../domain/triage';
import {contentDetail} from '../content/contentDetail';
import type {PlannedItems} from '../planning/usePlanning';
import {useFilterContext, useMatches} from '../projectView/matches';
import {useProjectEntries} from '../records/entries';
import {useContent, useRecords} from '../records/recordStore';
import {usePages, usePrefetch} from '../resource';
import {useAccount} from '../scope';
import {outsideIssues} from './outsideIssues';
import {createTriage} from './triageStore';

/** The next page of outside issues loads once fewer than this are left. */
const LOW_QUEUE = 10;

/** The unarchived items that a filter lets through: at first, the untriaged ones. */
export function useTriageMatches({project}: PlannedItems, chosen?: Filter) {
  const entries = useProjectEntries(project.id);
  const context = useFilterContext(project);
  const filter = useMemo(
    () => chosen ?? firstFilterOf(project),
    [chosen, project],
  );
  return {
    entries,
    context,
    filter,
    found: useMatches(entries, filter, context, false),
  };
}

function useOutsideIssues({project, entries, gap}: PlannedItems) {
  const hasAllItems = gap !== 'loading' && gap !== 'items';
  const {pages, ...controls} = usePages(
    outsideIssues,
    hasAllItems ? {projectId: project.id} : undefined,
  );
  const listed = useRecords(
    useShallow(({contents}) =>
      union(...pages.map(({data}) => data?.contentIds ?? [])).flatMap(
        id => contents.get(id) ?? [],
      ),
    ),
  );
  // Search lags, so it may list what is closed or in the project by now.
  const issues = useMemo(() => {
    const outside = new Map(listed.map(issue => [issue.id, issue]));
    entries.forEach(({item}) => outside.delete(item.contentId ?? ''));
    return [...outside.values()].filter(issue => !isClosed(issue));
  }, [listed, entries]);
  return {
    ...controls,
    issues,
    hasMore: Boolean(pages.at(-1)?.data?.next),
    isLoading: gap === 'loading' || pages.some(({isLoading}) => isLoading),
    failure: pages.at(-1)?.failure,
  };
}

export type Triage = ReturnType<typeof useTriage>;

/** A triage session: its queue, the current item and its actions. */
export function useTriage(planning: PlannedItems) {
  const account = useAccount();
  const state = useStore(useMemo(() => createTriage(account), [account]));
  const {front, history, show, restart} = state;
  const [chosenFilter, setChosenFilter] = useState<Filter>();
  const [showsOutside, setShowsOutside] = useState(false);
  const inside = useTriageMatches(planning, chosenFilter);
  const outside = useOutsideIssues(planning);

  const {matches} = inside.found;
  const queue = useMemo(() => {
    const taken = new Set(
      [...front, ...history.map(it => it.content)].map(({id}) => id),
    );
    const waiting = showsOutside
      ? outside.issues
      : matches.flatMap(({content}) => content ?? []);
    return [...front, ...waiting.filter(({id}) => !taken.has(id))];
  }, [front, history, showsOutside, outside.issues, matches]);
  const [first, next] = queue;

  // Held at the front, so that a refresh never swaps the item under a finger.
  useEffect(() => {
    if (first && front.length === 0) {
      show(first);
    }
  }, [first, front, show]);

  useEffect(() => {
    if (showsOutside && queue.length < LOW_QUEUE) {
      outside.loadMore();
    }
  });

  const nextId = next?.id;
  usePrefetch(
    contentDetail,
    useMemo(() => (nextId ? [nextId] : []), [nextId]),
  );

  const content = useContent(first?.id) ?? first;
  const item = useMemo(
    () => inside.entries.find(it => it.item.contentId === first?.id)?.item,
    [inside.entries, first],
  );
  const current: Candidate | undefined = content && {content, item};

  return {
    ...state,
    planning,
    inside,
    outside,
    showsOutside,
    queue,
    current,
    chooseFilter(filter: Filter) {
      setChosenFilter(filter);
      setShowsOutside(false);
      restart();
    },
    chooseOutside() {
      setShowsOutside(true);
      restart();
    },
  };
}
