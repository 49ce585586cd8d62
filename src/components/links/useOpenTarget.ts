import {useCallback} from 'react';
import {toFailure} from '../../domain/failure';
import type {LinkTarget} from '../../domain/links/linkTarget';
import {useServices} from '../../stores/scope';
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
