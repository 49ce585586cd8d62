import type {Comment} from '../../domain/conversation';
import {defineAccountStore, type Account} from '../scope';

/** By post key: what reached GitHub without the person having been told yet. */
export const useLateArrivals = defineAccountStore<
  Record<string, Comment | undefined>
>(() => () => ({}));

export const lateArrivalOf = (account: Account, key: string) =>
  useLateArrivals.of(account).getState()[key];

export function setLateArrival(
  account: Account,
  key: string,
  comment: Comment | undefined,
): void {
  if (lateArrivalOf(account, key) !== comment) {
    useLateArrivals.of(account).setState({[key]: comment});
  }
}
