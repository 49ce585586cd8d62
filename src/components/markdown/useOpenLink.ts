import {useCallback} from 'react';
import {toFailure} from '../../domain/failure';
import type {Link} from '../../domain/markdown/nodes';
import {useServices} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {useRouter} from '../layout';

/** Opens issues and pull requests in the app, and the rest in its browser. */
export function useOpenLink(): (link: Link) => void {
  const {openScreen} = useRouter();
  const {browser} = useServices();
  const showFailure = useToasts(state => state.showFailure);
  return useCallback(
    ({url, reference}) =>
      reference
        ? openScreen('Item', reference)
        : browser.open(url).catch(error => showFailure(toFailure(error))),
    [browser, showFailure, openScreen],
  );
}
