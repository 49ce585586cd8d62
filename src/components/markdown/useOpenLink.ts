import {useCallback, useContext} from 'react';
import {toFailure} from '../../domain/failure';
import type {Link} from '../../domain/markdown/nodes';
import {useServices} from '../../stores/scope';
import {useToasts} from '../../stores/toastStore';
import {useRouter} from '../layout';
import {JumpContext} from './anchors';
import {MarkdownContext} from './context';

/** Opens anchors, issues and pull requests in the app, and the rest in its browser. */
export function useOpenLink(): (link: Link) => void {
  const {openScreen} = useRouter();
  const {browser} = useServices();
  const showFailure = useToasts(state => state.showFailure);
  const jumpTo = useContext(JumpContext);
  const page = useContext(MarkdownContext).url?.split('#')[0];
  return useCallback(
    ({url, reference, anchor}) => {
      const browse = (address: string) =>
        browser.open(address).catch(error => showFailure(toFailure(error)));
      if (reference) {
        openScreen('Item', reference);
      } else if (anchor === undefined) {
        browse(url);
      } else if (!jumpTo(anchor) && page) {
        // GitHub's page has more anchors than this body, such as each comment's.
        browse(page + url);
      }
    },
    [browser, showFailure, openScreen, jumpTo, page],
  );
}
