import {useState} from 'react';
import {hostLabel} from '../../domain/address';
import {tokenSettingsUrl} from '../../domain/auth/token';
import {useSession} from '../../stores/auth/sessionStore';
import {useAccount} from '../../stores/scope';
import {Avatar, Card, ConfirmDialog, Row, SectionLabel} from '../common';
import {useOpenLink} from '../markdown';

export function AccountSection() {
  const {viewer, webUrl, tokenSource} = useAccount();
  const signOut = useSession(state => state.signOut);
  const openLink = useOpenLink();
  const [isConfirming, setIsConfirming] = useState(false);

  const reviewAccess = () => openLink({url: tokenSettingsUrl(tokenSource)});

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card>
        <Row
          label={viewer.login}
          detail={
            hostLabel(webUrl) +
            (tokenSource.tokenKind === 'personal' ? ' · Personal token' : '')
          }
          leading={<Avatar person={viewer} size={40} />}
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
      {isConfirming && (
        <ConfirmDialog
          title="Sign out of Laneway?"
          message="Your sign-in and offline data leave this device. Saved views, display settings and followed projects stay."
          confirmLabel="Sign out"
          destructive
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
