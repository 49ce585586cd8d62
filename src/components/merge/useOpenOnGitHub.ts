import type {Content} from '../../domain/content';
import type {Action} from '../common';
import {useOpenInBrowser} from '../links';

export function useOpenOnGitHub({url}: Content): Action {
  const openInBrowser = useOpenInBrowser();
  return {
    label: 'Continue on GitHub',
    onPress: () => url && openInBrowser(url),
  };
}
