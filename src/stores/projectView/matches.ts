import {useMemo} from 'react';
import {weakMemoize} from '../../domain/memo';
import type {Entry, Project} from '../../domain/project';
import {
  compileFilter,
  selectEntries,
  type FilterContext,
  type Selection,
} from '../../domain/projectView/filtering';
import {EMPTY_FILTER, type Filter} from '../../domain/projectView/viewConfig';
import type {Problem} from '../../domain/query/compile';
import {anticipate, completeValue} from '../../domain/query/suggestions';
import {searchableText} from '../../domain/query/words';
import {useDisplay} from '../preferences/displayStore';
import {useDoneChoices} from '../preferences/doneStatusStore';
import {useAccount} from '../scope';
import {useToday} from '../todayStore';
import {useFilterAnswers, type FilterAnswers} from './filterAnswers';
import {usePrecompute} from './usePrecompute';

export interface Matches extends Selection {
  problems: Problem[];
  remote: FilterAnswers;
}

export function useFilterContext(
  projects: Project | readonly Project[],
  viewQuery?: string,
): FilterContext {
  const {viewer, webUrl} = useAccount();
  const today = useToday(({day}) => day);
  const doneChoices = useDoneChoices(({values}) => values);
  return useMemo(
    () => ({
      projects: 'id' in projects ? [projects] : projects,
      viewQuery,
      viewer: viewer.login,
      viewerId: viewer.id,
      today,
      webUrl,
      doneChoices,
    }),
    [projects, viewQuery, viewer, today, webUrl, doneChoices],
  );
}

/** The entries that a filter lets through, in their order. */
export function useMatches(
  entries: readonly Entry[],
  filter: Filter,
  context: FilterContext,
  isTyping: boolean,
  {keepsClosed = false} = {},
): Matches {
  const {projects} = context;
  const showClosed =
    useDisplay(({display}) => display.showClosed) || keepsClosed;
  usePrecompute(entries, isTyping ? searchableText : undefined);
  // An unfinished value still counts once the keyboard has gone, so that its hits stay.
  const query = useMemo(
    () =>
      filter.isTyped
        ? (isTyping ? anticipate : completeValue)(filter.query, {
            ...context,
            entries,
          })
        : filter.query,
    [isTyping, filter.isTyped, filter.query, context, entries],
  );

  const unanswered = useMemo(
    () => compileFilter({...filter, query}, context),
    [filter, query, context],
  );
  const remote = useFilterAnswers(projects, unanswered.questions, isTyping);
  const {answers} = remote;
  const compiled = useMemo(
    () =>
      answers.length > 0
        ? compileFilter({...filter, query}, {...context, answers})
        : unanswered,
    [filter, query, context, answers, unanswered],
  );

  // So that an edit retests only its item. A typed filter changes too often to gain by it.
  const test = useMemo(
    () =>
      compiled.test && !filter.isTyped
        ? weakMemoize(compiled.test)
        : compiled.test,
    [compiled, filter.isTyped],
  );
  const selection = useMemo(
    () => selectEntries(entries, {...compiled, test}, showClosed),
    [entries, compiled, test, showClosed],
  );
  return useMemo(
    () => ({...selection, problems: compiled.problems, remote}),
    [selection, compiled, remote],
  );
}

/** For a search box outside the project's view, which "Show closed items" doesn't apply to. */
export const useTypedMatches = (
  project: Project,
  entries: readonly Entry[],
  query: string,
): Matches =>
  useMatches(
    entries,
    useMemo(() => ({...EMPTY_FILTER, query, isTyped: true}), [query]),
    useFilterContext(project),
    query !== '',
    {keepsClosed: true},
  );
