import {sleep} from '../../../api/sleep';
import {LARGE_PROJECT} from '../../../domain/projectItem/syncStrategy';
import type {FetchContext} from '../../resource';
import {perScope, type Account} from '../../scope';
import {isProminent} from './onScreen';

type Context = Pick<
  FetchContext<unknown>,
  'account' | 'signal' | 'visibleKeys'
>;

/** Enough to fill the lanes. */
const AT_ONCE = 3;
const RECHECK_MS = 200;

const underWayOf = perScope((_: Account) => new Set<unknown>());

/** A sweep counts only once it has ended. With few at a time, an interruption loses only those. */
export async function sweepInTurn(
  {projectId, count}: {projectId: string; count: number},
  {account, signal, visibleKeys}: Context,
  sweep: () => Promise<unknown>,
): Promise<unknown> {
  // It would hold up the others for minutes.
  if (count > LARGE_PROJECT) {
    return sweep();
  }
  const underWay = underWayOf(account);
  while (
    underWay.size >= AT_ONCE &&
    !isProminent(account, projectId, visibleKeys())
  ) {
    await sleep(RECHECK_MS, signal);
  }
  underWay.add(sweep);
  return sweep().finally(() => underWay.delete(sweep));
}
