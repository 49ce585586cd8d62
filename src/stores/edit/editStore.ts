import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Content} from '../../domain/content';
import type {ProjectItem} from '../../domain/project';
import {recordsOf} from '../records/recordStore';
import {defineAccountStore, useAccount, type Account} from '../scope';
import type {Step} from './step';

type Steps = readonly Step[];

/** The one place that knows what is pending: the steps of every intent that hasn't ended. */
const usePending = defineAccountStore<{steps: Steps}>(() => () => ({
  steps: [],
}));

export const usePendingSteps = (): Steps => usePending(({steps}) => steps);

export const pendingStepsOf = (account: Account): Steps =>
  usePending.of(account).getState().steps;

/** Whether GitHub has yet to confirm an edit of that record, or of one aspect of it. */
export const useIsPending = (
  id: string | undefined,
  aspect?: string,
): boolean =>
  usePending(({steps}) =>
    steps.some(
      ({target}) => target.id === id && (!aspect || target.aspect === aspect),
    ),
  );

/** Whether GitHub has yet to confirm a status for one of the content's items. */
export function useIsChangingStatus(contentId: string | undefined): boolean {
  const account = useAccount();
  return usePending(({steps}) =>
    steps.some(
      ({kind, data, target}) =>
        target.relatedIds?.includes(contentId) &&
        kind.isOptimistic?.(account, data),
    ),
  );
}

/** The item as it will be once the steps are done. */
export const askedItem = (steps: Steps, item: ProjectItem): ProjectItem =>
  steps.reduce(
    (asked, {kind, data, target}) =>
      (target.id === item.id && kind.expectItem?.(asked, data)) || asked,
    item,
  );

/** `askedItem` for a row, which other items' edits don't render again. */
export function useAskedItem(item: ProjectItem): ProjectItem {
  const own = usePending(
    useShallow(({steps}) => steps.filter(({target}) => target.id === item.id)),
  );
  return useMemo(() => askedItem(own, item), [own, item]);
}

/** The content as it will be once the steps are done. */
export const askedContent = (steps: Steps, content: Content): Content =>
  steps.reduce(
    (asked, {kind, data, target}) =>
      (target.id === content.id && kind.expectContent?.(asked, data)) || asked,
    content,
  );

export function changePending(
  account: Account,
  change: (steps: Steps) => Steps,
): void {
  const steps = change(pendingStepsOf(account));
  const optimistic = steps.filter(({kind, data}) =>
    kind.isOptimistic?.(account, data),
  );
  recordsOf(account).overlay(
    optimistic.map(({target}) => target.id),
    item => askedItem(optimistic, item),
  );
  usePending.of(account).setState({steps});
}
