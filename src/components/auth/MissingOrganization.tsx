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
  const codeWebUrl = useSignIn(state => state.codeWebUrl);
  const openLink = useOpenLink();
  const closeAnd = (signIn: () => void) => () => {
    onClose();
    signIn();
  };

  const openSettings = () => openLink({url: tokenSettingsUrl(tokenSource)});

  return (
    <Sheet title={QUESTION} onClose={onClose}>
      <Text tone="ink-soft" className="mb-4">
        GitHub silently leaves out an organization that hasn’t allowed this
        sign-in, with its projects and issues.
      </Text>
      {tokenSource.tokenKind === 'oauth' ? (
        <Card>
          <Row
            icon="circle-check"
            label="Request approval"
            detail="On GitHub, choose Grant or Request beside the organization. Refresh here once an owner has agreed."
            trailingIcon="external-link"
            onPress={openSettings}
          />
          <Row
            icon="repeat"
            label="Sign in again"
            detail="If it uses single sign-on, start a session with it on GitHub first."
            onPress={closeAnd(requestCode)}
          />
          <Row
            icon="key-round"
            label="Use a token"
            detail="Where the organization allows them, a classic personal token needs no approval."
            onPress={closeAnd(openTokenForm)}
          />
        </Card>
      ) : (
        <Card>
          <Row
            icon="circle-check"
            label="Authorize the token"
            detail="On GitHub, choose Configure SSO beside the token. Then refresh here."
            trailingIcon="external-link"
            onPress={openSettings}
          />
          {tokenSource.webUrl === codeWebUrl && (
            <Row
              icon="repeat"
              label="Sign in with a code"
              detail="Some organizations refuse all classic tokens."
              onPress={closeAnd(requestCode)}
            />
          )}
        </Card>
      )}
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
