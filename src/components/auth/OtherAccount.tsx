import {View} from 'react-native';
import {hostLabel} from '../../domain/address';
import {useSession} from '../../stores/auth/sessionStore';
import type {StepNamed} from '../../stores/auth/signInStore';
import type {Account} from '../../stores/scope';
import {Avatar, Card, Row, Text} from '../common';
import {SignInChoice} from './SignInChoice';

interface AccountRowProps {
  account: Pick<Account, 'viewer' | 'webUrl'>;
  note: string;
}

function AccountRow({account: {viewer, webUrl}, note}: AccountRowProps) {
  return (
    <Row
      label={viewer.login}
      detail={hostLabel(webUrl)}
      tone="ink"
      leading={<Avatar person={viewer} size={40} />}>
      <Text size="footnote" tone="ink-faint">
        {note}
      </Text>
    </Row>
  );
}

export function OtherAccount(next: StepNamed<'otherAccount'>) {
  // It is missing if GitHub ended that session meanwhile.
  const current = useSession(state => state.account);
  const [switchTo, stay] =
    current?.viewer.login === next.viewer.login
      ? [hostLabel(next.webUrl), `Stay on ${hostLabel(current.webUrl)}`]
      : [next.viewer.login, current && `Stay as ${current.viewer.login}`];
  return (
    <SignInChoice
      title="Switch accounts?"
      detail="That sign-in is for another account. Switching signs the present one out, and keeps its saved views, follows and unsent text."
      action={{label: `Switch to ${switchTo}`, onPress: next.confirm}}
      cancelLabel={stay}>
      <View className="mb-6">
        <Card>
          {current && <AccountRow account={current} note="Signed in" />}
          <AccountRow account={next} note="New" />
        </Card>
      </View>
    </SignInChoice>
  );
}
