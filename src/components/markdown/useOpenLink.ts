import {useCallback, useContext} from 'react';
import type {Link} from '../../domain/markdown/nodes';
import {useOpenOutside, useOpenTarget} from '../links';
import {JumpContext} from './anchors';
import {MarkdownContext} from './context';

/** Opens anchors, items and projects in the app, and the rest in its browser. */
export function useOpenLink(): (link: Link) => void {
  const openTarget = useOpenTarget();
  const openOutside = useOpenOutside();
  const jumpTo = useContext(JumpContext);
  const page = useContext(MarkdownContext).url?.split('#')[0];
  return useCallback(
    ({url, target, anchor}) => {
      if (target) {
        openTarget(target);
      } else if (anchor === undefined) {
        openOutside(url);
      } else {
        // GitHub's page has more anchors than this body, such as each comment's.
        jumpTo(anchor, () => page && openOutside(page + url));
      }
    },
    [openOutside, openTarget, jumpTo, page],
  );
}
