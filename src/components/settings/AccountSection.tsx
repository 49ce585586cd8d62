import {useState} from 'react';
import {useSession} from '../../stores/auth/sessionStore';
import {useAccount, useServices} from '../../stores/scope';
import {Avatar, Card, ConfirmDialog, Row, SectionLabel} from '../common';
import {useOpenLink} from '../markdown';

export function AccountSection() {
  const {viewer, webUrl} = useAccount();
  const {addresses} = useServices();
  const signOut = useSession(state => state.signOut);
  const openLink = useOpenLink();
  const [isConfirming, setIsConfirming] = useState(false);

  const reviewAccess = () =>
    openLink({
      url: `${webUrl}/settings/connections/applications/${addresses.clientId}`,
    });

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card>
        <Row
          label={viewer.login}
          detail={webUrl.replace(/^https?:\/\//, '')}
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
