import {useEffect, useMemo} from 'react';
import {fetchMatchingItemIds} from '../../api/github/projectItem/matchingItems';
import type {Failure} from '../../domain/failure';
import type {Project} from '../../domain/project';
import type {Answers} from '../../domain/query/compile';
import {projectSync} from '../projectItem/sync/projectSync';
import {defineResource, useResources} from '../resource';
import {idOf, stateIn, useResourceStates} from '../resource/stateStore';
import {useDebouncedValue} from '../useDebouncedValue';

interface Question {
  projectId: string;
  question: string;
}

const matchingItems = defineResource<Question, string[]>({
  name: 'matchingItems',
  fetch: ({projectId, question}, {github}) =>
    fetchMatchingItemIds(github, projectId, question),
});

export interface FilterAnswers {
  questions: readonly string[];
  answers: Answers;
  isComplete: boolean;
  failure?: Failure;
  refresh(): void;
}

/** Asks GitHub about the terms of a filter that rows can't answer. */
export function useFilterAnswers(
  projects: readonly Project[],
  questions: readonly string[],
  isTyping: boolean,
): FilterAnswers {
  const wanted = questions.join('\n');
  const debounced = useDebouncedValue(wanted);
  const asked = isTyping ? debounced : wanted;
  const keys = useMemo(
    () =>
      (asked ? asked.split('\n') : []).flatMap(question =>
        projects.map(({id}) => ({projectId: id, question})),
      ),
    [asked, projects],
  );

  const {states, refresh} = useResources(matchingItems, keys);
  const isPulled = useResourceStates(all =>
    projects.some(({id}) => stateIn(all, idOf(projectSync, id)).isRefreshing),
  );
  useEffect(() => {
    if (isPulled) {
      refresh();
    }
  }, [isPulled, refresh]);

  const answers = useMemo(
    () =>
      keys.flatMap((key, index) => {
        const itemIds = states[index]?.data;
        return itemIds ? {...key, itemIds} : [];
      }),
    [keys, states],
  );
  const isComplete =
    !wanted || (asked === wanted && answers.length === keys.length);
  const failure = states.find(state => state.failure)?.failure;
  return useMemo(
    () => ({questions, answers, isComplete, failure, refresh}),
    [questions, answers, isComplete, failure, refresh],
  );
}
