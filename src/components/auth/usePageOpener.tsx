import {useState} from 'react';
import {useServices} from '../../stores/scope';
import {Notice} from '../common';

/** Opens a page in the browser. Sign-in has no toasts, so a notice tells when that fails. */
export function usePageOpener() {
  const {browser} = useServices();
  const [unopenedUrl, setUnopenedUrl] = useState<string>();
  return {
    openPage: (url: string) =>
      browser.open(url).catch(() => setUnopenedUrl(url)),
    pageNotice: unopenedUrl ? (
      <Notice
        tone="caution"
        title="The page didn’t open"
        detail={`Go to ${unopenedUrl} in any browser.`}
      />
    ) : null,
  };
}
