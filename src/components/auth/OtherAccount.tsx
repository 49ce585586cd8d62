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

export function OtherAccount(step: StepNamed<'otherAccount'>) {
  const current = useSession(state => state.account);
  return current ? (
    <SignInChoice
      title="Switch accounts?"
      detail={`That sign-in is for another account. Switching signs ${current.viewer.login} out, and keeps that account’s saved views, followed projects and unsent text for its return.`}
      action={{label: `Switch to ${step.viewer.login}`, onPress: step.confirm}}
      cancelLabel={`Stay as ${current.viewer.login}`}>
      <View className="mb-6">
        <Card>
          <AccountRow account={current} note="Now" />
          <AccountRow account={step} note="New" />
        </Card>
      </View>
    </SignInChoice>
  ) : null;
}
