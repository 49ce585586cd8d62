import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {Content} from '../../../domain/content';
import {
  addAllToProject,
  summarizeAdditions,
  type AdditionReport,
} from '../../../stores/projectItem/addAll';
import {useAccount} from '../../../stores/scope';
import {useToasts} from '../../../stores/toastStore';
import {useRouter} from '../../layout';

/** What is chosen to be added, across searches. Whatever fails stays chosen. */
export function useAdditions(projectId: string) {
  const {goBack} = useRouter();
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useToasts(state => state.show);
  const [chosen, setChosen] = useState<Content[]>([]);
  const [done, setDone] = useState<number>();
  const [failed, setFailed] = useState<AdditionReport['failed']>([]);

  const toggle = useCallback(
    (content: Content) =>
      setChosen(before => {
        const others = before.filter(({id}) => id !== content.id);
        return others.length < before.length ? others : [...before, content];
      }),
    [],
  );

  async function add() {
    const report = await addAllToProject(account, projectId, chosen, setDone);
    const hasFailures = report.failed.length > 0;
    setDone(undefined);
    setFailed(report.failed);
    setChosen(report.failed.map(({content}) => content));
    if (!account.signal.aborted) {
      showToast({
        message: summarizeAdditions(report),
        tone: hasFailures ? 'bad' : 'plain',
      });
    }
    if (!hasFailures && navigation.isFocused()) {
      goBack();
    }
  }

  return {
    chosen,
    toggle,
    add,
    done,
    failed,
    dismissFailed: () => setFailed([]),
  };
}
