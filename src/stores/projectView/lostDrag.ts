import {titleOf, type Entry} from '../../domain/project';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

/** For a card or bar that a refresh took from under the finger. */
export function announceLostDrag(account: Account, entry: Entry): void {
  toastsOf(account).show({
    message: 'The view changed, so nothing was moved',
    detail: titleOf(entry),
  });
}
