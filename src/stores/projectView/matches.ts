import {useMemo} from 'react';
import type {Entry} from '../../domain/project';
import {
  compileFilter,
  selectEntries,
  type FilterContext,
  type Selection,
} from '../../domain/projectView/filtering';
import type {Filter} from '../../domain/projectView/viewConfig';
import type {Problem} from '../../domain/query/compile';
import {anticipate, completeValue} from '../../domain/query/suggestions';
import {searchableText} from '../../domain/query/words';
import {useDisplay} from '../preferences/displayStore';
import {useFilterAnswers, type FilterAnswers} from './filterAnswers';
import {usePrecompute} from './usePrecompute';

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
  const showClosed = useDisplay(({display}) => display.showClosed);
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

  const selection = useMemo(
    () => selectEntries(entries, compiled, showClosed),
    [entries, compiled, showClosed],
  );
  return useMemo(
    () => ({...selection, problems: compiled.problems, remote}),
    [selection, compiled, remote],
  );
}
