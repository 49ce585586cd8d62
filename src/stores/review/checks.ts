import {useEffect} from 'react';
import {fetchLatestChecks} from '../../api/github/review/checks';
import {required} from '../../api/github/transport/answer';
import {readerWith} from '../../api/github/transport/reader';
import {isClosed, type CheckState, type Content} from '../../domain/content';
import {defineResource, loaderOf, useResource} from '../resource';
import {useResourceStates} from '../resource/stateStore';
import {useAccount, type Account} from '../scope';

/** Long enough for the rows of one screenful, or one flick, to share a request. */
const GATHER_MS = 300;

/** For a pull request whose rollup says failed, which stands unless disproved. A push changes the key. */
export const latestCheckState = defineResource<
  Pick<Content, 'id' | 'updatedAt'>,
  CheckState
>({
  name: 'latestCheckState',
  staleAfterMs: 2 * 60_000,
  async fetch({id}, {github, notice}) {
    const gathering = readerWith(github, {gatherMs: GATHER_MS});
    const [latest] = await fetchLatestChecks(gathering, [id]);
    return (
      required(latest, {failures: [], omission: notice()}).state ?? 'failed'
    );
  },
});

/** Gives rows what a read of every check has just found. */
export const shareCheckState = (
  account: Account,
  {id, updatedAt, checks}: Content,
) =>
  loaderOf(account, latestCheckState, {id, updatedAt}).update(
    known => checks ?? known,
  );

/**
 * GitHub's rollup stays failed after a rerun passes, and reading every check
 * would make lists time out. So a failure is looked into when its row is drawn.
 */
export function useCheckState(content: Content): CheckState | undefined {
  const account = useAccount();
  const {id, updatedAt, checks} = content;
  const isInDoubt = checks === 'failed' && !isClosed(content);
  const latest = useResource(
    latestCheckState,
    isInDoubt ? {id, updatedAt} : undefined,
  );
  // A rerun changes nothing in the row, so refreshing its list wouldn't tell.
  const isListRefreshing = useResourceStates(
    all => isInDoubt && Object.values(all).some(state => state.isRefreshing),
  );
  useEffect(() => {
    if (isListRefreshing) {
      loaderOf(account, latestCheckState, {id, updatedAt}).load('changed');
    }
  }, [account, id, updatedAt, isListRefreshing]);
  return latest.data ?? (latest.isLoading ? undefined : checks);
}
