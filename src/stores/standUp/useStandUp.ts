import {useEffect, useMemo, useRef} from 'react';
import {
  historyNeededFor,
  missingFrom,
  NO_HISTORY,
} from '../../domain/standUp/history';
import {pagesOf} from '../../domain/standUp/pages';
import {usualSince} from '../../domain/standUp/since';
import {usePlanning} from '../planning/usePlanning';
import {loaderOf, useResource, useWithCompanion} from '../resource';
import {useAccount} from '../scope';
import {useToday} from '../todayStore';
import {standUpHistory} from './standUpHistory';

/** The pages come from the items at once. Who, from where and reviews join them when they have loaded. */
export function useStandUp(projectId: string, chosenSince?: number) {
  const account = useAccount();
  const resource = usePlanning(projectId);
  const planning = resource.data;
  const today = useToday(({day}) => day);
  const since = chosenSince ?? usualSince(today);
  const hasItems = planning !== undefined;
  const key = useMemo(
    () => (hasItems ? {projectId, since: chosenSince} : undefined),
    [hasItems, projectId, chosenSince],
  );
  const history = useResource(standUpHistory, key);
  const known = history.data;

  const needed = useMemo(
    () =>
      historyNeededFor(
        planning?.entries ?? [],
        planning?.measure.statusField,
        since,
      ),
    [planning, since],
  );

  // What changed or arrived after the history was read is asked for once.
  const {changes, pullIds, blockedIds} = missingFrom(
    known ?? NO_HISTORY,
    needed,
  );
  const unread = [
    ...changes.map(it => it.id + it.changedAt),
    ...pullIds,
    ...blockedIds,
  ].join();
  const isAtRest =
    known !== undefined && !history.isLoading && planning?.gap !== 'loading';
  const askedFor = useRef('');
  useEffect(() => {
    if (key && unread && isAtRest && askedFor.current !== unread) {
      askedFor.current = unread;
      loaderOf(account, standUpHistory, key).load('changed');
    }
  }, [account, key, unread, isAtRest]);

  return {
    since,
    resource: {
      ...useWithCompanion(resource, history),
      notice: resource.notice ?? history.notice,
    },
    pages: useMemo(
      () => (planning ? pagesOf(planning, since, known ?? NO_HISTORY) : []),
      [planning, since, known],
    ),
    isLoadingHistory: !known && history.isLoading,
    lacksHistory: unread !== '',
    pullCount: needed.pullCount,
  };
}
