import {useState} from 'react';
import {hostLabel} from '../../domain/address';
import {tokenSettingsUrl} from '../../domain/auth/token';
import {useSession} from '../../stores/auth/sessionStore';
import {useSignIn} from '../../stores/auth/signInStore';
import {useAccount} from '../../stores/scope';
import {AccountRow, SwitchAccountRow} from '../auth';
import {Card, ConfirmDialog, Row, SectionLabel} from '../common';
import {useOpenInBrowser} from '../links';

export function AccountSection() {
  const account = useAccount();
  const {viewer, webUrl, tokenSource} = account;
  const otherAccounts = useSession(state => state.otherAccounts);
  const hasOthers = otherAccounts.length > 0;
  const addAccount = useSignIn(state => state.addAccount);
  const signOut = useSession(state => state.signOut);
  const openInBrowser = useOpenInBrowser();
  const [isConfirming, setIsConfirming] = useState(false);

  const reviewAccess = () => openInBrowser(tokenSettingsUrl(tokenSource));

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card>
        <AccountRow
          account={account}
          detail={
            hostLabel(webUrl) +
            (tokenSource.tokenKind === 'personal' ? ' · Personal token' : '')
          }
        />
        <Row
          icon="key-round"
          label="Review or revoke access"
          trailingIcon="external-link"
          onPress={reviewAccess}
        />
        <Row
          icon="log-out"
          label="Sign out"
          tone="bad"
          trailingIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <SectionLabel>Other accounts</SectionLabel>
      <Card>
        {otherAccounts.map(other => (
          <SwitchAccountRow key={other.key} account={other} />
        ))}
        <Row icon="plus" label="Add account" onPress={addAccount} />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={`Sign out of ${hasOthers ? viewer.login : 'Laneway'}?`}
          message={`Your sign-in and offline data leave this device. Saved views, display settings and followed projects stay.${hasOthers ? ' Your other accounts stay signed in.' : ''}`}
          confirmLabel="Sign out"
          destructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
