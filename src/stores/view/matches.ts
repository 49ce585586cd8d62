import {useMemo} from 'react';
import type {Entry} from '../../domain/project';
import type {Problem} from '../../domain/query/compile';
import {anticipate} from '../../domain/query/suggestions';
import {searchableText} from '../../domain/query/words';
import type {Filter} from '../../domain/view';
import {
  compileFilter,
  selectEntries,
  type FilterContext,
  type Selection,
} from '../../domain/view/filtering';
import {usePreferences} from '../preferencesStore';
import {useFilterAnswers, type FilterAnswers} from './filterAnswers';
import {useHeadStart} from './useHeadStart';

export interface Matches extends Selection {
  problems: Problem[];
  remote: FilterAnswers;
}

/** The entries that a filter lets through, in their order. */
export function useMatches(
  entries: readonly Entry[],
  filter: Filter,
  context: FilterContext,
  isTyping: boolean,
): Matches {
  const {projects} = context;
  const showClosed = usePreferences(({display}) => display.showClosed);
  useHeadStart(entries, isTyping ? searchableText : undefined);
  const query = useMemo(
    () =>
      isTyping ? anticipate(filter.query, {...context, entries}) : filter.query,
    [isTyping, filter.query, context, entries],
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

  const selection = useMemo(
    () => selectEntries(entries, compiled, showClosed),
    [entries, compiled, showClosed],
  );
  return useMemo(
    () => ({...selection, problems: compiled.problems, remote}),
    [selection, compiled, remote],
  );
}
