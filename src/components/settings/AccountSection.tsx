import {useState} from 'react';
import {toFailure} from '../../domain/failure';
import {useAccount, useServices} from '../../stores/scope';
import {useSession} from '../../stores/sessionStore';
import {useToasts} from '../../stores/toastStore';
import {Avatar, Card, ConfirmDialog, Row, SectionLabel} from '../common';

export function AccountSection() {
  const {viewer, webUrl} = useAccount();
  const {addresses, browser} = useServices();
  const signOut = useSession(state => state.signOut);
  const showFailure = useToasts(state => state.showFailure);
  const [isConfirming, setConfirming] = useState(false);

  const reviewAccess = () =>
    browser
      .open(`${webUrl}/settings/connections/applications/${addresses.clientId}`)
      .catch(error => showFailure(toFailure(error)));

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
          onPress={() => setConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out of Laneway?"
          message="Your sign-in and offline data leave this device. Saved views, display settings and followed projects stay."
          confirmLabel="Sign out"
          destructive
          onConfirm={signOut}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
