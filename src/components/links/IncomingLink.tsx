import {useEffect, useEffectEvent, useState} from 'react';
import {findLink} from '../../domain/links/findLink';
import {linkTargetOf, type LinkTarget} from '../../domain/links/linkTarget';
import {MAX_SEARCH_LENGTH} from '../../domain/search/searchQuery';
import {useIncomingLink} from '../../stores/links/incomingLink';
import {useAccount} from '../../stores/scope';
import {useRouter} from '../layout';
import {OutsideLink} from './OutsideLink';
import {useOpenTarget} from './useOpenTarget';

/** Follows what another app sent. Any app can send it, so leaving Laneway takes a yes. */
export function IncomingLink() {
  const {webUrl} = useAccount();
  const {openScreen} = useRouter();
  const openTarget = useOpenTarget();
  const incoming = useIncomingLink(state => state.link);
  const clear = useIncomingLink(state => state.clear);
  const [outsideUrl, setOutsideUrl] = useState<string>();

  function followText(text: string) {
    const url = findLink(text);
    const target = url && linkTargetOf(url, webUrl);
    setOutsideUrl(target ? undefined : url);
    if (target) {
      openTarget(target);
    } else if (!url && !text.includes('://')) {
      openScreen('Search', {text: text.slice(0, MAX_SEARCH_LENGTH)});
    }
  }
  const follow = useEffectEvent((link: string | LinkTarget) => {
    clear();
    return typeof link === 'string' ? followText(link) : openTarget(link);
  });
  useEffect(() => {
    if (incoming) {
      follow(incoming);
    }
  }, [incoming]);

  return outsideUrl ? (
    <OutsideLink url={outsideUrl} onClose={() => setOutsideUrl(undefined)} />
  ) : null;
}
