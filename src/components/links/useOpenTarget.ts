import {useCallback} from 'react';
import {toFailure} from '../../domain/failure';
import type {LinkTarget} from '../../domain/links/linkTarget';
import {useIncomingLink} from '../../stores/links/incomingLink';
import {otherAccountsFor} from '../../stores/links/otherAccounts';
import {useAccount, useServices} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {useRouter} from '../layout';

export function useOpenTarget(): (target: LinkTarget) => void {
  const {openScreen} = useRouter();
  return useCallback(
    target => {
      if (target.kind === 'item') {
        const {repository, number, comment} = target;
        openScreen('Item', {repository, number, comment});
      } else {
        openScreen('Link', target);
      }
    },
    [openScreen],
  );
}

export function useOpenInBrowser(): (url: string) => void {
  const {browser} = useServices();
  const showFailure = useToasts(state => state.showFailure);
  return useCallback(
    url => browser.open(url).catch(error => showFailure(toFailure(error))),
    [browser, showFailure],
  );
}

/** For a tapped link without a target here: offers an account that has one, or else opens the browser. */
export function useOpenOutside(): (url: string) => void {
  const {app} = useAccount();
  const receive = useIncomingLink(state => state.receive);
  const browse = useOpenInBrowser();
  return useCallback(
    url => (otherAccountsFor(app, url).length > 0 ? receive(url) : browse(url)),
    [app, receive, browse],
  );
}
