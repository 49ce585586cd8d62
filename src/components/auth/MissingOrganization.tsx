import {useState} from 'react';
import {tokenSettingsUrl} from '../../domain/auth/token';
import {useSignIn} from '../../stores/auth/signInStore';
import {useAccount} from '../../stores/scope';
import {Button, Card, Row, Sheet, Text} from '../common';
import {useOpenLink} from '../markdown';

const QUESTION = 'Missing an organization?';

function Remedies({onClose}: {onClose(): void}) {
  const {tokenSource} = useAccount();
  const requestCode = useSignIn(state => state.start);
  const openTokenForm = useSignIn(state => state.openTokenForm);
  const openLink = useOpenLink();
  const isOAuth = tokenSource.tokenKind === 'oauth';
  const closeAnd = (signIn: () => void) => () => {
    onClose();
    signIn();
  };

  return (
    <Sheet title={QUESTION} onClose={onClose}>
      <Text tone="ink-soft" className="mb-4">
        {`GitHub leaves out an organization’s projects and issues, without saying so, until it lets ${isOAuth ? 'Laneway' : 'your token'} in.`}
      </Text>
      <Card>
        <Row
          icon="circle-check"
          label={isOAuth ? 'Request approval' : 'Authorize the token'}
          detail={
            isOAuth
              ? 'On GitHub, choose Grant or Request beside the organization. Refresh here once an owner has agreed.'
              : 'On GitHub, choose Configure SSO beside the token. Then refresh here.'
          }
          trailingIcon="external-link"
          onPress={() => openLink({url: tokenSettingsUrl(tokenSource)})}
        />
        <Row
          icon="repeat"
          label={isOAuth ? 'Sign in again' : 'Sign in with a code'}
          detail={
            isOAuth
              ? 'If it uses single sign-on, start a session with it on GitHub first.'
              : 'Some organizations refuse all classic tokens.'
          }
          onPress={closeAnd(requestCode)}
        />
        {isOAuth && (
          <Row
            icon="key-round"
            label="Use a token"
            detail="Where the organization allows them, a classic personal token needs no approval."
            onPress={closeAnd(openTokenForm)}
          />
        )}
      </Card>
    </Sheet>
  );
}

/** Always on offer, since an omitted organization leaves no trace in GitHub's answers. */
export function MissingOrganization() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={QUESTION}
        variant="plain"
        compact
        onPress={() => setIsOpen(true)}
        className="mt-3 self-center"
      />
      {isOpen && <Remedies onClose={() => setIsOpen(false)} />}
    </>
  );
}
