import {Button} from '../common';
import {useOpenLink} from './useOpenLink';

/** The way out for what only GitHub's own page can show. */
export function OpenOnGitHub({url}: {url?: string}) {
  const openLink = useOpenLink();
  return url ? (
    <Button
      label="Open on GitHub"
      variant="plain"
      compact
      onPress={() => openLink({url})}
    />
  ) : null;
}
