import {whyOutside} from '../../domain/links/linkTarget';
import {useSession} from '../../stores/auth/sessionStore';
import {useIncomingLink} from '../../stores/links/incomingLink';
import {otherAccountsFor} from '../../stores/links/otherAccounts';
import {useAccount} from '../../stores/scope';
import {ActionSheet, ConfirmDialog, Text} from '../common';
import {useOpenInBrowser} from './useOpenTarget';

/** Asks where to open a link that the account on screen can't. */
export function OutsideLink({url, onClose}: {url: string; onClose(): void}) {
  const {app, webUrl} = useAccount();
  const openInBrowser = useOpenInBrowser();
  const switchTo = useSession(state => state.switchTo);
  const receive = useIncomingLink(state => state.receive);
  const accounts = otherAccountsFor(app, url);

  return accounts.length > 0 ? (
    <ActionSheet
      title="Open with another account?"
      subtitle={url}
      actions={[
        ...accounts.map(({key, viewer}) => ({
          label: `Switch to ${viewer.login}`,
          icon: 'user' as const,
          onPress() {
            switchTo(key);
            receive(url);
          },
        })),
        {
          label: 'Open in browser',
          icon: 'external-link',
          onPress: () => openInBrowser(url),
        },
      ]}
      onClose={onClose}
    />
  ) : (
    <ConfirmDialog
      title="Open in the browser?"
      message={whyOutside(url, webUrl)}
      confirmLabel="Open in browser"
      onConfirm={() => openInBrowser(url)}
      onClose={onClose}>
      <Text size="footnote" tone="ink-faint" numberOfLines={3} className="pt-2">
        {url}
      </Text>
    </ConfirmDialog>
  );
}
