import {useEffect, useEffectEvent, useState} from 'react';
import {findLink} from '../../domain/links/findLink';
import {linkTargetOf, whyOutside} from '../../domain/links/linkTarget';
import {MAX_SEARCH_LENGTH} from '../../domain/search/searchQuery';
import {useIncomingLink} from '../../stores/links/incomingLink';
import {useAccount} from '../../stores/scope';
import {ConfirmDialog, Text} from '../common';
import {useRouter} from '../layout';
import {useOpenInBrowser, useOpenTarget} from './useOpenTarget';

/** Follows what another app sent. Any app can send it, so leaving Laneway takes a yes. */
export function IncomingLink() {
  const {webUrl} = useAccount();
  const {openScreen} = useRouter();
  const openTarget = useOpenTarget();
  const openInBrowser = useOpenInBrowser();
  const incoming = useIncomingLink(state => state.text);
  const clear = useIncomingLink(state => state.clear);
  const [outsideUrl, setOutsideUrl] = useState<string>();

  const follow = useEffectEvent((text: string) => {
    const url = findLink(text);
    const target = url && linkTargetOf(url, webUrl);
    clear();
    setOutsideUrl(target ? undefined : url);
    if (target) {
      openTarget(target);
    } else if (!url && !text.includes('://')) {
      openScreen('Search', {text: text.slice(0, MAX_SEARCH_LENGTH)});
    }
  });
  useEffect(() => {
    if (incoming) {
      follow(incoming);
    }
  }, [incoming]);

  return outsideUrl ? (
    <ConfirmDialog
      title="Open in the browser?"
      message={whyOutside(outsideUrl, webUrl)}
      confirmLabel="Open in browser"
      onConfirm={() => openInBrowser(outsideUrl)}
      onClose={() => setOutsideUrl(undefined)}>
      <Text size="footnote" tone="ink-faint" numberOfLines={3} className="pt-2">
        {outsideUrl}
      </Text>
    </ConfirmDialog>
  ) : null;
}
