import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {Content} from '../../../domain/content';
import type {ProjectSummary} from '../../../domain/project';
import {usePendingSteps} from '../../../stores/edit';
import {useBulk} from '../../../stores/edit/bulkStore';
import {addAllToProject} from '../../../stores/projectItem/addToProject';
import {useAccount} from '../../../stores/scope';
import {useLatest} from '../../common';
import {useRouter} from '../../layout';

/** What is chosen to be added, across searches. Whatever fails stays chosen. */
export function useAdditions(project: ProjectSummary | undefined) {
  const {goBack} = useRouter();
  const account = useAccount();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Content[]>([]);
  const latestChosen = useLatest(chosen);
  const done = useBulk(({progress}) => progress?.done ?? 0);
  const isAdding = usePendingSteps().some(
    ({target}) =>
      target.aspect === 'projects' && chosen.some(({id}) => id === target.id),
  );

  const toggle = useCallback(
    (content: Content) =>
      setChosen(before => {
        const others = before.filter(({id}) => id !== content.id);
        return others.length < before.length ? others : [...before, content];
      }),
    [],
  );

  function release(addedIds: string[]) {
    const left = latestChosen.current.filter(({id}) => !addedIds.includes(id));
    latestChosen.current = left;
    setChosen(left);
    if (left.length === 0 && navigation.isFocused()) {
      goBack();
    }
  }

  return {
    chosen,
    toggle,
    add: () => project && addAllToProject(account, project, chosen, release),
    done: isAdding ? done : undefined,
  };
}
